import catalogue from './licenceCatalogue.json';

export type LicensedPackage = {
  name: string;
  licence: string;
  /** Absent when the package ships no licence file. It then has a `url`. */
  textIndex?: number;
  url?: string;
};

/** `npm run licences` generates the catalogue. Import this module only from the licence screens. */
export const LICENSED_PACKAGES: LicensedPackage[] = catalogue.packages;

export const listLicenceParagraphs = ({textIndex}: LicensedPackage): string[] =>
  textIndex === undefined ? [] : catalogue.texts[textIndex].split('\n');
