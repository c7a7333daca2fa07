const REQUESTS_PER_TURN = 24;
const MAX_TURNS_FOR_CONNECTIONS = 32;

/**
 * Node accepts one connection in each turn of its event loop. So if a crowd made the turns long,
 * newcomers would wait unseen for seconds, even for a refusal. This starts only a few requests in
 * a turn, and lets those on new connections join the queue before it starts more.
 */
export function createTurnstile() {
  const waiting: (() => void)[] = [];
  const knownConnections = new WeakSet<object>();
  let room = REQUESTS_PER_TURN;
  let sawNewConnection = false;
  let turnsForConnections = 0;

  function endTurn() {
    const moreMayCome = sawNewConnection && ++turnsForConnections < MAX_TURNS_FOR_CONNECTIONS;
    sawNewConnection = false;
    if (moreMayCome) return void setImmediate(endTurn);

    turnsForConnections = 0;
    const admitted = waiting.splice(0, REQUESTS_PER_TURN);
    room = REQUESTS_PER_TURN - admitted.length;
    if (admitted.length > 0) setImmediate(endTurn);
    for (const start of admitted) start();
  }

  return {
    /** For every request, whether or not it goes through `enter`. */
    notice(connection: object) {
      sawNewConnection ||= !knownConnections.has(connection);
      knownConnections.add(connection);
    },
    enter(start: () => void) {
      if (room === 0) return void waiting.push(start);
      if (room-- === REQUESTS_PER_TURN) setImmediate(endTurn);
      start();
    },
  };
}
