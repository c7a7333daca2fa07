import { Group, NativeSelect, TextInput } from "@mantine/core";
import { useDebouncedCallback } from "@mantine/hooks";
import { IconSearch } from "@tabler/icons-react";
import { useFilter } from "@/lib/useFilter";
import { words } from "@/lib/words";

const TYPING_PAUSE = 300;

/** A list's filters, which it reads with `useFilter("q")` and `useFilter("status")`. */
export function Filters({ label, statuses }: { label: string; statuses?: Record<string, string> }) {
  const [query, setQuery] = useFilter("q");
  const [status, setStatus] = useFilter("status");
  const searchSoon = useDebouncedCallback(setQuery, TYPING_PAUSE);
  const choices = Object.entries({ "": words.all, ...statuses });
  return (
    <Group align="end">
      <TextInput
        label={label}
        flex="0 1 420px"
        leftSection={<IconSearch size={16} />}
        defaultValue={query}
        onChange={({ target }) => searchSoon(target.value)}
      />
      {statuses && (
        <NativeSelect
          label={words.status}
          data={choices.map(([value, name]) => ({ value, label: name }))}
          value={status}
          onChange={({ target }) => setStatus(target.value)}
        />
      )}
    </Group>
  );
}
