/** Whatever the product decides by time asks this. Timeouts and flood limits use real time. */
export abstract class Clock {
  abstract now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };
