import {assessDoping} from '../../../server/src/doping/dopingAssessment';

const assessSubstances = (...activeIngredients) =>
  assessDoping({name: 'Muster', activeIngredients});
const assessName = name => assessDoping({name, activeIngredients: []});

it.each([
  ['Metoprololsuccinat', 'Metoprolol'],
  ['Testosteronundecanoat', 'Testosteron'],
  ['Dinatrium(hydrocortison-21-phosphat)', 'Hydrocortison'],
  ['Pseudoephedrinhydrochlorid', 'Pseudoephedrin'],
  ['Insulin glargin', 'Insulin'],
  ['Dexamphetamin', 'Dexamfetamin'],
  ['ETACRYNSAEURE', 'Etacrynsäure'],
  ['Erythropoietin', 'Erythropoietin'],
  ['Dihydrotestosteron', 'Dihydrotestosteron'],
  ['Polygelin', 'Polygelin'],
  ['Schlafmohn-Extrakt', 'Morphin'],
  ['THC', 'Tetrahydrocannabinol'],
  ['Finerenon', 'Finerenon'],
])('warns of %s as %s', (ingredient, listedName) => {
  expect(assessSubstances('Ibuprofen', ingredient)).toMatchObject({
    dopingWarning: true,
    dopingSubstances: [listedName],
  });
});

it.each([
  'Apomorphinhydrochlorid',
  'Cannabidiol',
  'Cyanocobalamin',
  'Drospirenon',
  'Phenylephrin',
  'Somatostatin',
  'Dextranomer',
  'Eisen(III)-hydroxid-Dextran-Komplex',
])('does not mistake %s for a listed substance', ingredient => {
  expect(assessSubstances(ingredient).dopingWarning).toBe(false);
});

it.each([
  ['TORASEMID AUWALD10MG', 'Torasemid'],
  ['Lisinopril HCT Auwald', 'Hydrochlorothiazid'],
])('warns of %s by its name when it has no substance data', (name, listedName) => {
  expect(assessName(name)).toMatchObject({dopingWarning: true, dopingSubstances: [listedName]});
});

it.each(['Ibuprofen Auwald', 'Insulinspritze 1 ml'])(
  'leaves %s unassessed when it has no substance data',
  name => {
    expect(assessName(name).dopingWarning).toBeNull();
  },
);

it.each([
  [['Hydrocortison'], 'topical', 'localUse'],
  [['Mometasonfuroat'], 'nasal', 'localUse'],
  [['Prednisolon'], 'tablet', 'inCompetition'],
  [['Prednisolon'], 'rectal', 'inCompetition'],
  [['Prednisolon'], 'mouth', null],
  [['Budesonid', 'Formoterol'], 'inhaler', 'inhaledDoseLimit'],
  [['Mometason', 'Indacaterol'], 'inhaler', null],
  [['Testosteron'], 'topical', null],
])('gives %s in the form %s the route rule %s', (activeIngredients, formCategory, expected) => {
  expect(assessDoping({name: 'Muster', activeIngredients, formCategory}).dopingRouteRule).toBe(
    expected,
  );
});
