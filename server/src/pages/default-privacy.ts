import type { Language } from "@repasse/domain";

/** What the product really stores, shown until the operator writes a privacy page. */
export const DEFAULT_PRIVACY: Record<Language, string> = {
  en: `This page describes the data that Repasse keeps. There are no ads and no analytics.

# What we keep
Your name, e-mail, mobile number and language, and your Instagram handle and Pix key if you give them. Your password is kept only as a hash.

Your listings, orders, payments, refunds, payouts and alerts, and what you type on them: a delivery e-mail, a name or CPF for the transfer, seat details, notes, reports and replies. Notices are kept for 180 days.

To slow down guessing, we count sign-in tries for up to an hour, by hashes of the e-mail and the network address.

# Who sees it
Anyone sees a listing on offer, but not who made it. A seller sees the buyer's delivery e-mail and note once the order is paid. Both see the notes, reports, replies and ruling on their order. Neither sees the other's account name, phone or Pix key.

Our team can read all of it, and may add notes of its own. Our bank gets amounts, the show's name and the Pix key of whoever is being paid. Our mail server gets your e-mail and the messages to you.

# On your device
The app stores your sign-in and what you have seen, so that your tickets open offline. Signing out erases both.

# Your choices
Under Account you can correct your details, download your data and delete the account.

Deleting erases your details, sign-ins, notices and alerts, and what was typed on your orders and listings. We keep the amounts, dates and bank references of past orders, without your details, so that the other fan's records and our books add up. The bank's own records and our backups are not erased by it.`,

  "pt-BR": `Esta página descreve os dados que o Repasse guarda. Não há publicidade nem ferramentas de análise de uso.

# O que guardamos
Seu nome, e-mail, celular e idioma, e seu Instagram e sua chave Pix, se você informar. Sua senha é guardada apenas como um hash.

Seus anúncios, pedidos, pagamentos, reembolsos, recebimentos e alertas, e o que você digita neles: e-mail de entrega, nome ou CPF para a transferência, detalhes do lugar, notas, relatos e respostas. Os avisos ficam guardados por 180 dias.

Para dificultar a adivinhação de senhas, contamos as tentativas de acesso por até uma hora, usando hashes do e-mail e do endereço de rede.

# Quem vê
Qualquer pessoa vê um anúncio à venda, mas não quem o fez. O vendedor vê o e-mail de entrega e a nota do comprador depois que o pedido é pago. Os dois veem as notas, os relatos, as respostas e a decisão do seu pedido. Nenhum vê o nome da conta, o celular nem a chave Pix do outro.

A nossa equipe pode ler tudo isso e fazer anotações. O nosso banco recebe os valores, o nome do show e a chave Pix de quem vai receber. O nosso servidor de e-mail recebe o seu endereço e as mensagens para você.

# No seu aparelho
O app guarda o seu acesso e o que você viu, para que os ingressos abram sem conexão. Sair da conta apaga os dois.

# Suas escolhas
Em Conta, você pode corrigir seus dados, baixá-los e excluir a conta.

A exclusão apaga seus dados, acessos, avisos e alertas, e o que foi digitado nos seus pedidos e anúncios. Guardamos valores, datas e referências bancárias de pedidos antigos, sem os seus dados, para que o histórico do outro fã e a nossa contabilidade continuem certos. Ela não apaga os registros do banco nem as nossas cópias de segurança.`,
};
