import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {IntakeHistory} from '../../features/medications/intakes/intakeHistory';
import {AppText} from '../../shared/ui/AppText';
import {StatisticPill} from '../../shared/ui/StatisticPill';

type IntakeFiguresProps = {history: IntakeHistory};

export const IntakeFigures = ({history}: IntakeFiguresProps): ReactElement => {
  const {t} = useTranslation(['medications', 'today']);
  const {doses, takenShare, takenCount, skippedCount, unrecordedCount, asNeededLogs} = history;
  if (doses.length === 0 && asNeededLogs.length === 0) {
    return (
      <AppText color="textSecondary" isCentered>
        {t('history.empty')}
      </AppText>
    );
  }
  return (
    <>
      {takenShare !== null && (
        <StatisticPill
          label={t(unrecordedCount > 0 ? 'today:recordedShare' : 'history.share')}
          value={t('history.percent', {percent: Math.round(takenShare * 100)})}
          progress={takenShare}
        />
      )}
      {doses.length > 0 && (
        <AppText variant="metadata" color="textSecondary" isCentered>
          {t('history.counts', {takenCount, skippedCount, unrecordedCount})}
        </AppText>
      )}
      {asNeededLogs.length > 0 && (
        <StatisticPill label={t('history.asNeededCount')} value={`${asNeededLogs.length}×`} />
      )}
    </>
  );
};
