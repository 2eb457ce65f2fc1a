import {createHash} from 'node:crypto';

import type {Client} from 'pg';

import {replaceLocalities} from '../../../server/src/localities/localityWriter';
import {getSearchWords} from '../../../server/src/localities/searchWords';
import {type PharmacyInput, savePharmacies} from '../../../server/src/pharmacies/pharmacyWriter';
import {DEMO_HOURS} from './demoHours';
import {type DemoArea, loadDemoAreas} from './demoLocalities';

const NAME_PREFIXES =
  `Adler Ahorn Anker Bären Birken Brunnen Burg Eichen Einhorn Engel Falken Fontane
  Glocken Hirsch Holunder Kastanien Kloster Kranich Kronen Lavendel Linden Löwen Malven Mühlen Park
  Rosen Salbei Schiller Schloss Schwanen Sonnen Stadt Stern Storchen Tannen Weiden`.split(/\s+/);
const LANDMARKS = [
  'Markt',
  'Rathaus',
  'Bahnhof',
  'Stadtpark',
  'Ärztehaus',
  'Alten Tor',
  'Wasserturm',
];
const NAMES = [
  ...NAME_PREFIXES.map(prefix => `${prefix}-Apotheke`),
  ...LANDMARKS.map(landmark => `Apotheke am ${landmark}`),
];

const STREETS =
  `Hauptstraße Bahnhofstraße Marktplatz Lindenallee Gartenstraße Kirchstraße Schulstraße
  Goethestraße Mühlenweg Poststraße Ringstraße Parkstraße Friedrich-Ebert-Straße`.split(/\s+/);

/** The Bundesnetzagentur reserves each of these, followed by three digits, for fiction. */
const FICTIONAL_PHONE_PREFIXES: Record<string, string> = {
  BE: '+493023125',
  BY: '+498999998',
  HE: '+496990009',
  HH: '+494066969',
  NW: '+492214710',
};

const MAX_OFFSET_DEGREES = 0.012;

const buildPharmacy = (area: DemoArea, index: number): PharmacyInput => {
  // A hash gives every developer the same pseudo-random data.
  const randomBytes = createHash('sha256').update(String(index)).digest();
  const [latByte, lonByte, streetByte, houseByte, hoursByte] = randomBytes;
  const addOffset = (degrees: number, byte: number): number =>
    Number((degrees + (byte / 128 - 1) * MAX_OFFSET_DEGREES).toFixed(5));
  const name = NAMES[(index * 5) % NAMES.length];
  const domain = `${getSearchWords(name).join('-')}.example`;
  const phonePrefix = FICTIONAL_PHONE_PREFIXES[area.stateCode] ?? FICTIONAL_PHONE_PREFIXES.BE;
  return {
    id: `demo-${index}`,
    isListed: true,
    name,
    street: `${STREETS[streetByte % STREETS.length]} ${(houseByte % 80) + 1}`,
    postcode: area.postcode,
    town: area.name,
    lat: addOffset(area.lat, latByte),
    lon: addOffset(area.lon, lonByte),
    phone: phonePrefix + String((index * 37 + 100) % 1000).padStart(3, '0'),
    email: `info@${domain}`,
    web: `https://${domain}/`,
    ...DEMO_HOURS[hoursByte % DEMO_HOURS.length],
  };
};

/** Seeds Germany's towns with fictional pharmacies. */
export const seedDemoPharmacies = async (client: Client): Promise<void> => {
  const context = {client, reportProgress: () => {}};
  const areas = await loadDemoAreas();
  await replaceLocalities(context, areas);
  await savePharmacies(
    context,
    areas.flatMap(area => Array<DemoArea>(area.pharmacyCount).fill(area)).map(buildPharmacy),
  );
};
