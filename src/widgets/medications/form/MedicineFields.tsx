import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {MedicationControl} from '../../../features/medications/form/useMedicationForm';
import {SPACING} from '../../../shared/theme/metrics';
import {Button} from '../../../shared/ui/buttons/Button';
import {FormTextField} from '../../../shared/ui/fields/FormTextField';
import {Card} from '../../../shared/ui/layout/Card';
import {WrapRow} from '../../../shared/ui/layout/WrapRow';

type MedicineFieldsProps = {control: MedicationControl; onSearch: () => void; onScan: () => void};

export const MedicineFields = ({control, onSearch, onScan}: MedicineFieldsProps): ReactElement => {
  const {t} = useTranslation('medications');
  const isStrengthMissing = useWatch({control, name: 'strength'}) !== null;
  return (
    <Card style={styles.card}>
      <WrapRow>
        <Button
          title={t('form.search')}
          label={t('add.search.title')}
          icon={Search}
          variant="tinted"
          style={styles.button}
          onPress={onSearch}
        />
        <Button
          title={t('form.scan')}
          label={t('add.scan.title')}
          icon={ScanBarcode}
          variant="tinted"
          style={styles.button}
          onPress={onScan}
        />
      </WrapRow>
      <FormTextField
        control={control}
        name="name"
        label={t('fields.name')}
        placeholder={t('form.namePlaceholder')}
        autoCorrect={false}
      />
      {isStrengthMissing && (
        <FormTextField
          control={control}
          name="strength"
          label={t('fields.strength')}
          hint={t('form.strengthHint')}
          placeholder={t('form.strengthPlaceholder')}
          autoCapitalize="none"
          autoCorrect={false}
          style={styles.strength}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {paddingBottom: SPACING.tight},
  strength: {marginBottom: SPACING.gutter},
  button: {flexGrow: 1, paddingHorizontal: SPACING.card},
});
