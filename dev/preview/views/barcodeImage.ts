import {readBarcodes} from 'zxing-wasm/reader';

/** Returns the bytes of the first code in `image` as Latin-1 text, or null when it has none. */
export const decodeBarcodeImage = async (image: Uint8Array): Promise<string | null> => {
  const [barcode] = await readBarcodes(image, {formats: ['EAN13', 'DataMatrix', 'Code39']});
  return barcode ? String.fromCharCode(...barcode.bytes) : null;
};
