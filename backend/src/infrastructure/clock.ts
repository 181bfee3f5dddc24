export interface Clock {
  getNow(): Date;
}

export const systemClock: Clock = { getNow: (): Date => new Date() };
