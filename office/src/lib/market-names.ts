import type { EventStatus, HistoryCause, ListingStatus, OrderStatus } from "@repasse/domain";
import { pickNames } from "./language";

export const orderStatusNames = pickNames<OrderStatus>({
  reserved: ["Reserved", "Reservado"],
  paid: ["Paid", "Pago"],
  delivered: ["Delivered", "Entregue"],
  completed: ["Completed", "Concluído"],
  disputed: ["Disputed", "Em disputa"],
  cancelled: ["Cancelled", "Cancelado"],
  refunded: ["Refunded", "Reembolsado"],
});

export const eventStatusNames = pickNames<EventStatus>({
  on_sale: ["On sale", "À venda"],
  ended: ["Ended", "Encerrado"],
  cancelled: ["Cancelled", "Cancelado"],
});

export const listingStatusNames = pickNames<ListingStatus>({
  active: ["Active", "Ativo"],
  paused: ["Paused", "Pausado"],
  sold_out: ["Sold out", "Esgotado"],
  removed: ["Removed", "Removido"],
});

export const causeNames = pickNames<HistoryCause>({
  reservation: ["Reserved", "Reservado"],
  payment: ["Paid", "Pago"],
  hold_lapsed: ["The hold lapsed", "A reserva expirou"],
  hold_given_up: ["The buyer gave up", "O comprador desistiu"],
  account_deleted: ["Cancelled: an account was deleted", "Cancelado: uma conta foi excluída"],
  account_suspended: ["Cancelled: an account was suspended", "Cancelado: uma conta foi suspensa"],
  listing_removed: ["Cancelled: the listing was removed", "Cancelado: o anúncio foi removido"],
  event_closed: ["Cancelled: sales closed", "Cancelado: as vendas fecharam"],
  delivery: ["Marked as delivered", "Marcado como entregue"],
  seller_cancelled: ["Refunded: the seller gave up", "Reembolsado: o vendedor desistiu"],
  seller_late: ["Refunded: the seller was late", "Reembolsado: o vendedor atrasou"],
  date_moved: ["Refunded: the date moved", "Reembolsado: a data mudou"],
  seller_suspended: ["Refunded: the seller was suspended", "Reembolsado: o vendedor foi suspenso"],
  never_delivered: ["Refunded: never delivered", "Reembolsado: não foi entregue"],
  confirmation: ["The buyer confirmed", "O comprador confirmou"],
  report: ["The buyer reported a problem", "O comprador relatou um problema"],
  no_report: ["Completed: 72 h with no report", "Concluído: 72 h sem relato"],
  claim: ["The buyer made a claim", "O comprador contestou"],
  operator_completed: ["Completed by a ruling", "Concluído por decisão"],
  operator_refunded: ["Refunded by a ruling", "Reembolsado por decisão"],
  held_payout_refunded: ["Refunded by a ruling", "Reembolsado por decisão"],
  forced_return: ["Refunded: the bank took the Pix back", "Reembolsado: o banco devolveu o Pix"],
  event_cancelled: ["Refunded: the date was cancelled", "Reembolsado: a data foi cancelada"],
  cancelled_after_payout: ["Refunded after the payout", "Reembolsado depois do repasse"],
  payout_stands: [
    "Completed: the bank had paid the seller",
    "Concluído: o banco já havia pago o vendedor",
  ],
});
