import type {Importer} from '../imports/importer';

export const pharmacyImporters: Importer[] = [];
