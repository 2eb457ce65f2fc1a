/** `purpose` selects the screen that receives a match: Product detail or one of the two forms. */
export type ScannerParams = {purpose: 'product' | 'medication' | 'vaccination'};
export type ProductPickerParams = undefined;
export type ProductDocumentParams = {productId: string; document: 'leaflet' | 'insert'};
export type ProductVideoParams = {videoUrl: string};
