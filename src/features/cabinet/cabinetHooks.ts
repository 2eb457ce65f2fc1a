import {getBarcodeKey} from '@apobell/contract/productCodes';
import type {Product} from '@apobell/contract/products';
import {useMutation, type UseMutationResult, type UseQueryResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {useFormMutation} from '../core/forms/useFormMutation';
import type {Submission} from '../core/forms/useSubmitGuard';
import {useServices} from '../core/services/ServicesContext';
import {usePersonalMutation} from '../core/storage/usePersonalMutation';
import {usePersonalQuery} from '../core/storage/usePersonalQuery';
import type {Medication} from '../medications/medication';
import {listMedications} from '../medications/medicationRepository';
import {lookUpPack, type PackLookup} from '../scanner/packLookup';
import type {CabinetPack} from './cabinetPack';
import {
  deletePacks,
  findPack,
  listPacks,
  listPacksByCode,
  savePack,
  type StoredPack,
} from './cabinetRepository';
import {type CabinetSummary, summarisePacks} from './packText';

export const usePacks = (): UseQueryResult<StoredPack[]> => usePersonalQuery(['packs'], listPacks);

/** The result is null without `packId`, and for a deleted pack. */
export const usePack = (packId?: string): UseQueryResult<StoredPack | null> =>
  usePersonalQuery(['pack', packId], async reader => (packId ? findPack(reader, packId) : null));

export const useProductPacks = ({id, barcodes}: Product): UseQueryResult<StoredPack[]> => {
  const codes = [id, ...barcodes.map(getBarcodeKey)];
  return usePersonalQuery(['productPacks', codes], reader => listPacksByCode(reader, codes));
};

export const useCabinetSummary = (): CabinetSummary | undefined => {
  const {t} = useTranslation('cabinet');
  const {today} = useCurrentTime();
  const {data: packs} = usePacks();
  return packs && summarisePacks(packs, today, t);
};

/** Returns the family's medications that have not ended, and that with `selectedId`. */
export const useAssignableMedications = (selectedId: string | null): Medication[] => {
  const now = useCurrentTime();
  const {data: medications = []} = usePersonalQuery(['assignableMedications'], reader =>
    listMedications(reader, {}, now),
  );
  return medications.filter(({id, status}) => status !== 'ended' || id === selectedId);
};

export const useSavePack = (): Submission<CabinetPack> =>
  useFormMutation(({database}, pack) =>
    database.runTransaction(transaction => savePack(transaction, pack)),
  );

export const useDeletePacks = (): UseMutationResult<void, Error, string[]> =>
  usePersonalMutation(({database}, packIds) =>
    database.runTransaction(transaction => deletePacks(transaction, packIds)),
  );

/** Sends a whole product code, so call it only at the user's request. */
export const useCodeLookup = (): UseMutationResult<PackLookup, Error, string> => {
  const services = useServices();
  return useMutation({mutationFn: code => lookUpPack(services, code, 'product')});
};
