import { commonTexts } from "@/i18n/common";
import { useLeaving } from "@/stores/leaving";
import { Dialog } from "../Dialog";

const stay = () => useLeaving.setState({ leave: null });

export function LeaveDialog() {
  const t = commonTexts().leave;
  const { leave } = useLeaving();
  function discard() {
    stay();
    leave?.();
  }
  return (
    <Dialog
      visible={leave !== null}
      title={t.title}
      message={t.message}
      confirm={{ label: t.confirm, variant: "danger", onPress: discard }}
      cancelLabel={t.cancel}
      onClose={stay}
    />
  );
}
