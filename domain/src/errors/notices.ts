import type { ErrorTable, FieldTable } from "./wording";

export const errors = {} as const satisfies ErrorTable;

export const fields = {} as const satisfies FieldTable;
