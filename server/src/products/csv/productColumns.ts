import type {CsvLayout} from '@apobell/contract/csv/csvTable';
import {getBarcodeKey} from '@apobell/contract/productCodes';

import {memoiseByText} from '../../memoise';
import type {ProductRecord} from '../productWriter';
import {
  parseBarcode,
  parseLabelCell,
  parseListCell,
  parseStrengthCell,
  parseVideoUrl,
} from './productCells';
import type {ProductFileWriter} from './productFiles';

const NAME_SEPARATOR = /[|;\n]/;
const CODE_SEPARATOR = /[|;,\s]/;
const URL_SEPARATOR = /[|\n]|[;,\s]\s?(?=https?:)/i;

export const PRODUCT_CSV_LAYOUT = {
  columns: {
    id: ['PZN'],
    name: ['Handelsname', 'Bezeichnung'],
    strength: ['Stärke', 'Wirkstärke'],
    form: ['Darreichungsform'],
    packSize: ['Packungsgröße', 'Packungsgrösse'],
    manufacturer: ['Hersteller'],
    activeIngredients: ['Wirkstoffe'],
    barcodes: ['barcode', 'EAN', 'GTIN'],
    leafletHtml: ['leaflet', 'Gebrauchsinformation'],
    insertHtml: ['insert', 'Fachinformation'],
    leafletFile: [],
    insertFile: [],
    intakeAdvice: ['advice', 'Einnahmehinweis'],
    photoFiles: ['photos', 'Fotos'],
    videoUrls: ['videos'],
  },
  requiredColumns: ['id' as const],
} satisfies CsvLayout<string>;

export type ContentColumn = Exclude<keyof typeof PRODUCT_CSV_LAYOUT.columns, 'id'>;

type RecordFields = Omit<ProductRecord, 'id'>;
type CellConverter = (
  text: string,
  fileWriter: ProductFileWriter,
) => RecordFields | Promise<RecordFields>;

/** Each converter returns the record fields that its column sets. An empty cell sets them to null. */
export const CELL_CONVERTERS: Record<ContentColumn, CellConverter> = {
  name: text => ({name: parseLabelCell('name', text)}),
  strength: memoiseByText(text => ({strength: parseStrengthCell(text)})),
  form: text => ({form: parseLabelCell('form', text)}),
  packSize: text => ({pack_size: parseLabelCell('packSize', text)}),
  manufacturer: text => ({manufacturer: parseLabelCell('manufacturer', text)}),
  activeIngredients: text => ({
    active_ingredients: parseListCell('activeIngredients', text, NAME_SEPARATOR),
  }),
  barcodes: text => {
    const barcodes = parseListCell('barcodes', text, CODE_SEPARATOR)?.map(parseBarcode) ?? null;
    return {barcodes, barcode_keys: barcodes && barcodes.map(getBarcodeKey)};
  },
  leafletHtml: async (text, fileWriter) => ({
    leaflet_hash: text ? await fileWriter.saveDocumentText(text) : null,
  }),
  insertHtml: async (text, fileWriter) => ({
    insert_hash: text ? await fileWriter.saveDocumentText(text) : null,
  }),
  leafletFile: async (text, fileWriter) => ({
    leaflet_hash: text ? await fileWriter.saveLeafletFile(text) : null,
  }),
  insertFile: async (text, fileWriter) => ({
    insert_hash: text ? await fileWriter.saveInsertFile(text) : null,
  }),
  intakeAdvice: text => ({intake_advice: text || null}),
  photoFiles: async (text, {savePhotoFile}) => {
    const fileNames = parseListCell('photoFiles', text, NAME_SEPARATOR);
    const photoUrls: string[] = [];
    for (const fileName of fileNames ?? []) {
      photoUrls.push(await savePhotoFile(fileName));
    }
    return {photo_urls: fileNames && photoUrls};
  },
  videoUrls: text => ({
    video_urls: parseListCell('videoUrls', text, URL_SEPARATOR)?.map(parseVideoUrl) ?? null,
  }),
};
