import type { ErrorTable, FieldTable } from "./wording";

export const errors = {
  too_many_alerts: [
    409,
    "You have 50 alerts already. Remove one under Account, then try again.",
    "Você já tem 50 alertas. Remova um em Conta e tente de novo.",
  ],
} as const satisfies ErrorTable;

export const fields = {} as const satisfies FieldTable;
