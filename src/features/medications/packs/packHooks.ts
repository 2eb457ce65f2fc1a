import type {ProductSummary} from '@apobell/contract/products';
import {useWatch} from 'react-hook-form';

import {readZonedTime} from '../../../shared/datetime/zonedTime';
import {useDependencies} from '../../../shared/dependencies/DependenciesContext';
import {useFormMutation} from '../../core/forms/useFormMutation';
import type {Submission} from '../../core/forms/useSubmitGuard';
import {usePersonalQuery} from '../../core/storage/usePersonalQuery';
import {toMedicine} from '../comparison/medicineComparison';
import type {MedicationControl} from '../form/useMedicationForm';
import {findMedication} from '../medicationRepository';
import {listOverlaps, matchPack, type MedicationMatch} from './packMatches';
import {type PackReplacement, replacePack} from './packReplacement';

/** Compares the product in the medication form with its owner's list and the edited medication. */
export const useProductMatches = (
  control: MedicationControl,
  product: ProductSummary,
): MedicationMatch[] => {
  const {clock} = useDependencies();
  const [id, profileId] = useWatch({control, name: ['id', 'profileId']});
  const query = usePersonalQuery(['productMatches', id, profileId, product.id], async reader => {
    const now = readZonedTime(clock);
    const stored = await findMedication(reader, id, now);
    const storedMatch = stored && matchPack(product, stored);
    const overlaps = await listOverlaps(
      reader,
      {...toMedicine(product), id, profileId},
      product,
      now,
    );
    return storedMatch ? [storedMatch, ...overlaps] : overlaps;
  });
  return query.data ?? [];
};

export const useReplacePack = (): Submission<PackReplacement> =>
  useFormMutation(({clock, database}, replacement) =>
    database.runTransaction(transaction => replacePack(transaction, replacement, clock)),
  );
