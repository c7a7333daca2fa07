import { Button, Center, Loader } from "@mantine/core";
import type { ReactNode } from "react";
import { words } from "@/lib/words";
import { Problem } from "./Callout";

interface Props<Data> {
  read: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** A read that fails is said to have failed, above whatever was read before. */
export function Loaded<Data>({ read: { data, error, refetch }, children }: Props<Data>) {
  return (
    <>
      <Problem error={error}>
        <Button variant="default" w="fit-content" onClick={() => refetch()}>
          {words.retry}
        </Button>
      </Problem>
      {data !== undefined && children(data)}
      {data === undefined && !error && (
        <Center p="xl" role="status" aria-label={words.loading}>
          <Loader size="sm" />
        </Center>
      )}
    </>
  );
}
