import type {Importer} from '../imports/importer';

export const vaccineImporters: Importer[] = [];
