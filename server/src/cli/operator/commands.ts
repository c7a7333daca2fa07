import { InvalidArgumentError, type Command } from "commander";
import type { Client } from "./client";

/** Adds one subject's commands to `repasse operator`. */
export type Commands = (tools: {
  command: (usage: string, description: string) => Command;
  /** Call it inside an action, once the options have been read. */
  client: () => Client;
}) => void;

export const YES = ["-y, --yes", "don't ask first; for scripts"] as const;

function parseCount(text: string) {
  if (!/^[1-9]\d*$/.test(text)) throw new InvalidArgumentError("Give a whole number above 0.");
  return Number(text);
}

export const LAST = ["--last <count>", "how many", parseCount, 50] as const;
