import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  getGroupStatus,
  isPending,
  type ListedDose,
} from '../../features/medications/today/doseStatus';
import {formatShortNames} from '../../features/medications/today/doseText';
import {joinTexts} from '../../shared/text/joinTexts';
import {AppText} from '../../shared/ui/AppText';
import {AgendaRow} from '../medications/today/AgendaRow';
import {DoseMark} from '../medications/today/DoseMark';
import {AvatarStack} from './AvatarStack';

type OpenDoseSummaryProps = {doses: ListedDose[]; personName: string; onPress: () => void};

/** One row for many of a person's doses of today. It marks none, since it shows no amounts. */
export const OpenDoseSummary = ({
  doses,
  personName,
  onPress,
}: OpenDoseSummaryProps): ReactElement => {
  const {t} = useTranslation(['health', 'today']);
  const shownDoses = doses.some(isPending) ? doses.filter(isPending) : doses;
  const status = getGroupStatus(shownDoses);
  const statusText = status === 'skipped' ? t('today.complete') : t(`today:states.${status}`);
  const title = t('open.doseCount', {count: shownDoses.length});
  const timeText = [...new Set([shownDoses[0].time, shownDoses[shownDoses.length - 1].time])].join(
    '–',
  );

  return (
    <AgendaRow
      label={joinTexts([title, timeText, personName, statusText], ', ')}
      avatar={<AvatarStack doses={shownDoses} />}
      status={status}
      statusText={`${timeText} · ${statusText}`}
      title={title}
      control={
        <DoseMark
          status={status}
          label={t('open.sheetTitle', {person: personName})}
          pendingIcon={ChevronRight}
          onPress={onPress}
        />
      }
      onPress={onPress}>
      <AppText variant="metadata" color="textSecondary" numberOfLines={2}>
        {formatShortNames(shownDoses)}
      </AppText>
    </AgendaRow>
  );
};
