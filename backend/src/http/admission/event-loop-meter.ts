function readEventLoopActiveMs(): number {
  return performance.eventLoopUtilization().active;
}

/** Estimates the event loop time of requests: those that overlap get equal parts of it. */
export class EventLoopMeter {
  private measurementCount = 0;
  private lastActiveMs = 0;
  /** The part of a measurement that has been running since the meter's creation. */
  private cumulativePartMs = 0;

  constructor(private readonly readActiveMs: () => number = readEventLoopActiveMs) {}

  /** The returned function ends the measurement, and returns its time in milliseconds. */
  startMeasurement(): () => number {
    const initialPartMs = this.updateMeasurementCount(1);
    return () => this.updateMeasurementCount(-1) - initialPartMs;
  }

  private updateMeasurementCount(increment: number): number {
    const activeMs = this.readActiveMs();
    this.cumulativePartMs += (activeMs - this.lastActiveMs) / Math.max(1, this.measurementCount);
    this.lastActiveMs = activeMs;
    this.measurementCount += increment;
    return this.cumulativePartMs;
  }
}
