import type { Clock } from '@vadrouille/backend/infrastructure/clock';

/** Follows the system clock until `setNow` fixes the time. */
export class FakeClock implements Clock {
  private fixedTime: Date | null = null;

  getNow(): Date {
    return this.fixedTime ?? new Date();
  }

  /** Null returns to the system clock. */
  setNow(time: Date | string | null): void {
    this.fixedTime = time === null ? null : new Date(time);
  }
}
