/** "1 day" or "3 days", for a noun whose plural adds an s. */
export const countOf = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;
