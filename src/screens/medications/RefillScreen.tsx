import {zodResolver} from '@hookform/resolvers/zod';
import Pill from 'lucide-react-native/icons/pill';
import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {useDiscardGuard} from '../../features/core/forms/useDiscardGuard';
import {DOSE_LIMITS, parseAmountInput} from '../../features/medications/amountInput';
import {formatQuantity} from '../../features/medications/doseFormat';
import {useRestockMedication} from '../../features/medications/stock/stockHooks';
import {
  type MedicationOverview,
  useMedicationOverviews,
} from '../../features/medications/useMedicationOverviews';
import type {RootScreenProps} from '../../features/navigation/routes';
import {useReminderSetup} from '../../features/reminderSetup/useReminderSetup';
import {Button} from '../../shared/ui/buttons/Button';
import {EmptyState} from '../../shared/ui/feedback/EmptyState';
import {QueryContent} from '../../shared/ui/feedback/QueryContent';
import {Card} from '../../shared/ui/layout/Card';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {SectionHeading} from '../../shared/ui/layout/SectionHeading';
import {MedicationHeading} from '../../widgets/medications/MedicationHeading';
import {PackAmountField} from '../../widgets/medications/packs/PackAmountField';
import {RefillScan} from '../../widgets/medications/packs/RefillScan';
import {RecountButton} from '../../widgets/medications/stock/RecountButton';
import {RefillPharmacyCard} from '../../widgets/medications/stock/RefillPharmacyCard';
import {StockFigures} from '../../widgets/medications/stock/StockFigures';
import {PracticeCard} from '../../widgets/prescriptions/PracticeCard';

export const RefillScreen = ({navigation, route}: RootScreenProps<'Refill'>): ReactElement => {
  const {t} = useTranslation('stock');
  const {t: tMedication} = useTranslation('medications');
  const {medicationId, pack} = route.params;
  const query = useMedicationOverviews({medicationId});
  const amountSchema = z
    .string()
    .transform(text => parseAmountInput(text, DOSE_LIMITS))
    .pipe(z.number(tMedication('errors.amount')));
  const {control, formState, handleSubmit} = useForm({
    resolver: zodResolver(z.object({amount: amountSchema})),
    defaultValues: {amount: ''},
  });
  const {field: amountField, fieldState} = useController({control, name: 'amount'});
  const {closeForm} = useDiscardGuard(formState.isDirty);
  const restock = useRestockMedication(medicationId);
  const setUpReminders = useReminderSetup();
  const enablesReminder = query.data?.[0]?.stock === null;
  const finishRestock = async (): Promise<void> => {
    if (enablesReminder) {
      await setUpReminders();
    }
    closeForm();
  };
  const submitForm = handleSubmit(({amount}) => restock.mutate(amount, {onSuccess: finishRestock}));
  const {isBusy} = restock;

  const renderContent = (overview: MedicationOverview): ReactElement => {
    const {medication, stock} = overview;
    const unit = medication.stockUnit;
    const addedAmount = parseAmountInput(amountField.value, DOSE_LIMITS) ?? 0;
    const amount = (stock?.expectedCount ?? 0) + addedAmount;
    const quantity = formatQuantity({amount, unit}, tMedication);
    return (
      <>
        <Card>
          <MedicationHeading medication={medication} />
          <StockFigures overview={overview} />
          {stock && <RecountButton medication={medication} />}
        </Card>
        <SectionHeading title={t('refill.newPack')} />
        <Card>
          <RefillScan
            medication={medication}
            pack={pack}
            onScan={() => navigation.navigate('Scanner', {purpose: 'refill', medicationId})}
            onSaved={finishRestock}
          />
          <PackAmountField
            label={t('refill.amount')}
            unit={unit}
            value={amountField.value}
            error={fieldState.error?.message}
            hint={addedAmount > 0 && !isBusy ? t('refill.newStock', {quantity}) : undefined}
            onChangeText={amountField.onChange}
          />
        </Card>
        <SectionHeading
          title={t('refill.prescription')}
          action={{title: t('refill.request'), onPress: () => navigation.popTo('Prescriptions')}}
        />
        <PracticeCard
          medicationId={medicationId}
          onPress={() => navigation.navigate('PracticeEdit', {medicationId})}
        />
        <SectionHeading title={t('refill.pharmacy')} />
        <RefillPharmacyCard
          onFindPharmacy={() => navigation.popTo('Tabs', {screen: 'PharmaciesTab'})}
        />
      </>
    );
  };

  return (
    <ScrollScreen
      title={t('refill.title')}
      footer={
        query.data?.length === 1 && (
          <Button title={t('refill.submit')} isBusy={isBusy} onPress={submitForm} />
        )
      }>
      <QueryContent query={query}>
        {([overview]) =>
          overview ? (
            renderContent(overview)
          ) : (
            <EmptyState
              icon={Pill}
              title={t('refill.missingTitle')}
              message={t('refill.missingMessage')}
            />
          )
        }
      </QueryContent>
    </ScrollScreen>
  );
};
