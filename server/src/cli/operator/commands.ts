import type { Command } from "commander";
import type { Client } from "./client";

/** Adds one subject's commands to `repasse operator`. */
export type Commands = (tools: {
  command: (usage: string, description: string) => Command;
  /** Call it inside an action, once the options have been read. */
  client: () => Client;
}) => void;

export const YES = ["-y, --yes", "don't ask first; for scripts"] as const;
