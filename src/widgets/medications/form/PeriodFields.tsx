import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {MedicationControl} from '../../../features/medications/form/useMedicationForm';
import {DateTimeField} from '../../../shared/ui/fields/DateTimeField';
import {FieldRow} from '../../../shared/ui/fields/FieldRow';
import {Card} from '../../../shared/ui/layout/Card';
import {SectionHeading} from '../../../shared/ui/layout/SectionHeading';

type PeriodFieldsProps = {control: MedicationControl};

export const PeriodFields = ({control}: PeriodFieldsProps): ReactElement => {
  const {t} = useTranslation('medications');
  const start = useController({control, name: 'startDate', rules: {deps: 'endDate'}});
  const end = useController({control, name: 'endDate'});
  return (
    <>
      <SectionHeading title={t('form.period')} />
      <Card>
        <FieldRow minFieldWidth={165}>
          <DateTimeField
            mode="date"
            label={t('form.startDate')}
            value={start.field.value}
            onChange={start.field.onChange}
          />
          <DateTimeField
            mode="date"
            label={t('fields.endDate')}
            placeholder={t('form.noEndDate')}
            error={end.fieldState.error?.message}
            value={end.field.value}
            minimumDate={start.field.value}
            onChange={end.field.onChange}
            onClear={() => end.field.onChange(null)}
          />
        </FieldRow>
      </Card>
    </>
  );
};
