/** The server's only source of time. The demo swaps in one that can be moved forward. */
export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** A clock that is checked against the database's, which every process shares. */
export interface WatchedClock extends Clock {
  isRight(): boolean;
  stop(): void;
}
