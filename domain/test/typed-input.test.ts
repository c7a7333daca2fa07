import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  emailField,
  formatMobile,
  formatPlainAmount,
  instagramField,
  LANGUAGES,
  MAX_PRICE_CENTS,
  MIN_PRICE_CENTS,
  payoutSettingsEditSchema,
  phoneField,
  refusalFrom,
  signUpSchema,
  typedPriceField,
} from "../src";
import cases from "./fixtures/typed-input.json";

const fields = {
  phone: phoneField,
  price: typedPriceField,
  instagram: instagramField,
  email: emailField,
};

function read(field, input) {
  const [, pixKeyType] = field.split(".");
  const result = pixKeyType
    ? payoutSettingsEditSchema
        .transform(({ pixKey }) => pixKey)
        .safeParse({ pixKeyType, pixKey: input, currentPassword: "x" })
    : fields[field].safeParse(input);
  return result.success ? result.data : "reject";
}

const more = [
  ["phone", "0055 11 98765 4321", "+5511987654321"],
  ["phone", "tel:+55-11-98765-4321", "+5511987654321"],
  ["phone", "(11) 9 8765–4321", "+5511987654321"],
  ["phone", "(11) 88765-4321", "reject"],
  ["phone", "+11 98765-4321", "reject"],
  ["phone", "+55 98765-4321", "reject"],
  ["price", "1 500,00", 150000],
  ["price", "150,", 15000],
  ["price", "150 reais", 15000],
  ["price", "１５０", 15000],
  ["price", "0.150", "reject"],
  ["price", "9".repeat(300), "reject"],
  ["instagram", "instagram.com/Fa.Exemplo", "fa.exemplo"],
  ["instagram", "www.instagram.com/fa.exemplo/profilecard/?igsh=x", "fa.exemplo"],
  ["instagram", "instagram.com", "reject"],
  ["instagram", "https://instagram.com/explore/", "reject"],
  ["instagram", "@", "reject"],
  ["email", "Ana Prado <ana@example.com>", "ana@example.com"],
  ["email", "mailto:ana@example.com", "ana@example.com"],
  ["email", "ana prado@example.com", "reject"],
  ["email", "A <a@example.com>, B <b@example.com>", "reject"],
  ["pix.cpf", "123.456.789-09", "12345678909"],
  ["pix.cpf", "111.111.111-11", "reject"],
  ["pix.email", `${"a".repeat(61)}@mail.example.com`, "reject"],
  ["pix.random", " 123E4567-E89B-12D3-A456-426655440000\n", "123e4567-e89b-12d3-a456-426655440000"],
].map(([field, input, expected]) => ({ field, input, expect: expected }));

describe("input as people type it", () => {
  test.each([...cases, ...more])("$field $input", ({ field, input, expect: expected }) => {
    expect(read(field, input)).toBe(expected);
  });

  test("an ambiguous price names its cause", () => {
    expect(typedPriceField.safeParse("1,500").error.issues[0].message).toBe("price_ambiguous");
  });

  test("a price that the app shows back parses to the same cents", () => {
    const prices = fc.integer({ min: MIN_PRICE_CENTS, max: MAX_PRICE_CENTS });
    const property = fc.property(prices, fc.constantFrom(...LANGUAGES), (cents, language) => {
      expect(typedPriceField.parse(formatPlainAmount(cents, language))).toBe(cents);
    });
    fc.assert(property, { seed: 1 });
  });

  test("a number that the app shows back parses to the same number", () => {
    expect(phoneField.parse(formatMobile("+5555987654321"))).toBe("+5555987654321");
  });

  test("a bad Pix key is reported even while the password is missing", () => {
    const { error } = payoutSettingsEditSchema.safeParse({ pixKeyType: "cpf", pixKey: "123" });
    expect(refusalFrom(error).details.fieldCodes).toEqual({
      pixKey: "cpf_invalid",
      currentPassword: "required",
    });
  });

  test("each bad field gets a code", () => {
    const { error } = signUpSchema.safeParse({ name: " \u0000", email: 7, password: "short" });
    expect(refusalFrom(error).details.fieldCodes).toEqual({
      name: "required",
      email: "invalid",
      password: "password_length",
      phone: "required",
    });
  });
});
