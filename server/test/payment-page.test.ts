import { readFileSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, test } from "vitest";
import { BROWSER_DIR } from "../src/paths";
import { renderPaymentPage, type PaymentPage } from "../src/payments/page/render";

const PIX_CODE =
  "00020101021226850014br.gov.bcb.pix2563pix.bank.invalid/qr/v2/9d36b84fc70b478fb95c12729b90ca25" +
  "5204000053039865802BR5914REPASSE  & CIA6009SAO PAULO62070503***63041D3D";

const render = (changes: Partial<PaymentPage> = {}) =>
  renderPaymentPage({
    language: "en",
    host: "pay.example.com",
    secure: true,
    isDemo: false,
    eventName: "Maré Tour",
    sectorName: "Floor",
    qty: 2,
    totalCents: 330_00,
    millisecondsLeft: 871_200,
    pixCode: PIX_CODE,
    statusUrl: "/pay/secret/status",
    returnUrl: "/pay/return?order=1",
    sandboxBankUrl: null,
    ...changes,
  }).toString();

const shownNotices = (html: string) =>
  [...html.matchAll(/(?<!hidden )data-notice="(\w+)">/g)].map((m) => m[1]);

describe("the payment page", () => {
  test("says what is paid for, how much and for how long", () => {
    const html = render();
    expect(html).toContain("R$330.00");
    expect(html).toContain("Maré Tour · 2 × Floor");
    expect(html).toContain(">14:32<");
    expect(shownNotices(html)).toEqual(["waiting"]);
  });

  test("speaks Brazilian Portuguese", () => {
    const html = render({ language: "pt-BR" });
    expect(html).toContain('<html lang="pt-BR">');
    expect(html).toContain("R$\u00a0330,00");
    expect(html).toContain("Copiar código Pix");
  });

  test("offers copying before the QR code, and spells the code out unchanged", () => {
    const html = render();
    expect(html.indexOf("Copy Pix code")).toBeGreaterThan(0);
    expect(html.indexOf("Copy Pix code")).toBeLessThan(html.indexOf("Pix QR code"));
    expect(/<code[^>]*>(.*)<\/code>/.exec(html)[1].replace("&amp;", "&")).toBe(PIX_CODE);
  });

  test.each([
    "host",
    "eventName",
    "sectorName",
    "pixCode",
    "statusUrl",
    "returnUrl",
    "sandboxBankUrl",
  ])("keeps markup in %s as text", (field) => {
    const html = render({ isDemo: true, [field]: `"><i>Rock & 'Roll'` });
    expect(html).not.toContain("<i>");
    expect(html).toContain("&quot;&gt;&lt;i&gt;Rock &amp; &#39;Roll&#39;");
  });

  test("calls itself secure only over https", () => {
    expect(render()).toContain("Secure payment page");
    expect(render({ secure: false })).not.toContain("Secure payment page");
  });

  test("in a demo alone, says that the money is not real and links to the sandbox bank", () => {
    const demo = render({ isDemo: true, sandboxBankUrl: "/sandbox/bank/charge" });
    expect(demo).toContain("the money is not real");
    expect(demo).toContain('href="/sandbox/bank/charge"');
    expect(render()).not.toMatch(/not real|sandbox/);
  });

  test("with the bank out of reach, says so and offers nothing to pay", () => {
    const html = render({ pixCode: null, isDemo: true, sandboxBankUrl: "/sandbox/bank/charge" });
    expect(shownNotices(html)).toEqual(["bankDown"]);
    expect(html).toContain("the money is not real");
    expect(html).not.toMatch(/<button|<code|<a /);
  });

  test("has no inline script, and every element that its script looks up", () => {
    const html = render({ isDemo: true, sandboxBankUrl: "/sandbox/bank/charge" });
    expect(html.match(/<script.*/g)).toEqual([
      '<script type="module" src="/pay/page.js"></script>',
    ]);
    const script = readFileSync(join(BROWSER_DIR, "payment-page.js"), "utf8");
    const ids = [...script.matchAll(/[bB]yId\("(.+?)"\)/g)].map((match) => match[1]);
    expect(ids).toContain("countdown");
    for (const id of ids) expect(html).toContain(`id="${id}"`);
  });
});
