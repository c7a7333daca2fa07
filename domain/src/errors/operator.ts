import type { ErrorTable, FieldTable } from "./wording";

export const errors = {
  stale_page: [
    409,
    "This has changed since you read it, so nothing was saved. Read it again.",
    "Isto mudou depois que você leu, e nada foi salvo. Leia de novo.",
  ],
  wrong_operator_credentials: [
    401,
    "The e-mail, password or code is wrong. A code works only once.",
    "O e-mail, a senha ou o código está errado. Cada código só vale uma vez.",
  ],
  invitation_gone: [
    404,
    "This invitation was used, replaced or has expired. Ask for another.",
    "Este convite já foi usado, foi substituído ou expirou. Peça outro.",
  ],
  other_site: [
    403,
    "This request did not come from the back office.",
    "Esta solicitação não veio do escritório.",
  ],
  image_too_large: [
    413,
    "An image may have up to 10 MB and 50 million pixels.",
    "Uma imagem pode ter até 10 MB e 50 milhões de pixels.",
  ],
  image_unreadable: [
    422,
    "This file can't be read as an image. Use JPEG, PNG, WebP, AVIF, GIF or SVG.",
    "Não foi possível ler este arquivo como imagem. Use JPEG, PNG, WebP, AVIF, GIF ou SVG.",
  ],
} as const satisfies ErrorTable;

export const fields = {
  one_time_code_format: ["The code has 6 digits.", "O código tem 6 dígitos."],
  one_time_code_wrong: [
    "That isn't the code. Check the clock of the device that shows it.",
    "Esse não é o código. Confira o relógio do aparelho que o mostra.",
  ],
  operator_exists: ["An operator already has this e-mail.", "Já há um operador com este e-mail."],
} as const satisfies FieldTable;
