import type { ErrorTable, FieldTable } from "./wording";

export const errors = {
  wrong_credentials: [
    401,
    "Wrong e-mail or password. Try again.",
    "E-mail ou senha incorretos. Tente de novo.",
  ],
  order_paid: [
    409,
    "A paid order is waiting to be delivered.",
    "Há um pedido pago aguardando a entrega.",
  ],
  order_delivered: [
    409,
    "A delivered order is waiting to be confirmed.",
    "Há um pedido entregue aguardando a confirmação.",
  ],
  order_disputed: [409, "An order is in dispute.", "Há um pedido em disputa."],
  payout_pending: [
    409,
    "A payout is still on its way to you.",
    "Ainda há um pagamento a caminho para você.",
  ],
} as const satisfies ErrorTable;

export const fields = {
  email_invalid: [
    "Enter one e-mail address, like ana@example.com.",
    "Digite um endereço de e-mail, como ana@example.com.",
  ],
  email_taken: ["This e-mail already has an account.", "Este e-mail já tem uma conta."],
  phone_invalid: [
    "Enter a Brazilian mobile number with its area code, like (11) 98765-4321.",
    "Digite um celular brasileiro com DDD, como (11) 98765-4321.",
  ],
  instagram_invalid: [
    "Use up to 30 letters, digits, dots or underscores, or a profile link.",
    "Use até 30 letras, números, pontos ou sublinhados, ou o link do perfil.",
  ],
  password_length: ["Use 8 to 128 characters.", "Use de 8 a 128 caracteres."],
  password_common: [
    "That password is one of the commonest. Choose one that is harder to guess.",
    "Essa senha é uma das mais comuns. Escolha uma mais difícil de adivinhar.",
  ],
  password_wrong: ["That isn't your current password.", "Essa não é a sua senha atual."],
  reset_code_wrong: ["That code is wrong or has expired.", "Esse código está errado ou expirou."],
  cpf_invalid: [
    "Enter a valid CPF, like 123.456.789-09.",
    "Digite um CPF válido, como 123.456.789-09.",
  ],
  pix_email_invalid: [
    "Enter an e-mail of up to 77 characters, with no accents or % sign.",
    "Digite um e-mail de até 77 caracteres, sem acentos nem o sinal %.",
  ],
  random_key_invalid: [
    "A random key has 32 letters (a to f) and digits.",
    "Uma chave aleatória tem 32 letras (de a a f) e números.",
  ],
} as const satisfies FieldTable;
