/** Rounds half away from zero, as on paper, and never gives −0. */
export function roundTo(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  const scaled = Math.abs(value) * scale;
  // 1.005 is held as 1.00499…; the nudge is above such noise and below any digit that matters.
  const nudge = Math.min(1e-6 + scaled * 1e-15, 0.01);
  const rounded = Math.floor(scaled + 0.5 + nudge) / scale;
  return value < 0 && rounded !== 0 ? -rounded : rounded;
}

export const roundMoney = (amount: number) => roundTo(amount, 2);

/** The difference of two amounts as they are shown, so that all three add up on paper. */
export const shownDifference = (a: number, b: number) => roundMoney(roundMoney(a) - roundMoney(b));

/** Drops the noise of a product or quotient: 1.005 × 1000 is 1005, not 1004.9999999999999. */
export const tidy = (value: number) => Number(value.toPrecision(14));

/** The number of whole steps that covers a value. */
export const stepsToCover = (value: number, step: number) => Math.ceil(tidy(value / step));

export const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

/** Whether the parts, as shown, add up to something other than the total, as shown. */
export const roundingShows = (parts: number[]) =>
  roundMoney(sum(parts.map(roundMoney))) !== roundMoney(sum(parts));
