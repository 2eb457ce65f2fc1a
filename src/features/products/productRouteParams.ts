import type {LocalDate} from '../../shared/datetime/localDate';

/** `expiryDate` is that of the pack that was scanned. */
export type ProductDetailParams = {productId: string; expiryDate?: LocalDate};
/** `purpose` selects the screen that receives a match: Product detail or one of the two forms. */
export type ScannerParams = {purpose: 'product' | 'medication' | 'vaccination'};
export type ProductPickerParams = undefined;
export type ProductDocumentParams = {productId: string; document: 'leaflet' | 'insert'};
export type ProductVideoParams = {videoUrl: string};
