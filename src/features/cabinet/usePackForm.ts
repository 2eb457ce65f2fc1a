import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import type {CabinetPack} from './cabinetPack';
import {createPackSchema, type PackFormValues, toPackFormValues} from './packForm';

export type PackForm = UseFormReturn<PackFormValues, unknown, CabinetPack>;

/** A name that arrives while the form is open fills its field, unless the user has typed one. */
export const usePackForm = (pack: CabinetPack): PackForm => {
  const {t} = useTranslation('cabinet');
  const {today} = useCurrentTime();
  return useForm({
    resolver: zodResolver(createPackSchema(pack, today, t)),
    values: toPackFormValues(pack),
    resetOptions: {keepDirtyValues: true},
  });
};
