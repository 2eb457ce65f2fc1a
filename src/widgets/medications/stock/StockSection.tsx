import PackagePlus from 'lucide-react-native/icons/package-plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {MedicationOverview} from '../../../features/medications/useMedicationOverviews';
import {AppText} from '../../../shared/ui/AppText';
import {Button} from '../../../shared/ui/buttons/Button';
import {Card} from '../../../shared/ui/layout/Card';
import {SectionHeading} from '../../../shared/ui/layout/SectionHeading';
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
        <Button
          title={t(isTracked ? 'restock' : 'track')}
          icon={PackagePlus}
          variant="tinted"
          onPress={onOpenRefill}
        />
      </Card>
    </>
  );
};
