import { z } from "zod";
import { route } from "./client";
import type { Commands } from "./commands";

export const accountCommands: Commands = ({ command, client }) => {
  command("export <user>", "print all that is stored about a user, as JSON").action(
    async (user: string) => {
      const data = await client().call("GET", route`/users/${user}/export`, z.looseObject({}));
      process.stdout.write(`${JSON.stringify(data, null, 2)}\n`);
    },
  );
};
