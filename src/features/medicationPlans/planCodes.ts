/** The KBV's key table for section headings. */
export const SECTION_TITLES = new Map([
  ['411', 'Bedarfsmedikation'],
  ['412', 'Dauermedikation'],
  ['413', 'Intramuskuläre Anwendung'],
  ['414', 'Besondere Anwendung'],
  ['415', 'Intravenöse Anwendung'],
  ['416', 'Anwendung unter die Haut'],
  ['417', 'Fertigspritze'],
  ['418', 'Selbstmedikation'],
  ['419', 'Allergiehinweise'],
  ['421', 'Wichtige Hinweise'],
  ['422', 'Wichtige Angaben'],
  ['423', 'zu besonderen Zeiten anzuwendende Medikamente'],
  ['424', 'zeitlich befristet anzuwendende Medikamente'],
  ['425', 'Wöchentliche Anwendung'],
]);

/** The KBV's key table for dose units. */
export const UNIT_NAMES = new Map([
  ['#', 'Messlöffel'],
  ['0', 'Messbecher'],
  ['1', 'Stück'],
  ['2', 'Pkg.'],
  ['3', 'Flasche'],
  ['4', 'Beutel'],
  ['5', 'Hub'],
  ['6', 'Tropfen'],
  ['7', 'Teelöffel'],
  ['8', 'Esslöffel'],
  ['9', 'E'],
  ['a', 'Tasse'],
  ['b', 'Applikatorfüllung'],
  ['c', 'Augenbadewanne'],
  ['d', 'Dosierbriefchen'],
  ['e', 'Dosierpipette'],
  ['f', 'Dosierspritze'],
  ['g', 'Einzeldosis'],
  ['h', 'Glas'],
  ['i', 'Likörglas'],
  ['j', 'Messkappe'],
  ['k', 'Messschale'],
  ['l', 'Mio E'],
  ['m', 'Mio IE'],
  ['n', 'Pipettenteilstrich'],
  ['o', 'Sprühstoß'],
  ['p', 'IE'],
  ['q', 'cm'],
  ['r', 'l'],
  ['s', 'ml'],
  ['t', 'g'],
  ['u', 'kg'],
  ['v', 'mg'],
]);

/** The common codes and abbreviations of the KBV's key table for dosage forms. */
const FORM_CODES_BY_NAME = {
  Augentropfen: ['ATR', 'AuTropf'],
  Creme: ['CRE'],
  Dosieraerosol: ['DOS'],
  Fertigspritze: ['FER', 'IFE', 'SRI'],
  Kapsel: ['HKM', 'HKP', 'HVW', 'KAP', 'KMP', 'KMR', 'REK', 'WKA'],
  'Kapsel zur Inhalation': ['HPI', 'IKA'],
  Pflaster: ['PFL', 'PFT', 'Pflast'],
  Salbe: ['FET', 'SAL'],
  Tablette: ['BTA', 'FMR', 'FTA', 'KTA', 'RET', 'SMT', 'SUT', 'TAB', 'TMR', 'UTA'],
  Tropfen: ['TEI', 'TRO'],
  Zäpfchen: ['ESU', 'KSU', 'SUP'],
};

export const FORM_NAMES = new Map(
  Object.entries(FORM_CODES_BY_NAME).flatMap(([name, codes]) => codes.map(code => [code, name])),
);
