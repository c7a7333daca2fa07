import { Refusal } from "@repasse/domain";
import type { FastifyInstance } from "fastify";
import { Intake } from "./intake";
import { Recent } from "./recent";
import { createTurnstile } from "./turnstile";

const TICK = 100;
const SLOW_READ = 150;
/** Turning away a fan who is halfway wastes what they have cost, so up to this they only wait. */
const VERY_SLOW_READ = 1500;
/** Fewer reads than this in a tick are no crowd, however slow they were. */
const CROWD = 20;
const CHANGE_PER_SECOND = 1;
const RETRY_AFTER_SECONDS = 3;

/** The pressure from which each kind of request starts to be refused; one more, and all of it is. */
const REFUSED_FROM = { arriving: 1, browsing: 2, signedIn: 3, never: Infinity };
const MAX_PRESSURE = 4;
/** The app makes its `starting` reads beside Home's, and again later in a visit. */
export type Standing = keyof typeof REFUSED_FROM | "starting";

/** Rises while most reads are slow, and falls otherwise. A burst of under a second refuses nobody. */
export class Pressure {
  private level = 0;
  private reads = 0;
  private slowReads = 0;
  private verySlowReads = 0;

  noteRead(milliseconds: number) {
    this.reads++;
    if (milliseconds > SLOW_READ) this.slowReads++;
    if (milliseconds > VERY_SLOW_READ) this.verySlowReads++;
  }

  tick(seconds: number) {
    const areMost = (count: number) => this.reads >= CROWD && count * 2 > this.reads;
    const ifSlow = areMost(this.slowReads) ? REFUSED_FROM.browsing : 0;
    const goal = areMost(this.verySlowReads) ? MAX_PRESSURE : ifSlow;
    // Capped, so that one long pause of the process counts as no more than a burst.
    const step = CHANGE_PER_SECOND * Math.min(seconds, 0.3);
    this.level = Math.min(this.level + step, Math.max(goal, this.level - step));
    this.reads = this.slowReads = this.verySlowReads = 0;
  }

  shareRefused = (standing: keyof typeof REFUSED_FROM) =>
    Math.min(1, Math.max(0, this.level - REFUSED_FROM[standing]));
}

/** Decides who gets in. */
export class Door {
  readonly pressure = new Pressure();
  private readonly intake = new Intake();
  private readonly served = new Recent();

  tick(seconds: number) {
    this.pressure.tick(seconds);
    this.intake.tick(seconds, this.pressure.shareRefused("arriving") > 0);
    this.served.tick(seconds);
  }

  letIn(standing: Standing, address: string) {
    const isLetIn = this.allows(standing, address);
    if (isLetIn) this.served.add(address);
    return isLetIn;
  }

  private allows(standing: Standing, address: string): boolean {
    const isSpared = (kind: keyof typeof REFUSED_FROM) =>
      Math.random() >= this.pressure.shareRefused(kind);
    if (standing === "arriving") return isSpared(standing) && this.intake.admit();
    if (standing !== "starting") return isSpared(standing);
    if (this.served.has(address)) return isSpared("signedIn");
    // Otherwise the wallets of those who are turned away would crowd out those who were let in.
    return isSpared("arriving") && !this.intake.isFull();
  }
}

/** Past what the process can serve, serves payers first, and refuses first those who have just come. */
export function shedLoad(app: FastifyInstance, standingOf: (route: string) => Standing) {
  const door = new Door();
  let lastTick = performance.now();
  const timer = setInterval(() => {
    const now = performance.now();
    door.tick((now - lastTick) / 1000);
    lastTick = now;
  }, TICK).unref();
  app.addHook("onClose", async () => clearInterval(timer));

  const refusal = new Refusal("unavailable", { retryAfterSeconds: RETRY_AFTER_SECONDS });
  const turnstile = createTurnstile();
  app.addHook("onRequest", ({ method, routeOptions, socket, ip }, _, done) => {
    const standing = standingOf(`${method} ${routeOptions.url}`);
    turnstile.notice(socket);
    if (!door.letIn(standing, ip)) done(refusal);
    else if (standing === "never") done();
    else turnstile.enter(done);
  });
  app.addHook("onResponse", ({ method }, { statusCode, elapsedTime }, done) => {
    if (method === "GET" && statusCode === 200) door.pressure.noteRead(elapsedTime);
    done();
  });
}
