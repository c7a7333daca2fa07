import { Button } from "@/components/Button";
import { accountTexts } from "@/i18n/account";
import { errorText } from "@/i18n/errors";
import { queries } from "@/lib/reads/queries";
import { useRead } from "@/lib/reads/useRead";
import { openOutside } from "@/lib/device/open-outside";
import { showToast } from "@/stores/toast";

export function SupportButton() {
  const t = accountTexts();
  const support = useRead(queries.support());

  function open() {
    const address = support.data?.profileUrl;
    if (address)
      return void openOutside(address).catch(() => showToast(t.supportDidNotOpen(address)));
    showToast(errorText(support.error));
    void support.refresh();
  }

  return (
    <Button
      variant="secondary"
      icon="message-circle"
      label={t.contactSupport}
      busy={support.loading}
      onPress={open}
    />
  );
}
