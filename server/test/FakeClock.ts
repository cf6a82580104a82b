import type { Clock } from "../src/context.ts";

export class FakeClock implements Clock {
  /** Wednesday, 12:00 in São Paulo. */
  private currentTime = new Date("2026-10-28T15:00:00Z");

  getCurrentTime() {
    return this.currentTime;
  }

  setTime(isoInstant: string) {
    this.currentTime = new Date(isoInstant);
  }

  advanceTime(durationMs: number) {
    this.currentTime = new Date(this.currentTime.getTime() + durationMs);
  }
}
