import type {DataSource} from '@apobell/contract/sources';

export const OPENSTREETMAP_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

const IMPORT_KINDS = [
  'pharmacies',
  'duties',
  'localities',
  'gazetteer',
  'bfarm',
  'products',
  'shortages',
  'vaccines',
  'news',
] as const;

/** These licences require a link to their text. */
const LICENCE_URLS = new Map<string | null, string>([
  ['ODbL', 'https://opendatacommons.org/licenses/odbl/1-0/'],
  ['CC BY 4.0', 'https://creativecommons.org/licenses/by/4.0/'],
  ['dl-de/by-2-0', 'https://www.govdata.de/dl-de/by-2-0'],
]);

export const findLicenceUrl = ({licence}: DataSource): string | undefined =>
  LICENCE_URLS.get(licence);

/** A newer server can report a kind for which the app has no title. */
export const findImportKind = (source: DataSource): (typeof IMPORT_KINDS)[number] | undefined =>
  IMPORT_KINDS.find(kind => kind === source.kind);
