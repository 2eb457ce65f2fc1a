import type {ReactElement} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {formatUnit} from '../../../features/medications/doseFormat';
import type {MedicationControl} from '../../../features/medications/form/useMedicationForm';
import {Banner} from '../../../shared/ui/feedback/Banner';
import {Gutter} from '../../../shared/ui/layout/Gutter';
import {SectionHeading} from '../../../shared/ui/layout/SectionHeading';
import {RowGroup} from '../../../shared/ui/rows/RowGroup';
import {RefillReminderFields} from './RefillReminderFields';
import {StockCountField} from './StockCountField';

type StockFieldsProps = {control: MedicationControl};

export const StockFields = ({control}: StockFieldsProps): ReactElement => {
  const {t} = useTranslation('stock');
  const {t: tMedication} = useTranslation('medications');
  const unit = formatUnit(useWatch({control, name: 'regimen'}).doseUnit, 2, tMedication);
  const {field: recountField} = useController({
    control,
    name: 'needsRecount',
    rules: {deps: 'stockCount'},
  });
  const isUncounted = useWatch({control, name: 'stockCount'}).trim() === '';
  return (
    <>
      <SectionHeading title={t('title')} />
      {recountField.value && isUncounted && (
        <Gutter>
          <Banner
            tone="warning"
            message={t('form.recount', {unit})}
            action={{
              title: t('form.stopTracking'),
              onPress: () => recountField.onChange(false),
            }}
          />
        </Gutter>
      )}
      <RowGroup>
        <StockCountField
          control={control}
          unit={unit}
          onConfirm={() => recountField.onChange(true)}
        />
        {!isUncounted && <RefillReminderFields control={control} unit={unit} />}
      </RowGroup>
    </>
  );
};
