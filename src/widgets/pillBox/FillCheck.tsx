import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {listPieceCountLines} from '../../features/pillBox/gridLines';
import type {WeekPlan, WeekRow} from '../../features/pillBox/weekPlan';
import {AppText} from '../../shared/ui/AppText';
import {Banner} from '../../shared/ui/feedback/Banner';
import {useAnnouncement} from '../../shared/ui/feedback/useAnnouncement';
import {Card} from '../../shared/ui/layout/Card';
import {Gutter} from '../../shared/ui/layout/Gutter';
import {CompartmentGrid} from './CompartmentGrid';

const joinNames = (rows: WeekRow[]): string =>
  [...new Set(rows.map(({medication}) => medication.name))].join(', ');

type FillCheckProps = {plan: WeekPlan};

/** The last step of filling: a count per compartment reveals a skipped or doubled medicine. */
export const FillCheck = ({plan}: FillCheckProps): ReactElement => {
  const {t} = useTranslation('pillBox', {keyPrefix: 'fill'});
  const uncountedRows = plan.boxRows.filter(({remarks}) => remarks.includes('measuredUnit'));
  useAnnouncement(t('checkTitle'));
  return (
    <>
      <Card>
        <AppText role="heading" variant="navigationTitle">
          {t('checkTitle')}
        </AppText>
        <AppText color="textSecondary">{t('checkMessage')}</AppText>
        {uncountedRows.length > 0 && (
          <AppText color="warning">{t('uncounted', {names: joinNames(uncountedRows)})}</AppText>
        )}
        <CompartmentGrid lines={listPieceCountLines(plan)} hasIcons />
      </Card>
      {plan.otherRows.length > 0 && (
        <Gutter>
          <Banner title={t('outsideBox')} message={joinNames(plan.otherRows)} />
        </Gutter>
      )}
    </>
  );
};
