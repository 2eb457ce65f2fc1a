import type {Importer} from '../imports/importer';
import {shortageImporter} from '../shortages/shortageImporter';
import {bfarmImporter} from './bfarm/bfarmImporter';
import {productCsvImporter} from './csv/productCsvImporter';

export const productImporters: Importer[] = [bfarmImporter, productCsvImporter, shortageImporter];
