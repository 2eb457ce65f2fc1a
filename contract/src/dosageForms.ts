export const FORM_CATEGORIES = [
  'tablet',
  'capsule',
  'liquid',
  'drops',
  'powder',
  'injection',
  'inhaler',
  'nasal',
  'eye',
  'ear',
  'topical',
  'patch',
  'rectal',
  'vaginal',
  'mouth',
  'tea',
  'other',
] as const;

export const PRODUCT_DOSE_UNITS = [
  'tablet',
  'capsule',
  'drop',
  'ml',
  'g',
  'iu',
  'unit',
  'puff',
  'spray',
  'sachet',
  'patch',
  'suppository',
  'injection',
] as const;

export type FormCategory = (typeof FORM_CATEGORIES)[number];
type ProductDoseUnit = (typeof PRODUCT_DOSE_UNITS)[number];
export type DosageForm = {formCategory: FormCategory; doseUnit: ProductDoseUnit};

/** The first match applies, so routes come before shapes: a vaginal tablet is not swallowed. */
const FORM_RULES: [RegExp, FormCategory, ProductDoseUnit][] = [
  [
    /plantat|intra(uterin|vesikal|periton)|dialyse|filtration|konservierung|^gas\b|^larven/i,
    'other',
    'unit',
  ],
  [/inje[kc]t|spritze|fertigspr|fertigpen|\b(inj|ilo|pen)\b/i, 'injection', 'injection'],
  [
    /mikrokapsel|kristallsusp|trockensub|(pulver|lyophilisat) und lösungsmittel( und.*)?$/i,
    'injection',
    'injection',
  ],
  [/infusion|parenteral|\binf\b|durchstf/i, 'injection', 'unit'],
  [/kaps.*inhal|\binh\w* ?kaps/i, 'inhaler', 'capsule'],
  [/vernebler/i, 'inhaler', 'ml'],
  [/dampfs zur inhalation/i, 'inhaler', 'unit'],
  [/inhal|dosieraeros|\baerosol|^dosierspray|\binh\b|\bh[uü]be?\b/i, 'inhaler', 'puff'],
  [/augen.*tropf|gtt opht/i, 'eye', 'drop'],
  [/\baugen/i, 'eye', 'unit'],
  [/ohrentropf|gtt aur/i, 'ear', 'drop'],
  [/\bohren/i, 'ear', 'unit'],
  [/nasenspr/i, 'nasal', 'spray'],
  [/nasentropf|gtt nas/i, 'nasal', 'drop'],
  [/\bnasen/i, 'nasal', 'unit'],
  [/\bvag(inal| )tabl/i, 'vaginal', 'tablet'],
  [/vaginalzäpf|ovula\b/i, 'vaginal', 'suppository'],
  [/kapsel zur vaginal/i, 'vaginal', 'capsule'],
  [/vaginal|\bvag\b/i, 'vaginal', 'unit'],
  [/zäpfchen|\bsupp(\b|os)/i, 'rectal', 'suppository'],
  [/^(?!.*einnehmen).*(rektal|klysm)/i, 'rectal', 'unit'],
  [/pflaster|matrixpfl/i, 'patch', 'patch'],
  [/lutsch|pastill/i, 'mouth', 'tablet'],
  [/spray.*mundhöhle|mundspray/i, 'mouth', 'spray'],
  [
    /\b(mund(?!ipharma)|zahn|dent(al|\.))|gurgel|odontal|kaugummi|(schmelz|sublingual)film/i,
    'mouth',
    'unit',
  ],
  [/spray.*haut|transdermales spray|salbenspray/i, 'topical', 'spray'],
  [/gel zu.*(einnehmen|intestinal)|paste zum einnehmen/i, 'other', 'unit'],
  [/creme|salbe|(?<!vo|k[eüu]|na)gel\b|paste\b/i, 'topical', 'g'],
  [
    /haut\b|äußerlich|\bauftropfen|nagellack|shampoo|badezusatz|einreibung|puder/i,
    'topical',
    'unit',
  ],
  [/tabl|tabs?\b|dragee|\bdrag\b|lyophilisat zu.*(einnehmen|sublingual)/i, 'tablet', 'tablet'],
  [/kaps|\bcaps\b/i, 'capsule', 'capsule'],
  [/tee\b|teeaufguss/i, 'tea', 'unit'],
  [/tropf|verdünnung(en)?$|^mischung$|urtinktur/i, 'drops', 'drop'],
  [/beutel|granulat|pulver.*einnehmen|brausepulver/i, 'powder', 'sachet'],
  [/pulver/i, 'powder', 'unit'],
  [/lösung|\blös\b|saft|sirup|\bsusp|emulsion|tinktur|flüssigkeit/i, 'liquid', 'ml'],
  [/spray/i, 'other', 'spray'],
];

/** Classifies a German dosage form, or a trade name that contains one. */
export const classifyDosageForm = (text: string): DosageForm => {
  const [, formCategory = 'other', doseUnit = 'unit'] =
    FORM_RULES.find(([pattern]) => pattern.test(text)) ?? [];
  return {formCategory, doseUnit};
};
