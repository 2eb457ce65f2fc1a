import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {usePlanScan} from '../../features/medicationPlans/usePlanScan';
import type {RootScreenProps} from '../../features/navigation/routes';
import {Button} from '../../shared/ui/buttons/Button';
import {Footnote} from '../../shared/ui/layout/Footnote';
import {Gutter} from '../../shared/ui/layout/Gutter';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {PlanScanStatus} from '../../widgets/medicationPlans/PlanScanStatus';
import {ScannerCamera} from '../../widgets/scanner/ScannerCamera';

export const MedicationPlanScanScreen = ({
  navigation,
}: RootScreenProps<'MedicationPlanScan'>): ReactElement => {
  const {t} = useTranslation('medicationPlans');
  const {pages, failure, isComplete, handleScan, restartScan} = usePlanScan();
  useEffect(() => {
    if (isComplete) {
      navigation.replace('MedicationPlanReview', {pageTexts: pages.map(({text}) => text)});
    }
  }, [isComplete, navigation, pages]);

  return (
    <ScrollScreen title={t('scan.title')}>
      {!isComplete && <PlanScanStatus pages={pages} failure={failure} />}
      <ScannerCamera isPaused={isComplete} onScan={handleScan} />
      {pages.length > 0 && (
        <Gutter>
          <Button title={t('scan.restart')} variant="tinted" onPress={restartScan} />
        </Gutter>
      )}
      <Footnote text={t('scan.privacy')} />
    </ScrollScreen>
  );
};
