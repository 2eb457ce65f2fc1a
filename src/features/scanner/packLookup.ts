import type {Product} from '@apobell/contract/products';
import type {Vaccine} from '@apobell/contract/vaccines';

import {type ApiFailure, type ApiRequest, getApiFailure} from '../core/api/apiClient';
import type {Services} from '../core/services/services';
import {findCachedProductsByCode} from '../products/productCache';
import type {ScannerParams} from '../products/productRouteParams';
import {createProductBarcodeRequest} from '../products/productsApi';
import {createVaccineBarcodeRequest} from '../vaccinations/vaccinesApi';
import {type PackBarcode, parsePackBarcode} from './packBarcode';

export type PackMatch = {kind: 'product'; record: Product} | {kind: 'vaccine'; record: Vaccine};

type PackLookupFailure = ApiFailure | 'unreadable';

export type PackLookup =
  | {kind: 'matched'; barcode: PackBarcode; matches: PackMatch[]}
  | {kind: 'failed'; failure: PackLookupFailure; barcode?: PackBarcode};

const fetchRecords = async <Item>(
  {apiClient}: Services,
  request: ApiRequest<Item[]>,
): Promise<Item[]> => {
  try {
    return await apiClient.fetchJson(request);
  } catch (error) {
    if (getApiFailure(error) === 'notFound') {
      return [];
    }
    throw error;
  }
};

const fetchMatches = async (
  services: Services,
  code: string,
  purpose: ScannerParams['purpose'],
): Promise<PackMatch[]> => {
  const vaccines =
    purpose === 'vaccination'
      ? await fetchRecords(services, createVaccineBarcodeRequest(code))
      : [];
  if (vaccines.length > 0) {
    return vaccines.map(record => ({kind: 'vaccine', record}));
  }
  const products = await fetchRecords(services, createProductBarcodeRequest(code));
  return products.map(record => ({kind: 'product', record}));
};

/** Sends only the PZN or GTIN in `text`. Without the backend, a cached product still matches. */
export const lookUpPack = async (
  services: Services,
  text: string,
  purpose: ScannerParams['purpose'],
): Promise<PackLookup> => {
  const barcode = parsePackBarcode(text);
  const code = barcode?.pzn ?? barcode?.gtin;
  if (!barcode || !code) {
    return {kind: 'failed', failure: 'unreadable'};
  }
  try {
    const matches = await fetchMatches(services, code, purpose);
    return matches.length > 0
      ? {kind: 'matched', barcode, matches}
      : {kind: 'failed', failure: 'notFound', barcode};
  } catch (error) {
    const products = await findCachedProductsByCode(services, code);
    return products.length > 0
      ? {kind: 'matched', barcode, matches: products.map(record => ({kind: 'product', record}))}
      : {kind: 'failed', failure: getApiFailure(error), barcode};
  }
};
