const LIFE_SECONDS = 60;
const MAX_KEYS = 50_000;

/** Remembers a key for a minute or two, or for less when there are very many. */
export class Recent {
  private newer = new Set<string>();
  private older = new Set<string>();
  private seconds = 0;

  add = (key: string) => void this.newer.add(key);
  has = (key: string) => this.newer.has(key) || this.older.has(key);

  tick(seconds: number) {
    this.seconds += seconds;
    if (this.seconds < LIFE_SECONDS && this.newer.size < MAX_KEYS) return;
    [this.older, this.newer, this.seconds] = [this.newer, new Set(), 0];
  }
}
