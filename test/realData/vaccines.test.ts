import {readFileSync} from 'node:fs';

import {normaliseProductCode} from '@apobell/contract/productCodes';
import Papa from 'papaparse';

import {getRealDataPath} from '../support/realData';
import {VACCINES} from '../support/vaccinationBuilders';

/** NUVA's top-level valences. It has one for all meningococcal groups. */
const DISEASES_BY_VALENCE = {
  T: 'tetanus',
  DIPH: 'diphtheria',
  Per: 'pertussis',
  POLIO: 'polio',
  Hib: 'hib',
  HepA: 'hepatitisA',
  HepB: 'hepatitisB',
  MEAS: 'measles',
  MUMPS: 'mumps',
  'Rub-LA': 'rubella',
  'VZV-LA': 'varicella',
  'ROTA-LA': 'rotavirus',
  Pneumo: 'pneumococcal',
  Men: 'meningococcal',
  HPV: 'hpv',
  INF: 'influenza',
  COVID: 'covid19',
  Shingles: 'herpesZoster',
  TBE: 'tickBorneEncephalitis',
  'Rab-I': 'rabies',
  Ty: 'typhoid',
  YF: 'yellowFever',
  JE: 'japaneseEncephalitis',
  CHOL: 'cholera',
};

const readText = name =>
  new TextDecoder().decode(readFileSync(getRealDataPath(`vaccines/${name}`)));

const readNuvaCodesByBarcode = column =>
  new Map(
    Papa.parse(readText(`${column}2nuva.csv`), {header: true, skipEmptyLines: true}).data.map(
      row => [normaliseProductCode(row[column].replace(`${column}-`, '')), row.NUVA],
    ),
  );

const nuva = JSON.parse(readText('nuvadata.json'));

const getValenceDisease = valenceCode => {
  const {parent, shorthand} = nuva.valences[valenceCode];
  return parent === 'Valence' ? DISEASES_BY_VALENCE[shorthand] : getValenceDisease(parent);
};

const getNuvaDiseases = nuvaCode => {
  const {valences, instanceOf} = nuva.vaccines[nuvaCode];
  return valences ? new Set(valences.map(getValenceDisease)) : getNuvaDiseases(instanceOf);
};

it("contains every valid code of NUVA's PZN list", () => {
  const barcodes = VACCINES.flatMap(vaccine => vaccine.barcodes);
  const pzns = [...readNuvaCodesByBarcode('PZN').keys()].filter(Boolean);

  expect(pzns.length).toBeGreaterThan(140);
  expect(pzns.filter(pzn => !barcodes.includes(pzn))).toEqual([]);
});

it('assigns each PZN the same diseases as NUVA', () => {
  const nuvaCodes = new Map([...readNuvaCodesByBarcode('NTIN'), ...readNuvaCodesByBarcode('PZN')]);

  for (const {name, barcodes, diseaseCodes} of VACCINES) {
    const diseases = new Set(diseaseCodes.map(code => code.replace(/^(meningococcal).+/, '$1')));
    for (const barcode of barcodes) {
      expect(diseases, `${name}, PZN ${barcode}`).toEqual(getNuvaDiseases(nuvaCodes.get(barcode)));
    }
  }
});
