import { STANDING_CHANGES, standingSchema, type StandingChange } from "@repasse/domain/operator";
import { z } from "zod";
import { route } from "./client";
import { YES, type Commands } from "./commands";
import { confirm } from "./confirm";
import { say } from "./output";

const NOTE = ["--note <text>", "why, for the record"] as const;

const PURPOSES: Record<StandingChange, string> = {
  suspend: "stop a user buying and selling, and hold their payouts",
  unsuspend: "end a user's suspension",
  trust: "lift a seller's limits on early payouts and on listings",
  distrust: "put a seller's limits back",
};

export const moderationCommands: Commands = ({ command, client }) => {
  for (const change of STANDING_CHANGES) {
    command(`${change} <user>`, PURPOSES[change])
      .requiredOption(...NOTE)
      .action(async (user, { note }) => {
        const path = route`/users/${user}/${change}`;
        const { suspended, trusted } = await client().call("POST", path, standingSchema, { note });
        say(
          `The account is ${suspended ? "suspended" : "active"}, and ${trusted ? "trusted" : "not trusted"}.`,
        );
      });
  }

  command("remove-listing <listing>", "take a listing off sale for good; its paid orders run on")
    .requiredOption(...NOTE)
    .option(...YES)
    .action(async (listing, { note, ...consent }) => {
      await confirm("This can't be undone. Do you want to remove the listing?", consent);
      await client().call("POST", route`/listings/${listing}/remove`, z.undefined(), { note });
      say("The listing is removed, and its seller has been told.");
    });
};
