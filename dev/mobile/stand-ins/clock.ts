import type { Clock } from '@/lib/services/clock';

/** Runs at normal speed from the time that was set last. */
export class ClockStandIn implements Clock {
  private offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  /** `time` without a zone, such as `2026-04-10T12:00`, is local time. */
  setTime(time: Date | string): void {
    this.offsetMs = new Date(time).getTime() - Date.now();
  }

  advance(durationMs: number): void {
    this.offsetMs += durationMs;
  }
}
