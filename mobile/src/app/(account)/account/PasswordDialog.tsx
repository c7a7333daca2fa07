import { profileEditSchema } from "@repasse/domain";
import { Dialog } from "@/components/Dialog";
import { TextField } from "@/components/TextField";
import { accountTexts } from "@/i18n/account";
import { commonTexts } from "@/i18n/common";
import { api } from "@/lib/client";
import { useForm } from "@/lib/forms/useForm";
import { useRepeatable } from "@/lib/forms/useRepeatable";
import { showToast } from "@/stores/toast";

export function PasswordDialog({ onClose }: { onClose: () => void }) {
  const t = accountTexts();
  const form = useForm({
    schema: profileEditSchema,
    initial: { currentPassword: "", password: "" },
    send: useRepeatable({
      send: api.editProfile,
      refusedAs: "password_wrong",
      // An edit of nothing, which the server takes only with the right password.
      check: ({ password }) => api.editProfile({ currentPassword: password }),
    }),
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
