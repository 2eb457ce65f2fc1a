import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {HUE_NAMES} from '../../shared/theme/hues';
import type {ProfileDetails} from './profileActions';
import {useProfiles} from './useProfiles';

const MAX_NAME_LENGTH = 40;

/** The form of an existing profile, or of a new one with a colour that is not in use. */
export const useProfileForm = (profile?: ProfileDetails): UseFormReturn<ProfileDetails> => {
  const {t} = useTranslation('profiles');
  const {today} = useCurrentTime();
  const usedColors = useProfiles().map(({color}) => color);
  const unusedColor = HUE_NAMES.find(hue => !usedColors.includes(hue)) ?? HUE_NAMES[0];
  const nameError = t('nameError', {maxLength: MAX_NAME_LENGTH});
  const schema = z.object({
    name: z.string().trim().min(1, nameError).max(MAX_NAME_LENGTH, nameError),
    birthDate: z
      .string()
      .refine(date => date <= today, t('birthDateError'))
      .nullable(),
    color: z.enum(HUE_NAMES),
  });

  return useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      name: profile?.name ?? '',
      birthDate: profile?.birthDate ?? null,
      color: profile?.color ?? unusedColor,
    },
  });
};
