import { once } from "node:events";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { request } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { json } from "node:stream/consumers";
import { MAX_UPLOAD_BYTES } from "@repasse/domain/operator";
import sharp from "sharp";
import { afterAll, describe, expect, test } from "vitest";
import { ok, OPERATOR_TOKEN, outcome, times, VENUE } from "../support/client";
import { useServer } from "../support/server";

const MEDIA_DIR = mkdtempSync(join(tmpdir(), "repasse-media-"));
afterAll(() => rmSync(MEDIA_DIR, { recursive: true }));
const server = useServer({ env: { MEDIA_DIR } });

describe("a show's form", () => {
  async function load(event) {
    const { version, venue, ...show } = await ok(server.operator.get(`/shows/${event.id}`));
    const save = (changes = {}) =>
      server.operator.put("/shows", { version, show: { ...show, ...changes } });
    return { show, save };
  }

  test("takes one of two edits made from the same reading", async () => {
    const event = await server.addEvent();
    const { save } = await load(event);
    const replies = await times(2, (index) => save({ name: `Name ${index}` }));
    expect(replies.map(outcome).sort()).toEqual([200, "stale_page"]);
    expect((await load(event)).show.name).toBe(
      `Name ${replies.findIndex(({ status }) => status === 200)}`,
    );
  });

  test("is stale after an import, but not after a date is cancelled", async () => {
    const event = await server.addEvent();
    const first = await load(event);
    await ok(server.operator.post(`/events/${event.id}/dates/main/cancel`));
    expect((await ok(first.save({ note: "By app" }))).dates[0].status).toBe("cancelled");
    const second = await load(event);
    await ok(server.operator.put("/catalogue", { events: [{ ...event, name: "Imported" }] }));
    expect(outcome(await second.save())).toBe("stale_page");
  });

  test("makes no new show over one that exists", async () => {
    const show = await server.addEvent();
    expect(outcome(await server.operator.put("/shows", { version: null, show }))).toBe(
      "stale_page",
    );
  });

  test("passes the import's checks", async () => {
    const { save } = await load((await server.market()).event);
    expect(outcome(await save({ ticketTypes: ["VIP"] }))).toBe("catalogue_in_use");
    expect((await save({ dates: [] })).body.fields).toHaveProperty(["show.dates"]);
  });
});

test("a venue's form is checked likewise, and a sale doesn't make it stale", async () => {
  const { version } = await ok(server.operator.get(`/venues/${VENUE.id}`));
  await server.market();
  const save = (changes) =>
    server.operator.put("/venues", { version, venue: { ...VENUE, ...changes } });
  expect(outcome(await save({ sectors: VENUE.sectors.slice(1) }))).toBe("catalogue_in_use");
  expect(outcome(await save({ mapWidth: 10 }))).toBe("invalid_fields");
  expect(await ok(save({ name: "Arena Ipê" }))).toMatchObject({ ticketsOnOffer: { floor: 6 } });
  expect(outcome(await save({ name: "Arena Norte" }))).toBe("stale_page");
  expect((await ok(server.operator.get("/venues?q=ipe+sao"))).items).toMatchObject([
    { id: VENUE.id },
  ]);
});

test("the content's form replaces the FAQ, and fans read the change", async () => {
  const { version } = await ok(server.operator.get("/content"));
  const change = {
    version,
    operator: {
      name: "Repasse Ltda",
      taxId: "11.222.333/0001-81",
      address: "Rua A, 1",
      email: "oi@example.com",
    },
    pages: [{ id: "terms", language: "en", text: "Our terms" }],
    faq: [{ id: "only", language: "en", question: "Why?", answer: "Because.", order: 0 }],
  };
  await ok(server.operator.put("/content", change));
  expect((await ok(server.anyone.get("/faq?language=en"))).items).toEqual(change.faq);
  expect(await ok(server.anyone.get("/legal?language=en"))).toMatchObject({
    operator: change.operator,
    terms: "Our terms",
  });
  expect(outcome(await server.operator.put("/content", change))).toBe("stale_page");
});

describe("an upload", () => {
  const upload = (raw, type = "application/octet-stream") =>
    server.call("POST", "/api/operator/uploads", {
      token: OPERATOR_TOKEN,
      raw,
      headers: { "content-type": type },
    });
  const picture = (width, height) =>
    sharp({ create: { width, height, channels: 3, background: "#c33" } });
  async function fetchImage({ url }) {
    const reply = await fetch(server.origin() + url);
    expect(reply.headers.get("content-type")).toBe("image/webp");
    return Buffer.from(await reply.arrayBuffer());
  }

  test("keeps a photo's orientation, at a phone's size and without its metadata", async () => {
    const photo = await picture(4000, 2000).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    const stored = await ok(upload(photo, "image/jpeg"));
    expect(stored).toMatchObject({ width: 800, height: 1600 });
    const { width, height, exif } = await sharp(await fetchImage(stored)).metadata();
    expect({ width, height, exif }).toEqual({ width: 800, height: 1600, exif: undefined });
    expect(await ok(upload(photo))).toEqual(stored);
  });

  test("of an SVG keeps only its pixels", async () => {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 50"><script>alert(1)</script><rect width="50" height="50"/></svg>`;
    const stored = await ok(upload(svg, "image/svg+xml"));
    expect(stored).toMatchObject({ width: 1600, height: 800 });
    expect((await fetchImage(stored)).includes("script")).toBe(false);
  });

  test("is refused past its limits, or when it is no whole image", async () => {
    const png = await picture(900, 900).png().toBuffer();
    for (const file of ["", "<html></html>", png.subarray(0, png.length / 2)]) {
      expect(outcome(await upload(file, "image/png"))).toBe("image_unreadable");
    }
    const vast = `<svg xmlns="http://www.w3.org/2000/svg" width="8000" height="8000"/>`;
    expect(outcome(await upload(vast))).toBe("image_too_large");
  });

  test("is refused by its stated length, before it is sent", async () => {
    const sending = request(`${server.origin()}/api/operator/uploads`, {
      method: "POST",
      headers: {
        authorization: `Bearer ${OPERATOR_TOKEN}`,
        "content-type": "image/png",
        "content-length": MAX_UPLOAD_BYTES + 1,
      },
    });
    sending.flushHeaders();
    const [reply] = await once(sending, "response");
    expect(await json(reply)).toMatchObject({ code: "image_too_large" });
    sending.destroy();
  });

  test("leaves MEDIA_DIR's files in reach", async () => {
    writeFileSync(join(MEDIA_DIR, "upload-old.webp"), "old");
    expect((await server.call("GET", "/media/upload-old.webp")).body).toBe("old");
    expect(outcome(await server.call("GET", `/media/upload-${"0".repeat(32)}.webp`))).toBe(
      "not_found",
    );
  });
});
