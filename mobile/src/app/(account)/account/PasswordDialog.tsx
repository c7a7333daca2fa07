import { profileEditSchema } from "@repasse/domain";
import { Dialog } from "@/components/Dialog";
import { TextField } from "@/components/TextField";
import { accountTexts } from "@/i18n/account";
import { commonTexts } from "@/i18n/common";
import { api } from "@/lib/client";
import { useForm } from "@/lib/forms/useForm";
import { showToast } from "@/stores/toast";

export function PasswordDialog({ onClose }: { onClose: () => void }) {
  const t = accountTexts();
  const form = useForm({
    schema: profileEditSchema,
    initial: { currentPassword: "", password: "" },
    send: api.editProfile,
    sendOnReturn: true,
    onDone() {
      onClose();
      showToast(t.passwordChanged);
    },
    askBeforeLeaving: false,
  });
  return (
    <Dialog
      visible
      title={t.changePassword}
      message={t.changePasswordEffect}
      confirm={{ label: commonTexts().save, write: form }}
      onClose={onClose}
    >
      <TextField label={t.currentPassword} kind="password" {...form.field("currentPassword")} />
      <TextField
        label={t.newPassword}
        kind="newPassword"
        hint={t.passwordHint}
        {...form.field("password")}
      />
    </Dialog>
  );
}
