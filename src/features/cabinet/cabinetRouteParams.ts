import type {ScannedPack} from '../products/productRouteParams';

export type CabinetParams = {searchText: string} | undefined;

/** Without `packId` the form creates a pack, which `scannedPack` prefills. */
export type CabinetPackEditParams = {packId?: string; scannedPack?: ScannedPack};
