import type {GlucoseUnit} from '../glucoseUnit';

export type ImportUnit = {
  name: string;
  pattern: RegExp;
  /** Applies where a file names no unit: a value in any other would be outside the range. */
  isDefault?: boolean;
  /** The unit in which the diary validates the value. */
  glucoseUnit?: GlucoseUnit;
  convertValue?: (value: number) => number;
};

/** How other apps' exports name a diary's numbers and their units. */
export type ImportFormat<Name extends PropertyKey = string> = {
  headers: Record<Name, string[]>;
  units: ImportUnit[];
};

/** Spells each of the `|`-separated `names` alone and with each of `units`. */
export const listSpellings = (names: string, units: string[] = []): string[] =>
  names
    .split('|')
    .flatMap(name => [name, ...units.flatMap(unit => [`${name} ${unit}`, `${name} in ${unit}`])]);
