import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {parseAmountInput, STOCK_LIMITS} from '../../../features/medications/amountInput';
import {formatUnit} from '../../../features/medications/doseFormat';
import type {Medication} from '../../../features/medications/medication';
import {useCountStock} from '../../../features/medications/stock/stockHooks';
import {Button} from '../../../shared/ui/buttons/Button';
import {FormTextField} from '../../../shared/ui/fields/FormTextField';

type RecountFormProps = {medication: Medication; onSaved: () => void};

export const RecountForm = ({medication, onSaved}: RecountFormProps): ReactElement => {
  const {t} = useTranslation('stock');
  const {t: tMedication} = useTranslation('medications');
  const countSchema = z
    .string()
    .transform(text => parseAmountInput(text, STOCK_LIMITS))
    .pipe(z.number(t('errors.stockCount')));
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(z.object({stockCount: countSchema})),
    defaultValues: {stockCount: ''},
  });
  const counting = useCountStock(medication.id);
  const submitForm = handleSubmit(({stockCount}) =>
    counting.mutate(stockCount, {onSuccess: onSaved}),
  );
  return (
    <>
      <FormTextField
        control={control}
        name="stockCount"
        label={t('recount.field')}
        hint={t('recount.hint')}
        unit={formatUnit(medication.stockUnit, 2, tMedication)}
        keyboardType="decimal-pad"
      />
      <Button title={t('recount.submit')} isBusy={counting.isBusy} onPress={() => submitForm()} />
    </>
  );
};
