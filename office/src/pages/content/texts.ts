import { pickNames } from "@/lib/language";

export const texts = pickNames({
  save: ["Save content", "Salvar conteúdo"],
  company: ["Company", "Empresa"],
  companyHint: [
    "Shown on the terms and the privacy page.",
    "Aparece nos termos e na página de privacidade.",
  ],
  companyName: ["Legal name", "Razão social"],
  taxId: ["CNPJ or CPF", "CNPJ ou CPF"],
  address: ["Address", "Endereço"],
  language: ["Language of the texts", "Idioma dos textos"],
  faq: ["Frequently asked questions", "Perguntas frequentes"],
  question: ["Question", "Pergunta"],
  answer: ["Answer", "Resposta"],
  addQuestion: ["Add a question", "Adicionar pergunta"],
  moveUp: ["Move up", "Subir"],
  terms: ["Terms", "Termos"],
  privacy: ["Privacy", "Privacidade"],
  text: ["Text", "Texto"],
  pageHint: [
    'A line that starts with "# " is a heading. Left empty, fans see the standard text, which states the product\'s rules.',
    'Uma linha que começa com "# " é um título. Em branco, os fãs veem o texto padrão, que descreve as regras do produto.',
  ],
  startFromShown: ["Start from what fans see now", "Partir do que os fãs veem hoje"],
});
