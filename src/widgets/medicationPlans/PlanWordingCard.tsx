import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {PlanMedication} from '../../features/medicationPlans/medicationPlan';
import {AppText} from '../../shared/ui/AppText';
import {Badge} from '../../shared/ui/Badge';
import {Card} from '../../shared/ui/layout/Card';
import {PlanWording} from './PlanWording';

type PlanWordingCardProps = {row: PlanMedication};

export const PlanWordingCard = ({row}: PlanWordingCardProps): ReactElement => {
  const {t} = useTranslation('medicationPlans');
  return (
    <Card>
      <AppText role="heading" variant="rowTitle">
        {t('wording.title')}
      </AppText>
      {row.sectionTitle !== undefined && <Badge text={row.sectionTitle} />}
      <PlanWording row={row} />
    </Card>
  );
};
