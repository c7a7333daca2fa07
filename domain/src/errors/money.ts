import type { ErrorTable, FieldTable } from "./wording";

export const errors = {
  transfer_not_free: [
    409,
    "This transfer is finished, held, taken or being sent.",
    "Esta transferência foi concluída, retida, assumida ou está em envio.",
  ],
  transfer_not_taken: [409, "Take this transfer first.", "Assuma esta transferência antes."],
} as const satisfies ErrorTable;

export const fields = {} as const satisfies FieldTable;
