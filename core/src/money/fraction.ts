import BigNumber from "bignumber.js";

/** An exact ratio. Shares and rates stay in this form so that a figure is rounded only once. */
export interface Fraction {
  readonly numerator: bigint;
  /** Always above zero. */
  readonly denominator: bigint;
}

export const ZERO: Fraction = { numerator: 0n, denominator: 1n };
export const ONE: Fraction = { numerator: 1n, denominator: 1n };

/** The decimal that a number prints as, so 9.975 is 9975/1000 and not its nearest binary value. */
export function fractionOf(value: number): Fraction {
  if (Number.isSafeInteger(value)) return { numerator: BigInt(value), denominator: 1n };
  const decimal = new BigNumber(String(value));
  const places = decimal.decimalPlaces() ?? 0;
  return { numerator: BigInt(decimal.shiftedBy(places).toFixed()), denominator: 10n ** BigInt(places) };
}

export function multiply(a: Fraction, b: Fraction): Fraction {
  return { numerator: a.numerator * b.numerator, denominator: a.denominator * b.denominator };
}

/** The divisor must be above zero. */
export function divide(a: Fraction, b: Fraction): Fraction {
  return { numerator: a.numerator * b.denominator, denominator: a.denominator * b.numerator };
}

export function add(a: Fraction, b: Fraction): Fraction {
  if (a.denominator === b.denominator) return { numerator: a.numerator + b.numerator, denominator: a.denominator };
  return {
    numerator: a.numerator * b.denominator + b.numerator * a.denominator,
    denominator: a.denominator * b.denominator,
  };
}

export function subtract(a: Fraction, b: Fraction): Fraction {
  return add(a, { numerator: -b.numerator, denominator: b.denominator });
}

export function ratio(part: number, whole: number): Fraction {
  return divide(fractionOf(part), fractionOf(whole));
}

export function isLess(a: Fraction, b: Fraction): boolean {
  return a.numerator * b.denominator < b.numerator * a.denominator;
}

/** Whole cents times a fraction, rounded once, half away from zero. */
export function scaleCents(cents: number, { numerator, denominator }: Fraction): number {
  if (numerator === denominator) return cents;
  const doubled = 2n * BigInt(cents) * numerator;
  return Number((doubled + (doubled < 0n ? -denominator : denominator)) / (2n * denominator));
}

/** For display only. */
export function percentOf(fraction: Fraction): number {
  return scaleCents(10_000, fraction) / 100;
}
