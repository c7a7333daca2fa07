import { colors, type Language } from "@repasse/domain";
import { html } from "hono/html";

interface Link {
  label: string;
  url: string;
}

/** What a message says. Its text and HTML parts are both drawn from this. */
export interface Letter {
  language: Language;
  title: string;
  /** The show that it is about. */
  show?: { name: string; details: string };
  paragraphs: string[];
  /** Stands large, to be read or copied. */
  code?: string;
  action?: Link;
  footer: string;
  unsubscribe?: Link;
}

const FONT = "-apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";

// Tables and inline styles, since mail programs drop style sheets and most of CSS layout.
const toHtml = ({ title, show, paragraphs, code, action, unsubscribe, ...letter }: Letter) =>
  html`<!doctype html>
    <html lang="${letter.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
      </head>
      <body style="margin:0;padding:16px;background:${colors.note}">
        <table
          role="presentation"
          align="center"
          width="100%"
          cellspacing="0"
          cellpadding="0"
          style="max-width:520px;font:16px/24px ${FONT};color:${colors.ink};word-break:break-word"
        >
          <tr>
            <td style="padding:8px 4px 16px;font-size:22px;font-weight:700;color:${colors.purple}">
              repasse
            </td>
          </tr>
          <tr>
            <td
              style="padding:24px;background:${colors.white};border-top:6px solid ${colors.orange};border-radius:16px"
            >
              <h1 style="margin:0 0 16px;font-size:22px;line-height:28px">${title}</h1>
              ${show && showCard(show)}
              ${paragraphs.map((text) => html`<p style="margin:0 0 16px">${text}</p>`)}
              ${code && codeBox(code)} ${action && button(action)}
            </td>
          </tr>
          <tr>
            <td style="padding:16px 4px;font-size:13px;line-height:20px;color:${colors.muted}">
              ${letter.footer} ${unsubscribe && footLink(unsubscribe)}
            </td>
          </tr>
        </table>
      </body>
    </html>`;

const BOX = `margin:0 0 16px;padding:12px 16px;background:${colors.strip};border-radius:12px`;

const showCard = ({ name, details }: NonNullable<Letter["show"]>) =>
  html`<p style="${BOX}">
    <b>${name}</b><br /><span style="font-size:14px;color:${colors.muted}">${details}</span>
  </p>`;

const codeBox = (code: string) =>
  html`<p style="${BOX};font:700 22px/32px Menlo,Consolas,monospace;text-align:center">${code}</p>`;

const button = ({ label, url }: Link) =>
  html`<a
    href="${url}"
    style="display:block;padding:12px;background:${colors.blue};border-radius:12px;color:${colors.white};font-weight:600;text-align:center;text-decoration:none"
    >${label}</a
  >`;

const footLink = ({ label, url }: Link) =>
  html`<br /><a href="${url}" style="display:inline-block;padding:12px 0;color:${colors.link}"
      >${label}</a
    >`;

function toText({ title, show, paragraphs, code, action, footer, unsubscribe }: Letter) {
  const link = (given?: Link) => given && `${given.label}:\n${given.url}`;
  const about = show && `${show.name}\n${show.details}`;
  const parts = [title, about, ...paragraphs, code, link(action), footer, link(unsubscribe)];
  return `${parts.filter(Boolean).join("\n\n")}\n`;
}

export const renderLetter = async (letter: Letter) => ({
  subject: letter.show ? `${letter.title} · ${letter.show.name}` : letter.title,
  text: toText(letter),
  html: String(await toHtml(letter)).replace(/\n\s+/g, "\n"),
  unsubscribeUrl: letter.unsubscribe?.url,
});
