import {writeFileSync} from 'node:fs';
import {resolve} from 'node:path';

import {buildLicenceCatalogue} from './licenceCatalogue';

const OUTPUT_PATH = resolve(__dirname, '../src/features/legal/licenceCatalogue.json');

const catalogue = buildLicenceCatalogue();
writeFileSync(OUTPUT_PATH, `${JSON.stringify(catalogue, null, 2)}\n`);
console.log(`Wrote ${catalogue.packages.length} packages and ${catalogue.texts.length} texts`);
