import { cleanCode } from "@repasse/domain";
import { run } from "@zootools/email-spell-checker";

/** The mail providers of Brazilian fans, the commonest first: it wins a tie. */
const PROVIDERS = `gmail.com hotmail.com outlook.com yahoo.com.br icloud.com live.com uol.com.br
  hotmail.com.br outlook.com.br yahoo.com bol.com.br terra.com.br ig.com.br globo.com
  globomail.com msn.com live.com.br oi.com.br zipmail.com.br r7.com pop.com.br ibest.com.br
  superig.com.br brturbo.com.br itelefonica.com.br veloxmail.com.br uai.com.br click21.com.br
  me.com mac.com aol.com ymail.com rocketmail.com googlemail.com mail.com email.com gmx.com
  zoho.com proton.me protonmail.com pm.me`.split(/\s+/);

// Short names are a letter or two from many real companies', so only a slip in their ending counts.
const MIN_CORRECTED_NAME = 5;
const MISTYPED_ENDING = /\.(?:con|cmo|ocm|vom|xom|cpm|comm|coom|cim)(?=\.br$|$)/;
const MISTYPED_BR = /\.com(?:br|\.(?:b|r|rb|vr|nr|bt|be|brr))$/;
const OTHER_COUNTRY = /\.(?!co$|cm$|om$|br$)[a-z]{2}$/;

const nameOf = (domain: string) => domain.replace(/\..*/, "");

function correctedDomain(typed: string): string {
  const domain = typed.replace(MISTYPED_ENDING, ".com").replace(MISTYPED_BR, ".com.br");
  if (domain === "gmail.com.br") return "gmail.com";
  if (PROVIDERS.includes(domain) || OTHER_COUNTRY.test(domain)) return domain;
  const closest = run({
    email: `fan@${domain}`,
    domains: PROVIDERS,
    secondLevelDomains: [],
    topLevelDomains: [],
  })?.domain;
  // A company's own .br domain is never taken for a provider with another ending.
  if (!closest || closest.endsWith(".br") !== domain.endsWith(".br")) return domain;
  return nameOf(closest).length >= MIN_CORRECTED_NAME && closest[0] === domain[0]
    ? closest
    : domain;
}

/** The address that was probably meant, or null if its domain looks right. */
export function suggestEmail(typed: string): string | null {
  const [, mailbox, domain] = /^([^@\s]+)@([a-z\d.-]+)$/.exec(cleanCode(typed).toLowerCase()) ?? [];
  if (!mailbox || !domain) return null;
  const corrected = correctedDomain(domain);
  return corrected === domain ? null : `${mailbox}@${corrected}`;
}
