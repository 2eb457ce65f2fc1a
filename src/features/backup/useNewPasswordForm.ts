import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

export const MIN_PASSWORD_LENGTH = 8;

export const useNewPasswordForm = (): UseFormReturn<{password: string; confirmation: string}> => {
  const {t} = useTranslation('backup');
  const lengthError = t('create.passwordError', {minLength: MIN_PASSWORD_LENGTH});
  const schema = z
    .object({password: z.string().min(MIN_PASSWORD_LENGTH, lengthError), confirmation: z.string()})
    .refine(({password, confirmation}) => password === confirmation, {
      path: ['confirmation'],
      error: t('create.confirmationError'),
    });
  return useForm({resolver: zodResolver(schema), defaultValues: {password: '', confirmation: ''}});
};
