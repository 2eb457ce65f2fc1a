import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useGlucoseUnit} from '../../features/diaries/diaryHooks';
import {describeDiaryEntry} from '../../features/diaries/diaryText';
import {useDiaryTextOptions} from '../../features/diaries/useDiaryTextOptions';
import type {ListedMeasurement} from '../../features/health/agenda';
import {joinTexts} from '../../shared/text/joinTexts';
import {AppText} from '../../shared/ui/AppText';
import {Avatar} from '../../shared/ui/Avatar';
import {DIARY_AVATARS} from '../diaries/DiaryAvatar';
import {AgendaRow} from '../medications/today/AgendaRow';
import {DoseMark} from '../medications/today/DoseMark';

type MeasurementRowProps = {
  measurement: ListedMeasurement;
  personName: string;
  onPress: () => void;
};

export const MeasurementRow = ({
  measurement: {diaryType, profileId, time, status, entry},
  personName,
  onPress,
}: MeasurementRowProps): ReactElement => {
  const {t} = useTranslation(['today', 'diaries']);
  const glucoseUnit = useGlucoseUnit(profileId).data;
  const textOptions = useDiaryTextOptions(glucoseUnit);
  const entryText = entry && glucoseUnit && describeDiaryEntry(entry, textOptions);
  const identity = {name: t(`diaries:types.${diaryType}`), time, person: personName};
  const statusText = entry ? t('measurement.logged') : t(`states.${status}`);

  return (
    <AgendaRow
      label={joinTexts([t('dose.label', identity), entryText?.spokenValue, statusText], ', ')}
      avatar={<Avatar {...DIARY_AVATARS[diaryType]} size={40} />}
      status={status}
      statusText={statusText}
      title={identity.name}
      control={
        <DoseMark
          status={status}
          label={t(entry ? 'measurement.editLabel' : 'measurement.addLabel', identity)}
          pendingIcon={Plus}
          onPress={onPress}
        />
      }
      onPress={onPress}>
      {entryText && <AppText>{entryText.value}</AppText>}
    </AgendaRow>
  );
};
