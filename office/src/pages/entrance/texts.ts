import { pickNames } from "@/lib/language";

export const entranceTexts = pickNames({
  signIn: ["Sign in", "Entrar"],
  ended: ["Your sign-in has ended", "Sua sessão terminou"],
  password: ["Password", "Senha"],
  code: ["One-time code", "Código de uso único"],
  codeHelp: [
    "The 6 digits in your authenticator app.",
    "Os 6 dígitos do seu aplicativo autenticador.",
  ],
  sampleCode: ["Fill in the sample operator's code", "Preencher o código do operador de exemplo"],
  lost: [
    "Lost your password or your authenticator? Ask another operator to remove you and invite you again.",
    "Perdeu a senha ou o autenticador? Peça a outro operador que remova você e envie um novo convite.",
  ],
  join: ["Join the team", "Entrar para a equipe"],
  scan: [
    "Scan this with an authenticator app, or type the key into it.",
    "Leia este código com um aplicativo autenticador, ou digite nele a chave.",
  ],
  qrCode: ["QR code for an authenticator app", "QR code para o aplicativo autenticador"],
  newPassword: ["Choose a password", "Escolha uma senha"],
});
