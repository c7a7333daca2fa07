import { z } from "zod";

export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
export const MAX_UPLOAD_PIXELS = 50_000_000;

/** An image as it was stored. Its `url` serves as a cover or a map in a catalogue. */
export const uploadSchema = z.object({ url: z.string(), width: z.int(), height: z.int() });
export type Upload = z.infer<typeof uploadSchema>;
