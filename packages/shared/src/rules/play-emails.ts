const FORMULA_START = /^[=+\-@]/;

/**
 * Each address once. One that a spreadsheet would run as a formula is held back, because escaping
 * it would make it a different address to the Play Console.
 */
export const sortPlayEmails = (addresses: readonly string[]) => {
  const distinct = [...new Map(addresses.map((one) => [one.toLowerCase(), one])).values()];
  return {
    usable: distinct.filter((address) => !FORMULA_START.test(address)),
    heldBack: distinct.filter((address) => FORMULA_START.test(address)),
  };
};

/** As the Play Console takes a pasted list. */
export const playEmailList = (addresses: readonly string[]): string =>
  sortPlayEmails(addresses).usable.join(', ');

/** As it takes a file: an address a line, with no heading and no byte-order mark. */
export const playEmailCsv = (addresses: readonly string[]): string =>
  sortPlayEmails(addresses)
    .usable.map((address) => `${address}\n`)
    .join('');
