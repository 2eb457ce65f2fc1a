import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {MedicationForm} from '../../../features/medications/form/useMedicationForm';
import {SPACING} from '../../../shared/theme/metrics';
import {Button} from '../../../shared/ui/buttons/Button';
import {Card} from '../../../shared/ui/layout/Card';
import {WrapRow} from '../../../shared/ui/layout/WrapRow';
import {NameAndDoseFields} from './NameAndDoseFields';

type MedicineFieldsProps = {form: MedicationForm; onSearch: () => void; onScan: () => void};

export const MedicineFields = ({form, onSearch, onScan}: MedicineFieldsProps): ReactElement => {
  const {t} = useTranslation('medications');
  return (
    <Card>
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
      <NameAndDoseFields form={form} />
    </Card>
  );
};

const styles = StyleSheet.create({
  button: {flexGrow: 1, paddingHorizontal: SPACING.card},
});
