import type {Product} from '@apobell/contract/products';

import type {LocalDate} from '../../shared/datetime/localDate';

/** What a DataMatrix says about one pack. */
type PackDetails = {expiryDate?: LocalDate; batch?: string};

export type ScannedPack = PackDetails & {product: Product};
export type ProductDetailParams = PackDetails & {productId: string};
/** `purpose` selects the screen that receives a match. */
export type ScannerParams =
  {purpose: 'product' | 'medication' | 'vaccination'} | {purpose: 'refill'; medicationId: string};
export type ProductPickerParams = undefined;
export type ProductDocumentParams = {productId: string; document: 'leaflet' | 'insert'};
export type ProductVideoParams = {videoUrl: string};
