import { LinkRow } from "@/components/LinkRow";
import { accountTexts } from "@/i18n/account";
import { commonTexts } from "@/i18n/common";
import { errorText } from "@/i18n/errors";
import { api } from "@/lib/client";
import { offerDataFile } from "@/lib/device/data-file";
import { useWrite } from "@/lib/forms/useWrite";
import { showToast } from "@/stores/toast";

const download = async () => offerDataFile(JSON.stringify(await api.exportMyData(), null, 2));

export function DownloadRow() {
  const t = accountTexts();
  const write = useWrite(download, { onFail: (error) => showToast(errorText(error)) });
  return (
    <LinkRow
      icon="download"
      label={write.busy ? t.preparingData : t.downloadData}
      aria-busy={write.busy}
      onPress={() => (write.offline ? showToast(commonTexts().offlineWrite) : write.run())}
    />
  );
}
