import { hash } from "node:crypto";
import { found, Refusal } from "@repasse/domain";
import {
  MAX_UPLOAD_BYTES,
  MAX_UPLOAD_PIXELS,
  uploadSchema,
  type Upload,
} from "@repasse/domain/operator";
import { eq } from "drizzle-orm";
import { z } from "zod";
import type { Context } from "../context";
import { uploads } from "../db/schema";
import { replies, type Routes } from "../http/routes";
import { recordAction } from "../journal/actions";

/** Sharp on a phone's screen, and light on its data plan. */
const LONGEST_SIDE = 1600;
const MAX_SECONDS_DECODING = 10;

/** Only pixels are kept: no script of an SVG, and no place or camera of a photo. */
async function toRaster(file: Buffer) {
  // Loaded here, so that a process that takes no upload doesn't carry it.
  const { default: sharp } = await import("sharp");
  try {
    const { width, height, format } = await sharp(file, { limitInputPixels: false }).metadata();
    if (width * height > MAX_UPLOAD_PIXELS) throw new Refusal("image_too_large");
    return await sharp(file, { limitInputPixels: MAX_UPLOAD_PIXELS })
      .autoOrient()
      .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: "inside", withoutEnlargement: format !== "svg" })
      .webp({ quality: 85 })
      .timeout({ seconds: MAX_SECONDS_DECODING })
      .toBuffer({ resolveWithObject: true });
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal("image_unreadable");
  }
}

async function storeImage(
  { database, clock }: Context,
  file: Buffer,
  operatorId: string | null,
): Promise<Upload> {
  const { data: content, info } = await toRaster(file);
  const id = hash("sha256", content).slice(0, 32);
  await database.transaction(async (tx) => {
    const now = clock.now();
    await tx.insert(uploads).values({ id, content, createdAt: now }).onConflictDoNothing();
    await recordAction(tx, { action: "upload_image", operatorId, subject: id, at: now });
  });
  return { url: `/media/upload-${id}.webp`, width: info.width, height: info.height };
}

export const uploadRoutes: Routes = async (app, { context }) => {
  // The body is the file itself. What it is is learnt by decoding it, whatever type it claims.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser("*", { parseAs: "buffer" }, (_, file, done) => done(null, file));
  app.setErrorHandler((error: { statusCode?: number }) => {
    throw error.statusCode === 413 ? new Refusal("image_too_large") : error;
  });

  app.post(
    "/operator/uploads",
    { bodyLimit: MAX_UPLOAD_BYTES, schema: { response: replies(uploadSchema) } },
    ({ body, operator }) => {
      if (!Buffer.isBuffer(body)) throw new Refusal("image_unreadable");
      return storeImage(context, body, operator.id);
    },
  );
};

/** Every other path under /media is left to MEDIA_DIR. */
export const uploadedMediaRoutes: Routes = async (app, { context }) => {
  app.get(
    "/media/upload-:id(^[0-9a-f]{32}).webp",
    { schema: { params: z.object({ id: z.string() }) } },
    async ({ params }, reply) => {
      const [upload] = await context.database.db
        .select()
        .from(uploads)
        .where(eq(uploads.id, params.id));
      const { content } = found(upload);
      return reply
        .type("image/webp")
        .header("cache-control", "public, max-age=31536000, immutable")
        .header("cross-origin-resource-policy", "cross-origin")
        .send(Buffer.from(content));
    },
  );
};
