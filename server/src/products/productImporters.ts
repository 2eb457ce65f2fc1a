import type {Importer} from '../imports/importer';

export const productImporters: Importer[] = [];
