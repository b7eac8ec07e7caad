/** Whatever the product decides by time asks this. Timeouts and flood limits use real time. */
export abstract class Clock {
  abstract now(): Date;
}

export class SystemClock extends Clock {
  now(): Date {
    return new Date();
  }
}
