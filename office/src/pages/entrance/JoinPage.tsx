import { Button, Code, Image, Stack, Text, TextInput } from "@mantine/core";
import { useForm } from "@mantine/form";
import { joiningSchema, type Enrolment } from "@repasse/domain/operator";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useLocation } from "react-router";
import { Problem } from "@/components/Callout";
import { Loaded } from "@/components/Loaded";
import { callApi } from "@/lib/api";
import { language } from "@/lib/language";
import { checkFields, refusedFields } from "@/lib/problems";
import { words } from "@/lib/words";
import { CodeField, Entrance } from "./Entrance";
import { entranceTexts as texts } from "./texts";

export function JoinPage() {
  const token = useLocation().hash.slice(1);
  const enrolment = useQuery({
    queryKey: ["invitation", token],
    queryFn: () => callApi<Enrolment>("POST", "/office/invitation", { token }),
  });
  const form = useForm({
    initialValues: { password: "", code: "" },
    validate: (values) => checkFields(joiningSchema, { ...values, token, language }),
  });
  const join = useMutation({
    mutationFn: (): Promise<void> =>
      callApi("POST", "/office/join", { ...form.values, token, language }),
    onSuccess: () => location.replace("/office"),
    onError: (error) => form.setErrors(refusedFields(error)),
  });

  return (
    <Entrance title={texts.join}>
      <Loaded read={enrolment}>
        {({ email, secret, qrCode }) => (
          <form noValidate onSubmit={form.onSubmit(() => join.mutate())}>
            <Stack>
              <TextInput label={words.email} value={email} autoComplete="username" readOnly />
              <TextInput
                label={texts.newPassword}
                type="password"
                autoComplete="new-password"
                {...form.getInputProps("password")}
              />
              <Text>{texts.scan}</Text>
              <Image src={qrCode} alt={texts.qrCode} w={200} mx="auto" radius={0} />
              <Code ta="center">{secret}</Code>
              <CodeField {...form.getInputProps("code")} />
              <Problem error={join.error} />
              <Button type="submit" loading={join.isPending || join.isSuccess}>
                {texts.join}
              </Button>
            </Stack>
          </form>
        )}
      </Loaded>
    </Entrance>
  );
}
