import { hash, randomBytes, timingSafeEqual } from "node:crypto";

export const newSecret = () => randomBytes(24).toString("base64url");

export const sha256 = (text: string) => hash("sha256", text, "base64url");

export const secretsMatch = (given: string, expected: string) =>
  timingSafeEqual(Buffer.from(sha256(given)), Buffer.from(sha256(expected)));
