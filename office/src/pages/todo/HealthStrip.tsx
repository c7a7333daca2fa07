import { Group, Paper, SimpleGrid, Text } from "@mantine/core";
import type { Tone } from "@repasse/domain";
import type { Health } from "@repasse/domain/operator";
import { Callout } from "@/components/Callout";
import { Chip } from "@/components/Chip";
import { Detail } from "@/components/DataTable";
import { age, dotted, written } from "@/lib/format";
import { texts } from "./texts";

interface Reading {
  name: string;
  value: string;
  verdict?: [Tone, string];
  advice?: string;
}

function bankReading({ reconciledUntil, isUnread, hasWebhook }: Health["bank"]): Reading {
  const fault = (isUnread && texts.unread) || (!hasWebhook && texts.noWebhook);
  return {
    name: texts.bank,
    value: dotted(written(reconciledUntil).time, texts.ago(age(reconciledUntil))),
    verdict: fault ? ["danger", fault] : ["success", texts.current],
    advice: fault ? texts.checkBank : undefined,
  };
}

function mailReading({ enabled, waiting, oldestAt, isWell }: Health["mail"]): Reading {
  if (!enabled) return { name: texts.mail, value: texts.mailOff };
  return {
    name: texts.mail,
    value: dotted(texts.queued(waiting), oldestAt && texts.oldest(age(oldestAt))),
    verdict: isWell ? ["success", texts.sending] : ["danger", texts.late],
    advice: isWell ? undefined : texts.checkMail,
  };
}

function auditReading(audit: Health["audit"]): Reading {
  if (!audit) return { name: texts.audit, value: texts.notRun };
  const hasPassed = audit.problems === 0;
  return {
    name: texts.audit,
    value: dotted(
      hasPassed ? texts.addsUp : texts.problems(audit.problems),
      written(audit.at).time,
    ),
    verdict: hasPassed ? ["success", texts.passed] : ["danger", texts.failed],
  };
}

export function HealthStrip({ health }: { health: Health }) {
  const readings = [bankReading(health.bank), mailReading(health.mail), auditReading(health.audit)];
  return (
    <>
      <SimpleGrid cols={{ base: 1, md: 3 }} spacing="xs">
        {readings.map(({ name, value, verdict, advice }) => (
          <Paper key={name} withBorder radius="lg" px="md" py="sm">
            <Group justify="space-between" wrap="nowrap">
              <div>
                <Detail>{name}</Detail>
                <Text fw={600}>{value}</Text>
                {advice && <Detail>{advice}</Detail>}
              </div>
              {verdict && <Chip tone={verdict[0]}>{verdict[1]}</Chip>}
            </Group>
          </Paper>
        ))}
      </SimpleGrid>
      {health.transfersPaused && <Callout tone="danger">{texts.paused}</Callout>}
    </>
  );
}
