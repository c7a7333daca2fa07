import { Group, Loader, Text } from "@mantine/core";
import type { ClosingImpact, PaidOutRefund, ShowForm } from "@repasse/domain/operator";
import { useIsMutating } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { ActionDialog } from "@/components/ActionDialog";
import { Callout } from "@/components/Callout";
import { Detail } from "@/components/DataTable";
import { Facts } from "@/components/Facts";
import { Loaded } from "@/components/Loaded";
import { Panel } from "@/components/Panel";
import { StatusChip } from "@/components/StatusChips";
import { call } from "@/lib/api";
import { dotted, money, written } from "@/lib/format";
import { useRead } from "@/lib/reads";
import { words } from "@/lib/words";
import { texts } from "./texts";

export function ClosingPanel({ eventId, isEditing }: { eventId: string; isEditing: boolean }) {
  const show = useRead<ShowForm>(`/shows/${eventId}`);
  const event = `/events/${eventId}`;
  const closer = (label: string, path: string, verb: "end" | "cancel") => (
    <ActionDialog
      label={label}
      isDangerous
      disabled={isEditing}
      asks={null}
      run={() => call("POST", `${path}/${verb}`)}
    >
      <Impact path={path} verb={verb} />
    </ActionDialog>
  );

  return (
    <Panel title={texts.closing} aside={isEditing && <Detail>{texts.saveFirst}</Detail>}>
      <Loaded read={show}>
        {({ status, dates, venue }) => (
          <>
            <Row name={texts.wholeShow}>
              {status !== "on_sale" && <Progress path={event} />}
              <StatusChip status={status} />
              {status === "on_sale" && closer(texts.end, event, "end")}
              {status !== "cancelled" && closer(texts.cancel, event, "cancel")}
            </Row>
            {status !== "cancelled" &&
              dates.map((date) => (
                <Row
                  key={date.id}
                  name={dotted(written(date.startsAt, venue.timeZone).fullDayTime, date.label)}
                >
                  {date.status === "cancelled" ? (
                    <>
                      <Progress path={`${event}/dates/${date.id}`} />
                      <StatusChip status={date.status} />
                    </>
                  ) : (
                    closer(texts.cancelDate, `${event}/dates/${date.id}`, "cancel")
                  )}
                </Row>
              ))}
            {[{ status }, ...dates].some((part) => part.status === "cancelled") && (
              <PaidOut path={`${event}/refund-paid-out`} />
            )}
          </>
        )}
      </Loaded>
    </Panel>
  );
}

const Row = ({ name, children }: { name: string; children: ReactNode }) => (
  <Group role="group" aria-label={name} gap="xs" mih={36}>
    <Text fw={600} mr="auto">
      {name}
    </Text>
    {children}
  </Group>
);

function Impact({ path, verb }: { path: string; verb: "end" | "cancel" }) {
  const cancels = verb === "cancel";
  // The server answers once all is undone, which takes a while for a big show.
  const isRunning = useIsMutating() > 0;
  const read = useRead<ClosingImpact>(path, () => isRunning);
  return (
    <>
      <Text>{cancels ? texts.cancelling : texts.ending}</Text>
      <Loaded read={read}>
        {(impact) => (
          <Callout tone="note">
            <Facts
              facts={[
                [texts.holds, impact.holds],
                [
                  texts.runOn,
                  !cancels && texts.orders(impact.fundedOrders, money(impact.fundedCents)),
                ],
                [
                  texts.toRefund,
                  cancels && texts.orders(impact.toRefundOrders, money(impact.toRefundCents)),
                ],
                [
                  texts.paidOut,
                  cancels && texts.orders(impact.paidOutOrders, money(impact.paidOutCents)),
                ],
              ]}
            />
          </Callout>
        )}
      </Loaded>
      <Detail>
        {isRunning && read.data?.status === (cancels ? "cancelled" : "ended")
          ? texts.underWay(leftToUndo(read.data))
          : words.final}
      </Detail>
    </>
  );
}

const leftToUndo = ({ status, holds, toRefundOrders }: ClosingImpact) =>
  holds + (status === "cancelled" ? toRefundOrders : 0);

function Progress({ path }: { path: string }) {
  const impact = useRead<ClosingImpact>(path, (read) => leftToUndo(read) > 0);
  return (
    <Loaded read={impact}>
      {(read) => (
        <Group gap="xs" role="status">
          {leftToUndo(read) > 0 && <Loader size="xs" />}
          <Detail>
            {leftToUndo(read) > 0 ? texts.underWay(leftToUndo(read)) : texts.finished}
          </Detail>
        </Group>
      )}
    </Loaded>
  );
}

const PaidOut = ({ path }: { path: string }) => (
  <Loaded read={useRead<PaidOutRefund>(path)}>
    {({ orders, refundCents, lossCents }) =>
      orders > 0 && (
        <Row name={`${texts.paidOutLeft}: ${texts.orders(orders, money(refundCents))}`}>
          <ActionDialog
            label={texts.refundAll}
            isDangerous
            asks={null}
            run={() => call("POST", path)}
          >
            <Text>{texts.refundingAll}</Text>
            <Callout tone="note">
              <Facts
                facts={[
                  [texts.toRefund, texts.orders(orders, money(refundCents))],
                  [texts.loss, money(lossCents)],
                ]}
              />
            </Callout>
            <Detail>{words.final}</Detail>
          </ActionDialog>
        </Row>
      )
    }
  </Loaded>
);
