import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement, ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {z} from 'zod';

import {parsePackBarcode} from '../../features/scanner/packBarcode';
import {Button} from '../../shared/ui/buttons/Button';
import {FormTextField} from '../../shared/ui/fields/FormTextField';
import {Card} from '../../shared/ui/layout/Card';

type PackCodeFormProps = {
  isBusy: boolean;
  /** The result of the lookup. It is shown by the button, where a small screen is scrolled to. */
  result: ReactNode;
  onSubmit: (code: string) => void;
};

export const PackCodeForm = ({isBusy, result, onSubmit}: PackCodeFormProps): ReactElement => {
  const {t} = useTranslation('scanner');
  const schema = z.object({
    code: z.string().refine(code => parsePackBarcode(code) !== null, t('entry.invalid')),
  });
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(schema),
    defaultValues: {code: ''},
  });
  const submitForm = handleSubmit(({code}) => {
    Keyboard.dismiss();
    onSubmit(code);
  });

  return (
    <Card>
      <FormTextField
        control={control}
        name="code"
        label={t('entry.label')}
        hint={t('entry.hint')}
        inputMode="numeric"
        returnKeyType="search"
        onSubmitEditing={() => submitForm()}
      />
      {result}
      <Button variant="tinted" title={t('entry.submit')} isBusy={isBusy} onPress={submitForm} />
    </Card>
  );
};
