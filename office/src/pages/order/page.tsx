import { Grid, Group, SimpleGrid, Stack, Text } from "@mantine/core";
import type { OrderFile } from "@repasse/domain/operator";
import { useParams } from "react-router";
import { ActionDialog } from "@/components/ActionDialog";
import { ACTIONS_TITLE, ActionTable } from "@/components/ActionLog";
import { Loaded } from "@/components/Loaded";
import { Page } from "@/components/Page";
import { Panel } from "@/components/Panel";
import { StatusChip } from "@/components/StatusChips";
import { call } from "@/lib/api";
import { kindNames } from "@/lib/attention-names";
import { shortId } from "@/lib/format";
import { useRead } from "@/lib/reads";
import { words } from "@/lib/words";
import { HistoryPanel, MoneyPanel, Party, Tickets } from "./facts";
import { RulingPanel } from "./RulingPanel";
import { texts } from "./texts";
import { TransferPanel } from "./TransferPanel";

/** A transfer that waits between tries is queued too, but for minutes or hours. */
const isSending = ({ transfers }: OrderFile) =>
  transfers.some(
    ({ state, mayHaveGone, trouble }) => state === "queued" && (mayHaveGone || !trouble),
  );

export function OrderPage() {
  const { id = "" } = useParams();
  const file = useRead<OrderFile>(`/orders/${id}`, isSending);
  return (
    <Page
      title={`${words.order} ${shortId(id)}`}
      parent={{ to: "/orders", name: words.orders }}
      badges={file.data && <StatusChip status={file.data.order.status} />}
    >
      <Loaded read={file}>{(read) => <Sheet key={id} file={read} />}</Loaded>
    </Page>
  );
}

function Sheet({ file }: { file: OrderFile }) {
  const { order, buyer, seller } = file;
  return (
    <Grid>
      <Grid.Col span={{ base: 12, lg: 8 }}>
        <Stack>
          <Tickets order={order} />
          <SimpleGrid cols={{ base: 1, md: 2 }}>
            <Party
              title={words.buyer}
              person={buyer}
              said={[
                [texts.buyerNote, order.buyerNote],
                [order.claimedAt ? texts.claim : texts.report, order.reportReason],
              ]}
            />
            <Party
              title={words.seller}
              person={seller}
              said={[
                [texts.deliveryNote, order.deliveryNote],
                [texts.reply, order.sellerReply],
              ]}
            />
            <HistoryPanel order={order} />
            <MoneyPanel file={file} />
          </SimpleGrid>
          {file.transfers.map((transfer) => (
            <TransferPanel key={transfer.id} transfer={transfer} />
          ))}
          <Panel title={ACTIONS_TITLE}>
            <ActionTable actions={file.actions} />
          </Panel>
        </Stack>
      </Grid.Col>
      <Grid.Col span={{ base: 12, lg: 4 }}>
        <Stack>
          {file.flags.length > 0 && (
            <Panel title={texts.waits}>
              {file.flags.map((kind) => (
                <Group key={kind} justify="space-between">
                  <Text>{kindNames[kind]}</Text>
                  <ActionDialog
                    label={texts.closeItem}
                    run={(note) => call("POST", `/orders/${order.id}/close`, { kind, note })}
                  >
                    <Text>{kindNames[kind]}</Text>
                  </ActionDialog>
                </Group>
              ))}
            </Panel>
          )}
          <RulingPanel file={file} />
        </Stack>
      </Grid.Col>
    </Grid>
  );
}
