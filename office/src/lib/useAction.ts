import { notifications } from "@mantine/notifications";
import { useMutation } from "@tanstack/react-query";
import { refreshPage } from "./reads";

export function announce(message: string) {
  notifications.clean();
  notifications.show({ message, role: "status", className: "toast", withCloseButton: false });
}

/** A write, after which the page is read again: after a refusal too, which may mean it was stale. */
export const useAction = <Input = void, Reply = unknown>(
  run: (input: Input) => Promise<Reply>,
  done?: string,
) =>
  useMutation({
    mutationFn: run,
    onSuccess: () => done && announce(done),
    onSettled: () => void refreshPage(),
  });
