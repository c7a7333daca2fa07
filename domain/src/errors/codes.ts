import type { Language } from "../language";
import * as accounts from "./accounts";
import * as general from "./general";
import * as market from "./market";
import * as money from "./money";
import * as notices from "./notices";
import * as operator from "./operator";

const ERRORS = {
  ...accounts.errors,
  ...general.errors,
  ...market.errors,
  ...money.errors,
  ...notices.errors,
  ...operator.errors,
};
const FIELDS = {
  ...accounts.fields,
  ...general.fields,
  ...market.fields,
  ...money.fields,
  ...notices.fields,
  ...operator.fields,
};

export type ErrorCode = keyof typeof ERRORS;
export const ERROR_CODES = Object.keys(ERRORS) as ErrorCode[];
export const errorStatus = (code: ErrorCode): number => ERRORS[code][0];
export const errorMessage = (code: ErrorCode, language: Language = "en"): string =>
  ERRORS[code][language === "en" ? 1 : 2];

export type FieldCode = keyof typeof FIELDS;
export type FieldCodes = Record<string, FieldCode>;
export const isFieldCode = (text: string): text is FieldCode => Object.hasOwn(FIELDS, text);
export const fieldMessage = (code: FieldCode, language: Language = "en"): string =>
  FIELDS[code][language === "en" ? 0 : 1];
