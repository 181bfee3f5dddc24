interface Usage {
  /** Includes the time during which the system runs other processes instead. */
  eventLoopMs: number;
  /** Includes the other threads of the process. */
  cpuMs: number;
}

function readProcessUsage(): Usage {
  const { user, system } = process.cpuUsage();
  return { eventLoopMs: performance.eventLoopUtilization().active, cpuMs: (user + system) / 1000 };
}

/** Estimates the event loop time of requests: those that overlap get equal parts of it. */
export class EventLoopMeter {
  private measurementCount = 0;
  private lastUsage: Usage = { eventLoopMs: 0, cpuMs: 0 };
  /** The part of a measurement that has been running since the meter's creation. */
  private cumulativePartMs = 0;

  constructor(private readonly readUsage: () => Usage = readProcessUsage) {}

  /** The returned function ends the measurement, and returns its time in milliseconds. */
  startMeasurement(): () => number {
    const initialPartMs = this.updateMeasurementCount(1);
    return () => this.updateMeasurementCount(-1) - initialPartMs;
  }

  private updateMeasurementCount(increment: number): number {
    const { lastUsage } = this;
    const usage = this.readUsage();
    // Each is an upper bound of the event loop's own CPU time.
    const elapsedMs = Math.min(
      usage.eventLoopMs - lastUsage.eventLoopMs,
      usage.cpuMs - lastUsage.cpuMs,
    );
    this.cumulativePartMs += elapsedMs / Math.max(1, this.measurementCount);
    this.lastUsage = usage;
    this.measurementCount += increment;
    return this.cumulativePartMs;
  }
}
