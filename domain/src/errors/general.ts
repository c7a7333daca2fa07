import type { ErrorTable, FieldTable } from "./wording";

export const errors = {
  malformed_request: [400, "The request could not be read.", "Não foi possível ler a solicitação."],
  unauthorized: [401, "Sign in to continue.", "Entre para continuar."],
  not_found: [404, "We couldn't find that.", "Não encontramos o que você procura."],
  body_too_large: [413, "The request is too large.", "A solicitação é grande demais."],
  unsupported_media_type: [
    415,
    "Send the body as application/json.",
    "Envie o corpo como application/json.",
  ],
  invalid_fields: [422, "Some fields need fixing.", "Alguns campos precisam de correção."],
  too_many_requests: [
    429,
    "Too many tries. Wait a little and try again.",
    "Muitas tentativas. Espere um pouco e tente de novo.",
  ],
  internal_error: [
    500,
    "Something went wrong on our side. Try again.",
    "Algo deu errado do nosso lado. Tente de novo.",
  ],
  unavailable: [
    503,
    "Repasse is unavailable right now. Try again shortly.",
    "O Repasse está indisponível no momento. Tente de novo em instantes.",
  ],
} as const satisfies ErrorTable;

export const fields = {
  required: ["Fill in this field.", "Preencha este campo."],
  invalid: ["This value isn't valid.", "Este valor não é válido."],
  too_long: ["This is too long.", "O texto está longo demais."],
  unknown_choice: ["Choose one of the options on offer.", "Escolha uma das opções disponíveis."],
} as const satisfies FieldTable;
