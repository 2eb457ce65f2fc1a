import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {MedicationPlanPage, PlanFailure} from '../../features/medicationPlans/medicationPlan';
import {PLAN_LIMITS} from '../../features/medicationPlans/medicationPlanParser';
import {Badge} from '../../shared/ui/Badge';
import {Banner} from '../../shared/ui/feedback/Banner';
import {Gutter} from '../../shared/ui/layout/Gutter';
import {WrapRow} from '../../shared/ui/layout/WrapRow';

type PlanScanStatusProps = {pages: MedicationPlanPage[]; failure?: PlanFailure};

export const PlanScanStatus = ({pages, failure}: PlanScanStatusProps): ReactElement => {
  const {t} = useTranslation('medicationPlans');
  const pageCount = pages[0]?.pageCount ?? 0;
  const pageNumbers = Array.from({length: pageCount}, (_item, index) => index + 1);
  return (
    <Gutter>
      {failure && (
        <Banner
          tone="warning"
          title={t(`failures.${failure}.title`)}
          message={t(`failures.${failure}.message`, PLAN_LIMITS)}
        />
      )}
      {!failure && pageCount === 0 && <Banner icon={ScanQrCode} message={t('scan.hint')} />}
      {!failure && pageCount > 0 && (
        <Banner
          tone="success"
          title={t('scan.progress', {scannedCount: pages.length, pageCount})}
          message={t('scan.nextPage')}
        />
      )}
      {pageCount > 0 && (
        <WrapRow>
          {pageNumbers.map(number =>
            pages.some(({pageNumber}) => pageNumber === number) ? (
              <Badge
                key={number}
                icon={Check}
                color="success"
                fill="successTint"
                text={t('scan.scannedPage', {number})}
              />
            ) : (
              <Badge key={number} icon={CircleDashed} text={t('scan.missingPage', {number})} />
            ),
          )}
        </WrapRow>
      )}
    </Gutter>
  );
};
