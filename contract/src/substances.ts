import {foldText} from './textFolding';

const MULTIPLIER = '(?:hemi|mono|sesqui|di|tri|tetra|penta|hexa|hepta|deca)?';
const HYDRATE = new RegExp(
  `[- ]${MULTIPLIER}hydrat$| \\(wasserfrei\\)|^wasser(haltig|frei)es `,
  'i',
);
const ANIONS =
  'hydrochlorid|hydrobromid|chlorid|bromid|sulfat|phosphat|citrat|tartrat|succinat|fumarat|maleat|' +
  'malat|mesilat|besilat|tosilat|oxalat|lactat|benzoat|embonat|xinafoat|hyclat|carbonat';
const CATIONS =
  'natrium|kalium|calcium|magnesium|zink|trometamol|meglumin|erbumin|arginin|lysin|olamin';
const SALT = new RegExp(
  `(${MULTIPLIER}(hydrogen)?(${ANIONS})|(bis)?\\[.*(${ANIONS})\\]|-(DL-)?${MULTIPLIER}(${CATIONS})(-?salz)?)+$`,
  'i',
);
const ESTER = new RegExp(
  `(-[\\d,]+-)?${MULTIPLIER}(acetat|(hex)?acetonid|valerat|propionat|furoat|butanoat|butyrat|aceponat|` +
    'pivalat|enantat|(un)?decanoat|palmitat)$',
);
/** The only ester in which each of these is sold. Packs leave it out of the name. */
const PRODRUG_ESTER = /(cilexetil|medoxomil|etexilat|proxetil|axetil)$/;
const MINERAL_SALT =
  /^(Calcium|Magnesium|Eisen|Zink|Lithium)(?!.*(fol|dobes|panto)).*(at\)?|id|-Ion)$/;
/** In these names, the part that looks like a salt is the substance. */
const INSEPARABLE_NAME =
  /^((di|mono)?(natrium|kalium)|calcium|magnesium|aluminium|ammonium|barium|kupfer|dimethyl|benzylbenzoat)|hydroxybenzoat|(poly|etil)sulfat|polysuccinat|phenylbutyrat| /i;
/** Their salts differ in dose, so equal numbers on two packs prove nothing. */
const SALT_DEPENDENT_SUBSTANCES = ['Betahistin', 'Metoprolol', 'Perindopril', 'Tafamidis'];
const MIN_BASE_LENGTH = 5;

const BASES_BY_NAME = new Map([
  ['ASS', 'Acetylsalicylsäure'],
  ['L-Thyroxin', 'Levothyroxin'],
  ['Mononatriumrisedronat', 'Risedronsäure'],
  ['Natriumalendronat', 'Alendronsäure'],
  ['Natriumcromoglicat', 'Cromoglicinsäure'],
  ['Natriumfusidat', 'Fusidinsäure'],
  ['Natriumvalproat', 'Valproinsäure'],
  ['Novaminsulfon', 'Metamizol'],
]);

const removeSuffix = (name: string, suffix: RegExp): string => {
  const base = name.replace(suffix, '').replace(/-[\d,]*-?$/, '');
  return INSEPARABLE_NAME.test(name) || !suffix.test(name) || base.length < MIN_BASE_LENGTH
    ? name
    : base;
};

/**
 * Returns the name without the parts that do not change the medicine: `Metforminhydrochlorid` is
 * `Metformin`, but `Betamethasonvalerat` and `Metoprololsuccinat` stay as they are.
 */
export const getLabelSubstance = (name: string): string => {
  const anhydrousName = name
    .trim()
    .replace(/ \([\d:]+\)$/, '')
    .replace(HYDRATE, '');
  const base = removeSuffix(removeSuffix(anhydrousName, SALT), PRODRUG_ESTER);
  return MINERAL_SALT.test(anhydrousName) || SALT_DEPENDENT_SUBSTANCES.includes(base)
    ? anhydrousName
    : base;
};

/** Returns the name without any salt, ester or hydrate: `Metoprolol` for `Metoprololsuccinat`. */
export const getBaseSubstance = (name: string): string => {
  const labelSubstance = getLabelSubstance(name);
  return (
    BASES_BY_NAME.get(labelSubstance) ??
    MINERAL_SALT.exec(labelSubstance)?.[1] ??
    removeSuffix(removeSuffix(labelSubstance, SALT), ESTER)
  );
};

/** Equal for two names of one base substance, in any letter case. */
export const getSubstanceKey = (name: string): string => foldText(getBaseSubstance(name));
