import { setTimeout } from "node:timers/promises";
import { isDeepStrictEqual } from "node:util";
import { expect } from "vitest";
import { rounds } from "./rounds";

const FIRST_STEP = 8;
/** Doubling this often gives one side a head start of several seconds. */
const MOST_ROUNDS_FOR_BOTH = 10;

type Race = (first, second) => Promise<unknown[]>;

/**
 * Plays a race until each side has won. The loser gets a longer head start in the next round, so
 * the rounds close in on the moment at which the two calls really meet. `play` returns what
 * happened, which must be one of `outcomes`: first what the first call's win looks like.
 */
export async function contest(
  outcomes: [unknown, unknown],
  play: (race: Race) => Promise<unknown>,
) {
  const least = rounds(5, 130);
  const winners: number[] = [];
  let [lead, step] = [0, FIRST_STEP];
  const race: Race = (first, second) =>
    Promise.all([
      setTimeout(Math.max(0, -lead)).then(first),
      setTimeout(Math.max(0, lead)).then(second),
    ]);

  const bothWon = () => new Set(winners).size === 2;
  while (winners.length < least || (!bothWon() && winners.length < MOST_ROUNDS_FOR_BOTH)) {
    const result = await play(race);
    expect(outcomes).toContainEqual(result);
    const winner = outcomes.findIndex((outcome) => isDeepStrictEqual(outcome, result));
    const isSameWinner = winner === winners.at(-1);
    winners.push(winner);
    step = isSameWinner ? step * (bothWon() ? 1.25 : 2) : Math.max(1, step / 2);
    lead += winner === 0 ? -step : step;
  }
  expect(bothWon(), `each side must win once: ${winners.join(" ")}`).toBe(true);
}
