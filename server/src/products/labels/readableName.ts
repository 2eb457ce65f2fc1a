import {normaliseUnits} from './strengths';

const splitWords = (text: string): string[] => text.trim().split(/\s+/);

/** Words that are not written with one capital. A word without a vowel stays in capitals anyway. */
const IRREGULAR_WORDS = splitWords(`
  AAA AbZ ACC ACE ADGC AL ARX ASS AWD BASF CEA EDO ED HEC ISDN ISMN IV LA LCE MUPS TAD UCB UD ZOK
  acis akut axcount axicur axunio beta biomo comp dura extra forte für gegen im in injekt junior
  long medac mit mite mono novo ohne plus protect sanol sine und uno zum zur`);

/** The register cuts names at 26 characters, so any start of these words can occur. */
const TRUNCATED_WORDS = splitWords(`
  retard Tabletten Filmtabletten Retardtabletten Retardkapseln Kautabletten Brausetabletten
  Schmelztabletten Kapseln Hartkapseln Weichkapseln Augentropfen Fertigspritze Zäpfchen
  Pharma ratiopharm neuraxpharm Aurobindo Glenmark Heumann Hormosan Zentiva`);
const MIN_TRUNCATED_LENGTH = 4;
/** Starts of the words above that can also be complete, or the start of another word. */
const AMBIGUOUS_START = /^(AUGEN?|FERT(IG?)?|BRAUSE|SCHME?)$/;

const SPELLINGS = new Map([
  ...TRUNCATED_WORDS.flatMap(word =>
    [...word].map((_letter, index) => [word.slice(0, index + 1).toUpperCase(), word] as const),
  )
    .filter(([start]) => start.length >= MIN_TRUNCATED_LENGTH && !AMBIGUOUS_START.test(start))
    .reverse(),
  ...IRREGULAR_WORDS.map(word => [word.toUpperCase(), word] as const),
  ...Object.entries({
    ATR: 'Augentropfen',
    BTA: 'Brausetabletten',
    FER: 'Fertigspritze',
    FTA: 'Filmtabletten',
    HCL: 'HCl',
    HKP: 'Hartkapseln',
    ILO: 'Injektionslösung',
    KDR: 'Kinder',
    KTA: 'Kautabletten',
    LSG: 'Lösung',
    REK: 'Retardkapseln',
    RET: 'retard',
    SMT: 'Schmelztabletten',
    SUP: 'Zäpfchen',
    TAB: 'Tabletten',
    WKA: 'Weichkapseln',
  }),
]);

/** Only these stems get their umlaut back: `AERIUS` and `BLUEFISH` never had one. */
const UMLAUT_STEM =
  /SAEU|LOES|ZAEPF|HUEB|\bFUER\b|FUEL|KAELT|FLUESS|SPRUE|STOESS|TAEGL|WOECH|UEBE|BLAEH|MIGRAEN|TRAENK|OEL\b/g;
const UMLAUTS: Record<string, string> = {AE: 'Ä', OE: 'Ö', UE: 'Ü'};

const capitaliseWord = (word: string): string => word[0] + word.slice(1).toLowerCase();

const formatWord = (word: string, index: number): string => {
  const spelling = SPELLINGS.get(word);
  if (spelling && (index > 0 || spelling === word)) {
    return spelling;
  }
  return /[AEIOUYÄÖÜ]/.test(word) ? capitaliseWord(word) : word;
};

const separateNumbers = (name: string): string =>
  name
    .replace(/(\p{L}{2}\.?)(?=\d)/gu, '$1 ')
    .replace(/(?<=\d)([MU]G|ML)(?=\p{L}{2})/gu, '$1 ')
    .replace(/(?<=\d)X(?=\d|WÖCH)/g, ' x ')
    .replace(/(?<=\p{L})HCL\b/gu, ' HCL')
    .replace(/(?<=\d)(?=\p{L})/gu, ' ');

/** A point before a group such as `000` separates thousands, unless the number starts with 0. */
const replaceDecimalPoints = (name: string): string =>
  name.replace(/(?<=\d)\.(?=\d)(?!\d\d0(?!\d))|(?<=\b0)\.(?=\d)/g, ',');

/**
 * Turns `RAMIPRIL ABZ 5MG` into `Ramipril AbZ 5 mg`. In a name with lower-case letters, the
 * publisher chose the spelling, so only leading words in capitals change.
 */
export const formatReadableName = (name: string): string => {
  if (/\p{Ll}/u.test(name)) {
    return name.replace(/^[\p{Lu} -]+(?!\p{L})/u, start =>
      start.replace(/\p{Lu}{4,}/gu, formatWord),
    );
  }
  const spelledName = name.replace(UMLAUT_STEM, stem =>
    stem.replace(/[AOU]E/, letters => UMLAUTS[letters]),
  );
  return normaliseUnits(replaceDecimalPoints(separateNumbers(spelledName))).replace(
    /\p{Lu}{2,}/gu,
    formatWord,
  );
};
