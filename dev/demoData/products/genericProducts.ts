import type {ProductRecord} from '../../../server/src/products/productWriter';
import {generatePzns} from './demoCodes';

const MAKER_STEMS = `Auwald Bergahorn Blautal Dünen Eisvogel Erlen Farnau Feldmark Firn Goldau
  Heidetal Isarau Juniper Kiebitz Kranich Lerchen Lindau Morgenrot Nordlicht Oderau Pirol Quellau
  Reiher Seeblick Sperber Talwind Uferau Wiesen Zeisig Zirbel`.split(/\s+/);

/** Fictional manufacturers. */
export const MAKERS = ['med', 'pharm', 'vital'].flatMap(suffix =>
  MAKER_STEMS.map(stem => stem + suffix),
);

/** Each entry is a substance followed by its strengths in mg, or µg for `MICROGRAM_SUBSTANCE`. */
const SUBSTANCES_BY_FORM = {
  Tablette: `
    Acetylsalicylsäure 100 300 500; Aciclovir 200 400 800; Alendronsäure 10 70; Allopurinol 100 300;
    Ambroxol 30 60; Amiodaron 100 200; Amisulprid 50 100 200 400; Amlodipin 5 7,5 10;
    Aripiprazol 5 10 15 30; Atenolol 25 50 100; Baclofen 10 25; Betahistin 6 12 24;
    Candesartan 4 8 16 32; Captopril 12,5 25 50; Carbimazol 5 10; Carvedilol 6,25 12,5 25;
    Chlortalidon 12,5 25 50; Clozapin 25 50 100; Dexamethason 0,5 4 8; Diazepam 2 5 10;
    Doxazosin 1 2 4; Doxycyclin 100 200; Enalapril 2,5 5 10 20; Ezetimib 10; Flecainid 50 100;
    Folsäure 0,4 5; Furosemid 20 40 125; Glimepirid 1 2 3 4; Hydrochlorothiazid 12,5 25;
    Lamotrigin 25 50 100 200; Levothyroxin 25 50 75 100 125; Lisinopril 2,5 5 10 20;
    Loratadin 10; Lorazepam 0,5 1 2,5; Meloxicam 7,5 15; Metamizol 500; Methotrexat 2,5 7,5 10;
    Methylprednisolon 4 8 16; Metoclopramid 10; Metronidazol 400 500; Naproxen 250 500;
    Olanzapin 2,5 5 10 20; Paracetamol 500 1000; Phenprocoumon 3; Pramipexol 0,18 0,35 0,7;
    Pravastatin 10 20 40; Prednisolon 2 5 10 20 50; Propranolol 10 40 80; Ramipril 2,5 5 10;
    Spironolacton 25 50 100; Sumatriptan 50 100; Telmisartan 20 40 80; Thiamazol 5 10 20;
    Torasemid 2,5 5 10 20; Xipamid 10 20 40`,
  Filmtablette: `
    Amitriptylin 10 25 50; Amoxicillin 500 750 1000; Anastrozol 1; Apixaban 2,5 5;
    Atorvastatin 10 20 40 80; Azithromycin 250 500; Bisoprolol 1,25 2,5 5 10; Cefuroxim 250 500;
    Cetirizin 10; Ciprofloxacin 250 500 750; Citalopram 10 20 40; Clarithromycin 250 500;
    Clopidogrel 75; Dapagliflozin 5 10; Desloratadin 5; Donepezil 5 10; Empagliflozin 10 25;
    Eplerenon 25 50; Escitalopram 5 10 15 20; Etoricoxib 30 60 90 120; Finasterid 1 5;
    Ibuprofen 200 400 600 800; Irbesartan 75 150 300; Lercanidipin 10 20;
    Levetiracetam 250 500 750 1000; Losartan 25 50 100; Memantin 10 20; Metformin 500 850 1000;
    Mirtazapin 15 30 45; Montelukast 10; Moxonidin 0,2 0,3 0,4; Ondansetron 4 8; Opipramol 50 100;
    Paroxetin 20 40; Quetiapin 25 100 200 300; Risperidon 0,5 1 2 4; Rivaroxaban 10 15 20;
    Rosuvastatin 5 10 20 40; Sertralin 50 100; Sildenafil 25 50 100; Simvastatin 10 20 40;
    Sitagliptin 25 50 100; Tadalafil 5 10 20; Topiramat 25 50 100; Valsartan 40 80 160 320;
    Verapamil 40 80 120; Zolpidem 5 10; Zopiclon 3,75 7,5`,
  Retardtablette: `
    Carbamazepin 200 400 600; Felodipin 2,5 5 10; Metoprololsuccinat 23,75 47,5 95 190;
    Morphinsulfat 10 30 60; Oxycodon 5 10 20 40; Tramadol 100 150 200; Valproinsäure 300 500`,
  'magensaftresistente Tablette': 'Bisacodyl 5; Diclofenac 25 50; Mesalazin 500; Pantoprazol 20 40',
  Hartkapsel: `
    Celecoxib 100 200; Clindamycin 150 300; Fluconazol 50 100 200; Fluoxetin 20 40;
    Gabapentin 100 300 400; Loperamid 2; Pregabalin 25 50 75 150 300; Venlafaxin 37,5 75 150`,
  'magensaftresistente Hartkapsel': 'Duloxetin 30 60; Esomeprazol 20 40; Omeprazol 10 20 40',
};

const MICROGRAM_SUBSTANCE = 'Levothyroxin';
const PACK_SIZES = ['20 St', '50 St', '100 St'];

const PREPARATIONS = Object.entries(SUBSTANCES_BY_FORM).flatMap(([form, entries]) =>
  entries.split(';').flatMap(entry => {
    const [substance, ...amounts] = entry.trim().split(' ');
    const unit = substance === MICROGRAM_SUBSTANCE ? 'µg' : 'mg';
    return amounts.map(amount => ({substance, form, strength: `${amount} ${unit}`}));
  }),
);

/** Yields every preparation from every maker in every pack size. No real PZN starts with 9. */
export function* generateGenericProducts(): Generator<ProductRecord> {
  const pzns = generatePzns(9_010_000, 8);
  for (const maker of MAKERS) {
    for (const {substance, form, strength} of PREPARATIONS) {
      for (const packSize of PACK_SIZES) {
        yield {
          id: pzns.next().value,
          name: `${substance} ${maker}`,
          strength,
          form,
          pack_size: packSize,
          manufacturer: maker,
          active_ingredients: [substance],
        };
      }
    }
  }
}
