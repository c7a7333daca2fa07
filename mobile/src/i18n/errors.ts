import {
  ERROR_CODES,
  errorMessage,
  FIELD_MESSAGES,
  Refusal,
  type ErrorCode,
  type FieldCode,
} from "@repasse/domain";
import { Unreachable } from "@/lib/api/api";
import { defineTexts } from "./language";

type ErrorTexts = Record<ErrorCode, string>;

const texts = defineTexts<{
  unreachable: string;
  errors: ErrorTexts;
  fields: Record<FieldCode, string>;
}>({
  en: {
    unreachable: "We couldn't reach Repasse. Check your connection and try again.",
    errors: Object.fromEntries(ERROR_CODES.map((code) => [code, errorMessage(code)])) as ErrorTexts,
    fields: FIELD_MESSAGES,
  },
  "pt-BR": {
    unreachable: "Não conseguimos falar com o Repasse. Confira sua conexão e tente de novo.",
    errors: {
      malformed_request: "Não foi possível ler a solicitação.",
      unauthorized: "Entre para continuar.",
      wrong_credentials: "E-mail ou senha incorretos. Tente de novo.",
      not_found: "Não encontramos o que você procura.",
      sales_closed: "As vendas para esta data foram encerradas.",
      quantity_gone: "Esses ingressos não estão mais disponíveis.",
      price_changed: "O vendedor mudou o preço.",
      own_listing: "Você não pode comprar seus próprios ingressos.",
      too_many_holds: "Você já tem 3 pedidos sem pagar. Pague ou desista de um deles antes.",
      key_reused: "A chave desta solicitação já foi usada em outro pedido.",
      move_not_allowed: "Este pedido mudou, e não dá mais para fazer isso.",
      orders_pending: "Este anúncio tem pedidos em andamento. Você pode pausá-lo.",
      order_paid: "Há um pedido pago aguardando a entrega.",
      order_delivered: "Há um pedido entregue aguardando a confirmação.",
      order_disputed: "Há um pedido em disputa.",
      payout_pending: "Ainda há um pagamento a caminho para você.",
      catalogue_in_use: "O catálogo removeria ou mudaria algo que está em uso.",
      transfer_not_free: "Esta transferência foi concluída, retida, assumida ou está em envio.",
      transfer_not_taken: "Assuma esta transferência antes.",
      body_too_large: "A solicitação é grande demais.",
      unsupported_media_type: "Envie o corpo como application/json.",
      invalid_fields: "Alguns campos precisam de correção.",
      too_many_requests: "Muitas tentativas. Espere um pouco e tente de novo.",
      internal_error: "Algo deu errado do nosso lado. Tente de novo.",
      unavailable: "O Repasse está indisponível no momento. Tente de novo em instantes.",
    },
    fields: {
      required: "Preencha este campo.",
      invalid: "Este valor não é válido.",
      too_long: "O texto está longo demais.",
      unknown_choice: "Escolha uma das opções disponíveis.",
      email_invalid: "Digite um endereço de e-mail, como ana@example.com.",
      email_taken: "Este e-mail já tem uma conta.",
      phone_invalid: "Digite um celular brasileiro com DDD, como (11) 98765-4321.",
      instagram_invalid: "Use até 30 letras, números, pontos ou sublinhados, ou o link do perfil.",
      password_length: "Use de 8 a 128 caracteres.",
      password_wrong: "Essa não é a sua senha atual.",
      reset_code_wrong: "Esse código está errado ou expirou.",
      price_invalid: "Digite um preço como 150 ou 150,50.",
      price_ambiguous: "Não use separador de milhar: digite 1500 ou 1500,50.",
      price_range: "O preço deve ficar entre R$\u00a010,00 e R$\u00a020.000,00.",
      quantity_range: "A quantidade deve ficar entre 1 e 10.",
      quantity_below_committed:
        "A quantidade não pode ser menor que a de ingressos vendidos ou reservados.",
      cpf_invalid: "Digite um CPF válido, como 123.456.789-09.",
      pix_email_invalid: "Digite um e-mail de até 77 caracteres, sem acentos nem o sinal %.",
      random_key_invalid: "Uma chave aleatória tem 32 letras (de a a f) e números.",
    },
  },
});

export function errorText(error: unknown): string {
  if (error instanceof Unreachable) return texts().unreachable;
  return texts().errors[error instanceof Refusal ? error.code : "internal_error"];
}

export const fieldText = (code: FieldCode) => texts().fields[code];
