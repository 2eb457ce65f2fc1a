import {zodResolver} from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import {type ReactElement, useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useDiscardGuard} from '../../features/core/forms/useDiscardGuard';
import type {RootScreenProps} from '../../features/navigation/routes';
import {
  createPracticeSchema,
  toPracticeFormValues,
} from '../../features/prescriptions/practiceForm';
import {findPractice, type StoredPractice} from '../../features/prescriptions/practiceRepository';
import {usePractices, useSetPractice} from '../../features/prescriptions/prescriptionHooks';
import {createRecordId} from '../../shared/identifiers/recordId';
import {SPACING} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/buttons/Button';
import {Banner} from '../../shared/ui/feedback/Banner';
import {QueryContent} from '../../shared/ui/feedback/QueryContent';
import {FormTextField} from '../../shared/ui/fields/FormTextField';
import {Card} from '../../shared/ui/layout/Card';
import {Screen} from '../../shared/ui/layout/Screen';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {OptionRow} from '../../shared/ui/rows/OptionRow';

type PracticeEditorProps = {
  medicationId: string;
  /** Only its value at the first render is used. */
  initialPractices: StoredPractice[];
};

const PracticeEditor = ({medicationId, initialPractices}: PracticeEditorProps): ReactElement => {
  const {t} = useTranslation('prescriptions');
  const {t: tCommon} = useTranslation('common');
  const [options] = useState((): StoredPractice[] => [
    ...initialPractices,
    {id: createRecordId(), name: '', phone: null, email: null, medicationIds: []},
  ]);
  const storedPractice = findPractice(options, medicationId);
  const {control, formState, handleSubmit, reset} = useForm({
    resolver: zodResolver(createPracticeSchema(options, t)),
    defaultValues: toPracticeFormValues(storedPractice ?? options[options.length - 1]),
  });
  const selectedId = useWatch({control, name: 'id'});
  const otherMedicationCount = options
    .filter(({id}) => id === selectedId)
    .flatMap(({medicationIds}) => medicationIds.filter(id => id !== medicationId)).length;
  const {closeForm} = useDiscardGuard(formState.isDirty);
  const saving = useSetPractice(medicationId);
  const submitForm = handleSubmit(practice => saving.mutate(practice, {onSuccess: closeForm}));

  return (
    <ScrollScreen
      title={t('practice.title')}
      footer={
        <Button title={tCommon('save')} isBusy={saving.isBusy} onPress={() => submitForm()} />
      }>
      {options.length > 1 && (
        <Card role="radiogroup" style={styles.options}>
          {options.map(option => (
            <OptionRow
              key={option.id}
              title={option.name || t('practice.new')}
              isSelected={option.id === selectedId}
              onPress={() => reset(toPracticeFormValues(option), {keepDefaultValues: true})}
            />
          ))}
        </Card>
      )}
      <Card>
        {otherMedicationCount > 0 && (
          <Banner message={t('practice.shared', {count: otherMedicationCount})} />
        )}
        <FormTextField
          control={control}
          name="name"
          label={t('practice.name')}
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="phone"
          label={t('practice.phone')}
          keyboardType="phone-pad"
        />
        <FormTextField
          control={control}
          name="email"
          label={t('practice.email')}
          keyboardType="email-address"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Card>
      {storedPractice && (
        <Button
          title={t('practice.remove')}
          icon={Trash}
          variant="dangerLink"
          onPress={() => saving.mutate(null, {onSuccess: closeForm})}
        />
      )}
    </ScrollScreen>
  );
};

export const PracticeEditScreen = ({route}: RootScreenProps<'PracticeEdit'>): ReactElement => {
  const {t} = useTranslation('prescriptions');
  const query = usePractices();
  return query.data ? (
    <PracticeEditor medicationId={route.params.medicationId} initialPractices={query.data} />
  ) : (
    <Screen title={t('practice.title')}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  options: {gap: 0, paddingVertical: SPACING.chip},
});
