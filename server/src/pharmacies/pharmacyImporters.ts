import {dutyImporter} from '../duties/dutyImporter';
import type {Importer} from '../imports/importer';
import {localityImporter} from '../localities/localityImporter';
import {overpassImporter} from './overpassImporter';

export const pharmacyImporters: Importer[] = [localityImporter, overpassImporter, dutyImporter];
