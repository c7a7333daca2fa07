/** Newcomers are averaged over about as long as a visit takes. */
const MEMORY_SECONDS = 8;
const CUT = 0.85;
const LEAST_PER_SECOND = 20;
/** The limit's growth a second, which itself grows by this much each second. */
const GROWTH = 0.005;
/** With nobody refused for this long, the surge is over. */
const QUIET_SECONDS = 5;

/**
 * Keeps newcomers to a steady rate during a surge. Their load comes seconds after they do, so
 * refusing by the present load alone swings between letting in all of them and none.
 */
export class Intake {
  private limit = Infinity;
  private room = Infinity;
  private usualPerSecond = 0;
  private wasOverloaded = false;
  private calmSeconds = 0;
  private sinceRefusal = 0;

  isFull = () => this.room < 1;

  admit() {
    if (this.isFull()) {
      this.sinceRefusal = 0;
      return false;
    }
    this.room--;
    this.usualPerSecond += 1 / MEMORY_SECONDS;
    return true;
  }

  tick(seconds: number, isOverloaded: boolean) {
    if (isOverloaded && !this.wasOverloaded) {
      // Once there is a limit, the average is too low: it counts the seconds when nobody got in.
      const tooMany = this.limit === Infinity ? this.usualPerSecond : this.limit;
      this.limit = Math.max(LEAST_PER_SECOND, CUT * tooMany);
    }
    this.wasOverloaded = isOverloaded;
    this.usualPerSecond *= Math.exp(-seconds / MEMORY_SECONDS);
    this.calmSeconds = isOverloaded ? 0 : this.calmSeconds + seconds;
    this.sinceRefusal = isOverloaded ? 0 : this.sinceRefusal + seconds;
    this.limit *= 1 + GROWTH * this.calmSeconds * seconds;
    if (this.sinceRefusal > QUIET_SECONDS) this.limit = Infinity;
    this.room = Math.min(this.room + this.limit * seconds, this.limit / 2);
  }
}
