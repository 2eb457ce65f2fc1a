import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Medication} from '../../features/medications/medication';
import {getLatestRegimen} from '../../features/medications/medicationState';
import type {Regimen} from '../../features/medications/regimen/regimen';
import {setCourseEnd} from '../../features/medications/regimen/regimenEdits';
import {formatPeriod, formatPhaseAt} from '../../features/medications/regimen/regimenFormat';
import {getRepeatedCourse} from '../../features/medications/timeline/courseContinuation';
import {formatDate} from '../../shared/datetime/dateFormat';
import type {LocalDate} from '../../shared/datetime/localDate';
import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {AppText} from '../../shared/ui/AppText';
import {DateTimeField} from '../../shared/ui/fields/DateTimeField';
import {ActionRow} from '../../shared/ui/rows/ActionRow';

type CourseContinuationOptionsProps = {
  medication: Medication;
  lastDate: LocalDate;
  onSelect: (regimen: Regimen) => void;
};

/** The content of a sheet that asks how long a finished course is to continue. */
export const CourseContinuationOptions = ({
  medication,
  lastDate,
  onSelect,
}: CourseContinuationOptionsProps): ReactElement => {
  const {t, i18n} = useTranslation('medications');
  const {today} = useCurrentTime();
  const regimen = getLatestRegimen(medication);
  const repeatedCourse = getRepeatedCourse(medication);
  const openCourse = setCourseEnd(regimen, {});
  return (
    <>
      <AppText color="textSecondary" isCentered>
        {t('continuation.message', {date: formatDate(lastDate, 'long', i18n.language)})}
      </AppText>
      <View>
        <ActionRow
          title={t('continuation.repeat')}
          subtitle={formatPeriod(repeatedCourse, t)}
          isCompact
          onPress={() => onSelect(repeatedCourse)}
        />
        <ActionRow
          title={t('continuation.ongoing')}
          subtitle={formatPhaseAt(openCourse, medication.timelineTime, t)}
          isCompact
          onPress={() => onSelect(openCourse)}
        />
      </View>
      <DateTimeField
        mode="date"
        label={t('continuation.until')}
        placeholder={t('continuation.chooseDate')}
        value={null}
        minimumDate={today}
        onChange={endDate => onSelect(setCourseEnd(regimen, {endDate}))}
      />
    </>
  );
};
