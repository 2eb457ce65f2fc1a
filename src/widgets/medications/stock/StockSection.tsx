import PackagePlus from 'lucide-react-native/icons/package-plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {MedicationOverview} from '../../../features/medications/useMedicationOverviews';
import {AppText} from '../../../shared/ui/AppText';
import {Button} from '../../../shared/ui/buttons/Button';
import {Card} from '../../../shared/ui/layout/Card';
import {SectionHeading} from '../../../shared/ui/layout/SectionHeading';
import {WrapRow} from '../../../shared/ui/layout/WrapRow';
import {RecountButton} from './RecountButton';
import {StockFigures} from './StockFigures';

type StockSectionProps = {overview: MedicationOverview; onOpenRefill: () => void};

/** The stock part of a medication's detail screen. */
export const StockSection = ({overview, onOpenRefill}: StockSectionProps): ReactElement => {
  const {t} = useTranslation('stock');
  const isTracked = overview.medication.stockCount !== null;
  return (
    <>
      <SectionHeading title={t('title')} />
      <Card>
        {!isTracked && <AppText color="textSecondary">{t('untracked')}</AppText>}
        <StockFigures overview={overview} />
        <WrapRow>
          {isTracked && <RecountButton medication={overview.medication} style={styles.action} />}
          <Button
            title={t(isTracked ? 'restock' : 'track')}
            icon={PackagePlus}
            variant="tinted"
            style={styles.action}
            onPress={onOpenRefill}
          />
        </WrapRow>
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  action: {flexGrow: 1},
});
