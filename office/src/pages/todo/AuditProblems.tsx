import { Text } from "@mantine/core";
import { AUDIT_PROBLEMS, isBooksCheck, type Audit } from "@repasse/domain/operator";
import { Callout } from "@/components/Callout";
import { language } from "@/lib/language";
import { texts } from "./texts";

function describe({ check, subject, message }: Audit["problems"][number]) {
  // The server's own sentence has the bank's answer, but only in English.
  if (!isBooksCheck(check)) return language === "en" ? message : texts.bankProblem;
  const problem = AUDIT_PROBLEMS[check][language];
  return check === "balance" ? problem : `${subject}: ${problem}`;
}

export function AuditProblems({ problems }: Pick<Audit, "problems">) {
  if (problems.length === 0) return null;
  return (
    <Callout tone="danger">
      {[...new Set(problems.map(describe))].map((line) => (
        <Text key={line} className="typed">
          {line}
        </Text>
      ))}
    </Callout>
  );
}
