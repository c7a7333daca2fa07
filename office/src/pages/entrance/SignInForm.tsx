import { Button, Stack, TextInput } from "@mantine/core";
import { useForm } from "@mantine/form";
import { operatorSignInSchema } from "@repasse/domain/operator";
import { useMutation } from "@tanstack/react-query";
import { Problem } from "@/components/Callout";
import { Detail } from "@/components/DataTable";
import { callApi, isDemo } from "@/lib/api";
import { checkFields } from "@/lib/problems";
import { noteSignIn } from "@/lib/reads";
import { words } from "@/lib/words";
import { CodeField } from "./Entrance";
import { entranceTexts as texts } from "./texts";

async function readSampleCode(): Promise<{ email: string; code: string }> {
  const reply = await fetch("/sandbox/operator-code");
  if (!reply.ok) throw new Error(reply.statusText);
  return reply.json();
}

export function SignInForm() {
  const form = useForm({
    initialValues: { email: "", password: "", code: "" },
    validate: (values) => checkFields(operatorSignInSchema, values),
  });
  const signIn = useMutation({
    mutationFn: () => callApi("POST", "/office/sign-in", form.values),
    onSuccess: noteSignIn,
  });
  const sample = useMutation({
    mutationFn: readSampleCode,
    onSuccess: (values) => form.setValues(values),
  });

  return (
    <form noValidate onSubmit={form.onSubmit(() => signIn.mutate())}>
      <Stack>
        <TextInput
          label={words.email}
          type="email"
          autoComplete="username"
          {...form.getInputProps("email")}
        />
        <TextInput
          label={texts.password}
          type="password"
          autoComplete="current-password"
          {...form.getInputProps("password")}
        />
        <CodeField {...form.getInputProps("code")} />
        {isDemo() && (
          <Button variant="light" loading={sample.isPending} onClick={() => sample.mutate()}>
            {texts.sampleCode}
          </Button>
        )}
        <Problem error={signIn.error ?? sample.error} />
        <Button type="submit" loading={signIn.isPending}>
          {texts.signIn}
        </Button>
        <Detail>{texts.lost}</Detail>
      </Stack>
    </form>
  );
}
