import {groupItems} from '@apobell/contract/groupItems';

export type PostalRow = {postcode: string; name: string; stateCode: string; regionCode: string};

/** The region code of an area in a state without regions. A spreadsheet saves `00` as `0`. */
const NO_REGION_PATTERN = /^00?$/;
const MIN_ORGANISATION_SHARE = 0.25;

/** Digits, symbols, acronyms other than Roman numerals, inner capitals, or a lower-case start. */
const TRADE_SPELLING_PATTERN = /[\d&+!@]|(?![IVX]+\b)\p{Lu}{2}|\p{Ll}\p{Lu}|^\p{Ll}/u;

const ORGANISATION_WORD_PATTERN = new RegExp(
  [
    String.raw`mbh|\be\. ?[vgk]\b|\b(ltd|inc|s\.a|b\.v)\b|gesellschaft|stiftung|anstalt|verband`,
    String.raw`verein(igung)?\b|gruppe\b|group|genossenschaft|büro|deutsche|deutschland|\bfür\b|\bdes\b`,
    String.raw`kasse\b|bank\b|versicher|versorgung|finan[zc]|inkasso|lotterie|versand|verlag`,
    String.raw`werke\b|betrieb|service|cent(er|re)|zentr(um|ale)|\bshop\b|\bpost\b|tion\b|discount|rundfunk|pharm`,
    String.raw`\p{L}{5}amt\b|(s|land|sozial)gericht|anwaltschaft|(s|ärzte|apotheker)kammer`,
    String.raw`verwaltung|regierung|ministeri|präsidium|behörde|agentur|magistrat|polizei`,
    String.raw`landtag|landrat|hauptstadt|^(stadt|kreis|landkreis) |kreis$|leitstelle|ordinariat|diözese`,
    String.raw`universit|hochschule|institut|bibliothek|klinik|krankenhaus`,
  ].join('|'),
  'iu',
);

/** Firms in the edition of 2026 whose names, such as `Miele`, could be those of villages. */
const KNOWN_ORGANISATION_POSTCODES = new Set(
  '33325 60286 61435 68132 76181 79088 86646 86915 90290 90291 90292 90293 96044'.split(' '),
);

const isOrganisationName = (name: string): boolean =>
  TRADE_SPELLING_PATTERN.test(name) || ORGANISATION_WORD_PATTERN.test(name);

/**
 * Returns the rows whose postcode belongs to a firm or an office. GeoNames has no flag for them. It
 * omits their region code in the states without regions; in the others, the names decide.
 */
export const findOrganisationRows = <Row extends PostalRow>(rows: Row[]): Set<Row> => {
  const statesWithCodes = new Set(rows.filter(row => row.regionCode).map(row => row.stateCode));
  const isOrganisation = ({postcode, name, stateCode, regionCode}: Row): boolean =>
    KNOWN_ORGANISATION_POSTCODES.has(postcode) ||
    (!regionCode && statesWithCodes.has(stateCode)) ||
    (!NO_REGION_PATTERN.test(regionCode) && isOrganisationName(name));
  // A postcode is assigned either to an area or to organisations, whose names may look like any.
  // Only a row that has an area's region code is certain to name a town.
  return new Set(
    [...groupItems(rows, row => row.postcode).values()]
      .filter(group => group.filter(isOrganisation).length >= group.length * MIN_ORGANISATION_SHARE)
      .flat()
      .filter(row => !NO_REGION_PATTERN.test(row.regionCode)),
  );
};
