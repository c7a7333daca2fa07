import { Button, Group, TextInput } from "@mantine/core";
import { useForm } from "@mantine/form";
import { invitationRequestSchema, type Invitation } from "@repasse/domain/operator";
import { Problem } from "@/components/Callout";
import { Panel } from "@/components/Panel";
import { Secret } from "@/components/Secret";
import { call } from "@/lib/api";
import { written } from "@/lib/format";
import { checkFields, refusedFields } from "@/lib/problems";
import { useAction } from "@/lib/useAction";
import { words } from "@/lib/words";
import { texts } from "./texts";

export function InvitePanel() {
  const form = useForm({
    initialValues: { name: "", email: "" },
    validate: (values) => checkFields(invitationRequestSchema, values),
  });
  const invite = useAction(() => call<Invitation>("POST", "/team", form.values));
  const send = () =>
    invite.mutate(undefined, {
      onSuccess: () => form.reset(),
      onError: (error) => form.setErrors(refusedFields(error)),
    });

  return (
    <Panel title={texts.inviteTitle}>
      <form noValidate onSubmit={form.onSubmit(send)}>
        <Group align="start">
          <TextInput label={words.name} flex="1 1 200px" {...form.getInputProps("name")} />
          <TextInput
            label={words.email}
            type="email"
            flex="1 1 200px"
            {...form.getInputProps("email")}
          />
          <Button type="submit" mt={22} loading={invite.isPending}>
            {texts.invite}
          </Button>
        </Group>
      </form>
      <Problem error={invite.error} />
      {invite.data && (
        <Secret value={invite.data.url}>
          {texts.link(invite.data.operator.name, written(invite.data.expiresAt).dayTime)}
        </Secret>
      )}
    </Panel>
  );
}
