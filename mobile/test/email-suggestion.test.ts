import { suggestEmail } from "@/components/EmailField/suggestion";

test.each([
  ["gmial.com", "gmail.com"],
  ["gmail.con", "gmail.com"],
  ["gmai.com", "gmail.com"],
  ["gamil.com", "gmail.com"],
  ["gmail.co", "gmail.com"],
  ["gmailcom", "gmail.com"],
  ["gmial.con", "gmail.com"],
  ["gmail.com.br", "gmail.com"],
  ["hotmial.com", "hotmail.com"],
  ["hotmail.combr", "hotmail.com.br"],
  ["outlok.com", "outlook.com"],
  ["yahooo.com.br", "yahoo.com.br"],
  ["iclod.com", "icloud.com"],
  ["uol.con.br", "uol.com.br"],
  ["example.con", "example.com"],
])("%s was meant to be %s", (typed, meant) => {
  expect(suggestEmail(` Ana@${typed}`)).toBe(`ana@${meant}`);
});

test.each(
  `uol.com.br bol.com.br yahoo.com.br terra.com.br ig.com.br globo.com oi.com.br r7.com live.com.br
  hotmail.com.br outlook.com.br gmail.com ymail.com mail.com usp.br unicamp.br ufrj.br sp.gov.br
  gol.com.br tim.com.br vivo.com.br itau.com.br serra.com.br globo.com.br sercomtel.com.br uol.com
  hotmail.es outlook.pt yahoo.com.ar example.com`.split(/\s+/),
)("%s is left alone", (domain) => {
  expect(suggestEmail(`ana@${domain}`)).toBeNull();
});

test.each(["", "ana", "ana@", "@gmial.com", "ana@a@gmial.com"])(
  "%j gets no suggestion",
  (typed) => {
    expect(suggestEmail(typed)).toBeNull();
  },
);
