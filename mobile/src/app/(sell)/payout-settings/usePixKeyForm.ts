import { sellTexts } from "@/i18n/sell";
import { put } from "@/lib/cache/store";
import { api } from "@/lib/client";
import { useForm } from "@/lib/forms/useForm";
import { queries } from "@/lib/reads/queries";
import { showToast } from "@/stores/toast";
import { payoutSettingsEditSchema, type PayoutSettings, type PixKeyType } from "@repasse/domain";
import { useState } from "react";
import { Keyboard } from "react-native";
import { formatPixKey } from "./PixKeyField";

/** The key's form. A mistyped key may be a stranger's, so it is shown back before it is sent. */
export function usePixKeyForm(saved: PayoutSettings) {
  const savedType = saved.pixKeyType ?? "cpf";
  const savedKey = formatPixKey(savedType, saved.pixKey ?? "");
  const [isReviewing, setReviewing] = useState(false);
  const closeReview = () => setReviewing(false);
  const form = useForm({
    schema: payoutSettingsEditSchema,
    initial: { pixKeyType: savedType, pixKey: savedKey, currentPassword: "" },
    send: api.savePayoutSettings,
    onDone(settings) {
      put(queries.payoutSettings(), settings);
      closeReview();
      form.reset();
      showToast(sellTexts().keySaved);
    },
    onFail: closeReview,
  });
  const parsed = payoutSettingsEditSchema.safeParse(form.values).data;

  function fillWith(type: PixKeyType, key: string) {
    form.set("pixKeyType", type);
    form.set("pixKey", formatPixKey(type, key));
  }

  /** Only the saved key is cleared: what the user typed before choosing its type stays. */
  function chooseType(type: PixKeyType) {
    const { pixKey } = form.values;
    const isUntyped = pixKey === savedKey || pixKey === "";
    form.set("pixKeyType", type);
    if (isUntyped) form.set("pixKey", type === savedType ? savedKey : "");
  }

  function review() {
    // Running a form that doesn't parse shows its errors, and sends nothing.
    if (!parsed) return void form.run();
    Keyboard.dismiss();
    form.clearError();
    setReviewing(true);
  }

  const toConfirm = isReviewing ? parsed : undefined;
  return { form, savedKey, toConfirm, chooseType, fillWith, review, closeReview };
}
