import type {FormCategory} from '@apobell/contract/dosageForms';
import type {ProductSummary} from '@apobell/contract/products';

const createTermSet = (text: string): Set<string> => new Set(text.split(/\s+/));

/** Terms that say nothing about a product. A query loses them without a notice. */
export const STOP_TERMS = createTermSet(`fuer fur gegen bei mit und oder von vom zu zum zur im in
  an am auf der die das den dem ein eine einer einen etwas was hilft mein meine mittel medikament
  medikamente arznei arzneimittel medizin praeparat praeparate wirkstoff beschwerden probleme behandlung
  typ type for against with and or of
  the to my that medicine medicines medication remedy relief substance`);

/** Terms that narrow a search but name no medicine. They are never corrected or searched alone. */
export const QUALIFIER_TERMS = createTermSet(`kind kinder kindern kleinkind kleinkinder baby babys
  saeugling saeuglinge erwachsene frauen maenner schwangere schwangerschaft stillzeit rezept
  rezeptfrei stark child children kids adults`);

/** The search cannot exclude a word, and must not find what the user wants to avoid. */
export const NEGATION_TERMS = createTermSet('ohne kein keine nicht without');

/** Words for a dosage form that its official name may lack. */
export const FORM_WORDS: Record<FormCategory, string> = {
  tablet: 'tablette pillen tablet tablets pills',
  capsule: 'kapsel capsule capsules',
  liquid: 'saft sirup flüssig syrup liquid',
  drops: 'tropfen drops',
  powder: 'pulver granulat beutel powder granules sachets',
  injection: 'spritze injektion pen injection',
  inhaler: 'spray inhalator inhalieren inhaler',
  nasal: 'nase nose nasal',
  eye: 'auge eye eyes drops',
  ear: 'ohr ohren ear ears drops',
  topical: 'salbe creme gel haut einreiben cream ointment skin',
  patch: 'pflaster patch patches',
  rectal: 'zäpfchen suppository suppositories',
  vaginal: 'vaginal scheide',
  mouth: 'mund lutschen mouth lozenges',
  tea: 'tee tea',
  other: '',
};

type CompositionWords = {
  words: string;
  substances: RegExp;
  forms: FormCategory[];
  amounts?: string[];
};

/** Words that fit a substance in some products only: most levonorgestrel is no `Pille danach`. */
const COMPOSITION_WORDS: CompositionWords[] = [
  {words: 'pille antibabypille pill', substances: /Ethinylestradiol|Estetrol/, forms: ['tablet']},
  {
    words: 'pille minipille antibabypille pill',
    substances: /^(Desogestrel|Drospirenon)$/,
    forms: ['tablet'],
  },
  {
    words: 'pille danach notfallverhütung morning after pill emergency contraception',
    substances: /^Levonorgestrel$/,
    forms: ['tablet'],
    amounts: ['1.5', '1500'],
  },
  {
    words: 'pille danach notfallverhütung morning after pill emergency contraception',
    substances: /^Ulipristal$/,
    forms: ['tablet'],
    amounts: ['30'],
  },
  {words: 'spirale hormonspirale', substances: /^Levonorgestrel$/, forms: ['other']},
  {
    words: 'bindehautentzündung gerstenkorn conjunctivitis',
    substances: /^(\w*floxacin|\w+m[iy]cin)$/i,
    forms: ['eye'],
  },
  {words: 'bluterguss blaue flecken prellung bruises', substances: /^Heparin$/, forms: ['topical']},
  {words: 'sonnenbrand sunburn', substances: /^(Dimetinden|Hydrocortison)$/, forms: ['topical']},
  {
    words: 'dreimonatsspritze verhütung',
    substances: /^(Medroxyprogesteron|Norethisteron)$/,
    forms: ['injection'],
    amounts: ['104', '150', '200'],
  },
  {words: 'verhütungsring', substances: /Etonogestrel/, forms: ['vaginal']},
  {words: 'mundspülung', substances: /^(Chlorhexidin|Hexetidin)/, forms: ['mouth']},
  {words: 'haarausfall hair loss', substances: /^Minoxidil$/, forms: ['topical']},
  {words: 'schuppen dandruff', substances: /^Ketoconazol$/, forms: ['topical']},
  {words: 'läuse kopfläuse head lice', substances: /^Dimeticon$/, forms: ['topical']},
  {
    words: 'allergie heuschnupfen allergy hayfever',
    substances: /Mometason|Fluticason|Beclometason|Budesonid/,
    forms: ['nasal'],
  },
  {
    words: 'asthma',
    substances: /Budesonid|Beclometason|Fluticason|Ciclesonid|Mometason/,
    forms: ['inhaler'],
  },
  {
    words: 'ekzem neurodermitis ausschlag hautausschlag eczema rash',
    substances:
      /^(Hydrocortison|Prednicarbat|Methylprednisolon|Mometason|Pimecrolimus|Tacrolimus)$/,
    forms: ['topical'],
  },
  {
    words: 'trockene künstliche tränen tränenersatz dry artificial tears',
    substances: /^(Hypromellose|Carbomer|Carmellose|Povidon( K\d+)?|Natriumhyaluronat)$/,
    forms: ['eye'],
  },
];

/** `amounts` are the normalised numbers of the product's strength. */
export const findCompositionWords = (
  {baseSubstances, formCategory}: ProductSummary,
  amounts: string[],
): (CompositionWords & {ruleIndex: number})[] =>
  COMPOSITION_WORDS.filter(
    rule =>
      rule.forms.includes(formCategory) &&
      rule.substances.test(baseSubstances.join(' + ')) &&
      (rule.amounts?.includes(amounts[0]) ?? true),
  ).map(rule => ({ruleIndex: COMPOSITION_WORDS.indexOf(rule), ...rule}));
