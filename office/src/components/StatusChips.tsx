import type { EventStatus, OrderStatus, Tone } from "@repasse/domain";
import type { PersonRow } from "@repasse/domain/operator";
import { pickNames } from "@/lib/language";
import { eventStatusNames, orderStatusNames } from "@/lib/market-names";
import { words } from "@/lib/words";
import { Chip } from "./Chip";

const TONES: Record<OrderStatus | EventStatus, Tone> = {
  reserved: "warning",
  paid: "info",
  delivered: "purple",
  completed: "success",
  disputed: "danger",
  cancelled: "neutral",
  refunded: "teal",
  on_sale: "success",
  ended: "neutral",
};
const NAMES = { ...orderStatusNames, ...eventStatusNames };

export const StatusChip = ({ status }: { status: OrderStatus | EventStatus }) => (
  <Chip tone={TONES[status]}>{NAMES[status]}</Chip>
);

const texts = pickNames({
  suspended: ["Suspended", "Suspenso"],
  trusted: ["Trusted", "De confiança"],
});

export const StandingChips = ({ person }: { person: PersonRow }) => (
  <>
    {person.deletedAt && <Chip tone="neutral">{words.deletedAccount}</Chip>}
    {person.suspended && <Chip tone="danger">{texts.suspended}</Chip>}
    {person.trusted && <Chip tone="success">{texts.trusted}</Chip>}
  </>
);
