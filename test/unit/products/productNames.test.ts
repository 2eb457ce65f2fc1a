import {getBaseSubstance} from '@apobell/contract/substances';

import {formatReadableName} from '../../../server/src/products/labels/readableName';

it.each([
  ['RAMIPRIL ABZ 5MG', 'Ramipril AbZ 5 mg'],
  ['MUSTER AL 25UG/H', 'Muster AL 25 µg/h'],
  ['MUSTER HCT AUWALD50/12.5MG', 'Muster HCT Auwald 50/12,5 mg'],
  ['MUSTER 1A PHARM 0.250MG RET', 'Muster 1 A Pharma 0,250 mg retard'],
  ['MUSTER D3 20.000IE FILMTABL', 'Muster D3 20.000 I.E. Filmtabletten'],
  ['MUSTER SCHME10MG/G', 'Muster Schme 10 mg/g'],
  ['FOLSAEURE BLUEWALD', 'Folsäure Bluewald'],
  ['MUSTEROLHCL MIGRAENE SUP', 'Musterol HCl Migräne Zäpfchen'],
  ['MUSTER 70MG 1XWOECHENTL', 'Muster 70 mg 1 x Wöchentl'],
  ['MUSTER Auwald Tabl 5 mg', 'Muster Auwald Tabl 5 mg'],
  ['ASS-auwald PROTECT', 'ASS-auwald PROTECT'],
])('writes the name %s as %s', (name, expected) => {
  expect(formatReadableName(name)).toBe(expected);
});

it.each([
  ['Metoprololsuccinat', 'Metoprolol'],
  ['Metamizol-Natrium-Monohydrat', 'Metamizol'],
  ['Cetirizindihydrochlorid', 'Cetirizin'],
  ['Fluticason-17-propionat', 'Fluticason'],
  ['Triamcinolonhexacetonid', 'Triamcinolon'],
  ['Vinorelbinbis[(R,R)-tartrat]', 'Vinorelbin'],
  ['Candesartancilexetil', 'Candesartan'],
  ['Natriumvalproat', 'Valproinsäure'],
  ['Magnesiumoxid', 'Magnesium'],
])('reduces %s to the base substance %s', (name, expected) => {
  expect(getBaseSubstance(name)).toBe(expected);
});

it.each([
  'Natriumchlorid',
  'Dimethylfumarat',
  'Isosorbiddinitrat',
  'Methyl-4-hydroxybenzoat',
  'Insulin lispro',
  'Gelatinepolysuccinat',
])('keeps %s as its own base substance', name => {
  expect(getBaseSubstance(name)).toBe(name);
});
