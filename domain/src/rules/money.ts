import type { Language } from "../language";

export const MIN_PRICE_CENTS = 10_00;
export const MAX_PRICE_CENTS = 20_000_00;
export const FEE_PERCENT = 10;

/** The seller receives the subtotal; the fee is the buyer's to pay. */
export function priceOrder(qty: number, unitPriceCents: number) {
  const subtotalCents = qty * unitPriceCents;
  const feeCents = Math.round((subtotalCents * FEE_PERCENT) / 100);
  return { subtotalCents, feeCents, totalCents: subtotalCents + feeCents };
}

const NOTATION = {
  en: { symbol: "R$", thousands: ",", decimal: "." },
  "pt-BR": { symbol: "R$\u00a0", thousands: ".", decimal: "," },
} as const;

/** An amount for a price field: no symbol and no grouping, so that it parses back unchanged. */
export function formatPlainAmount(cents: number, language: Language): string {
  return (cents / 100).toFixed(2).replace(".", NOTATION[language].decimal);
}

// Not Intl: its output differs between Hermes on iOS, Hermes on Android and browsers.
export function formatMoney(cents: number, language: Language): string {
  if (cents < 0) return `-${formatMoney(-cents, language)}`;
  const { symbol, thousands } = NOTATION[language];
  return symbol + formatPlainAmount(cents, language).replace(/\B(?=(\d{3})+\D)/g, thousands);
}
