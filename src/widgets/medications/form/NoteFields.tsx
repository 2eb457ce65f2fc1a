import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {MedicationControl} from '../../../features/medications/form/useMedicationForm';
import {FormTextField} from '../../../shared/ui/fields/FormTextField';
import {Card} from '../../../shared/ui/layout/Card';
import {SectionHeading} from '../../../shared/ui/layout/SectionHeading';
import {PhotoField} from './PhotoField';

type NoteFieldsProps = {control: MedicationControl};

export const NoteFields = ({control}: NoteFieldsProps): ReactElement => {
  const {t} = useTranslation('medications');
  return (
    <>
      <SectionHeading title={t('form.details')} />
      <Card>
        <View>
          <FormTextField
            control={control}
            name="reason"
            label={t('fields.reason')}
            placeholder={t('form.reasonPlaceholder')}
          />
          <FormTextField
            control={control}
            name="intakeAdvice"
            label={t('fields.intakeAdvice')}
            placeholder={t('form.advicePlaceholder')}
            multiline
          />
          <FormTextField control={control} name="notes" label={t('fields.notes')} multiline />
        </View>
        <PhotoField control={control} />
      </Card>
    </>
  );
};
