import { pickNames } from "@/lib/language";

export const texts = pickNames({
  find: ["Name, e-mail, phone or Instagram", "Nome, e-mail, celular ou Instagram"],
  none: ["Nobody here.", "Ninguém aqui."],
  contact: ["Contact", "Contato"],
  unconfirmed: ["not confirmed", "não confirmado"],
  phone: ["Phone", "Celular"],
  pixKey: ["Pix key", "Chave Pix"],
  reference: ["Claim reference", "Referência de resgate"],
  joined: ["Joined", "Cadastro"],
  left: ["Deleted", "Exclusão"],
  record: ["Record", "Histórico"],
  purchases: ["Purchases", "Compras"],
  sales: ["Sales", "Vendas"],
  disputes: ["Disputes", "Disputas"],
  listings: ["Listings", "Anúncios"],
  debts: ["Debts", "Dívidas"],
  owes: ["Owes", "Deve"],
  empty: ["None so far.", "Nada até agora."],
  tickets: ["Tickets", "Ingressos"],
  available: ["Available", "Disponíveis"],
  price: ["Price", "Preço"],
  removeListing: ["Remove listing", "Remover anúncio"],
  removing: [
    "It leaves sale for good, its holds are cancelled, and the seller is told. Its paid orders run on.",
    "Ele sai de venda de vez, as reservas são canceladas e o vendedor é avisado. Os pedidos pagos continuam.",
  ],
  exportData: ["Export data", "Exportar dados"],
  issueCode: ["Issue a reset code", "Emitir código de senha"],
  issuing: [
    "Whoever has the code can set a new password for this account.",
    "Quem tiver o código pode definir uma nova senha para esta conta.",
  ],
  sendCodeTo: ["Whoever asked for it, send it only to", "Não importa quem pediu, envie só para"],
  expires: ["It expires", "Ele expira em"],
  suspend: ["Suspend", "Suspender"],
  unsuspend: ["Lift the suspension", "Retirar a suspensão"],
  trust: ["Trust", "Dar confiança"],
  distrust: ["Withdraw trust", "Retirar a confiança"],
});

export const standingEffects = pickNames({
  suspend: [
    "Their listings leave sale, their holds are cancelled and their payouts are held. They can't list or reserve, and their buyers may cancel. It can be undone.",
    "Os anúncios saem de venda, as reservas são canceladas e os repasses ficam retidos. A pessoa não anuncia nem reserva, e seus compradores podem cancelar. Dá para desfazer.",
  ],
  unsuspend: [
    "They can list and reserve again, and the payouts that the suspension held go out.",
    "A pessoa volta a anunciar e reservar, e os repasses retidos pela suspensão são enviados.",
  ],
  trust: [
    "They are free of the limits on early payouts and on listings. Payouts that wait for the show go out now.",
    "A pessoa fica livre dos limites de repasse antecipado e de anúncios. Os repasses que esperam o show saem agora.",
  ],
  distrust: [
    "The limits on early payouts and on listings apply to them again.",
    "Os limites de repasse antecipado e de anúncios voltam a valer.",
  ],
});
