import BookOpen from 'lucide-react-native/icons/book-open';
import List from 'lucide-react-native/icons/list';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {formatDiseaseNames} from '../../features/vaccinations/diseases';
import type {VaccinationFormMethods} from '../../features/vaccinations/useVaccinationForm';
import type {VaccineInfoParams} from '../../features/vaccinations/vaccinationRouteParams';
import {NO_VACCINE, type VaccinePick} from '../../features/vaccinations/vaccinePick';
import {SPACING} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/buttons/Button';
import {ClearButton} from '../../shared/ui/fields/ClearButton';
import {FieldButton} from '../../shared/ui/fields/FieldButton';
import {FieldFrame} from '../../shared/ui/fields/FieldFrame';
import {FormTextField} from '../../shared/ui/fields/FormTextField';
import {Card} from '../../shared/ui/layout/Card';
import {WrapRow} from '../../shared/ui/layout/WrapRow';
import {DiseaseField} from './DiseaseField';
import {RecentVaccines} from './RecentVaccines';

export type VaccineActions = {
  onOpenList: () => void;
  onOpenScanner: () => void;
  onOpenInfo: (params: VaccineInfoParams) => void;
};

type VaccineFieldsProps = VaccineActions & {
  form: VaccinationFormMethods;
  profileId: string;
  onPick: (pick: VaccinePick) => void;
};

export const VaccineFields = ({
  form,
  profileId,
  onPick,
  onOpenList,
  onOpenScanner,
  onOpenInfo,
}: VaccineFieldsProps): ReactElement => {
  const {t} = useTranslation('vaccinations');
  const {control, setValues} = form;
  const [vaccineCode, vaccineName, diseaseCodes] = useWatch({
    control,
    name: ['vaccineCode', 'vaccineName', 'diseaseCodes'],
  });
  const label = t('edit.vaccine');
  const setDiseases = (codes: string[]): void => {
    setValues({diseaseCodes: codes}, {shouldDirty: true});
    form.clearErrors('vaccineName');
  };

  return (
    <Card style={styles.card}>
      {vaccineCode === null ? (
        <>
          <FormTextField
            control={control}
            name="vaccineName"
            label={label}
            placeholder={t('edit.vaccinePlaceholder')}
            autoCorrect={false}
          />
          <DiseaseField diseaseCodes={diseaseCodes} onChange={setDiseases} />
        </>
      ) : (
        <FieldFrame label={label} hint={formatDiseaseNames(diseaseCodes, t)}>
          <FieldButton label={label} text={vaccineName} onPress={onOpenList} />
          <ClearButton fieldLabel={label} onPress={() => onPick(NO_VACCINE)} />
        </FieldFrame>
      )}
      <WrapRow>
        <Button
          variant="tinted"
          icon={List}
          title={t('edit.list')}
          label={t('add.fromList')}
          style={styles.button}
          onPress={onOpenList}
        />
        <Button
          variant="tinted"
          icon={ScanBarcode}
          title={t('edit.scan')}
          label={t('add.scan')}
          style={styles.button}
          onPress={onOpenScanner}
        />
        {diseaseCodes.length > 0 && (
          <Button
            variant="tinted"
            icon={BookOpen}
            title={t('edit.info')}
            label={t('info.title')}
            style={styles.button}
            onPress={() => onOpenInfo({vaccineCode, vaccineName, diseaseCodes})}
          />
        )}
      </WrapRow>
      {vaccineName === '' && diseaseCodes.length === 0 && (
        <RecentVaccines profileId={profileId} onPick={onPick} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: SPACING.chip},
  button: {flexGrow: 1, paddingHorizontal: SPACING.gutter},
});
