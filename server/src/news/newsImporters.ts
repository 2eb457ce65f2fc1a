import type {Importer} from '../imports/importer';

export const newsImporters: Importer[] = [];
