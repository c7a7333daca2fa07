import { cluesIn, orderRowSchema } from "@repasse/domain/operator";
import { CommandError, route, type Client } from "./client";

/** Completes an id as the back office shows it. Any other text is left for the server to judge. */
export async function wholeOrderId(client: Client, typed: string) {
  const [shortId] = cluesIn(typed).shortIds;
  if (shortId !== typed.trim().toLowerCase()) return typed;
  const ids = (await client.list(route`/orders?q=${shortId}`, orderRowSchema)).map(({ id }) => id);
  if (ids.length > 1) {
    throw new CommandError(`Several orders end in ${shortId}. Give the whole id:`, ...ids);
  }
  return ids[0] ?? typed;
}
