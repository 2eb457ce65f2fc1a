import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {formatDose} from '../../features/medications/doseFormat';
import {findNextDose} from '../../features/medications/intakes/nextDose';
import type {Medication} from '../../features/medications/medication';
import {getCourseProgress} from '../../features/medications/regimen/courseProgress';
import {formatDate} from '../../shared/datetime/dateFormat';
import {countDaysBetween, type LocalDate} from '../../shared/datetime/localDate';
import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {WrapRow} from '../../shared/ui/layout/WrapRow';
import {StatisticPill} from '../../shared/ui/StatisticPill';

type CourseFiguresProps = {medication: Medication};

/** The progress of the course and the next dose. */
export const CourseFigures = ({medication}: CourseFiguresProps): ReactElement | null => {
  const {t, i18n} = useTranslation('medications');
  const {currentTime, timeZone, today} = useCurrentTime();
  const progress = getCourseProgress(medication.currentRegimen, medication.timelineTime);
  const nextDose = findNextDose(medication, today, timeZone, ({dueAt}) => dueAt > currentTime);
  if (medication.status !== 'active' || (!progress && !nextDose)) {
    return null;
  }

  const formatDay = (date: LocalDate): string => {
    const dayOffset = countDaysBetween(today, date);
    const style = date.slice(0, 4) === today.slice(0, 4) ? 'shortWeekdayAndDate' : 'medium';
    return (
      [t('detail.today'), t('detail.tomorrow')][dayOffset] ?? formatDate(date, style, i18n.language)
    );
  };

  return (
    <WrapRow>
      {progress && (
        <StatisticPill
          label={t(`detail.progress.${progress.part}`)}
          value={t('detail.dayOfCourse', progress)}
          progress={progress.day / progress.dayCount}
        />
      )}
      {nextDose && (
        <StatisticPill
          label={t('detail.nextDose', {dose: formatDose(nextDose, t)})}
          value={t('schedule.dateAndTime', {date: formatDay(nextDose.date), time: nextDose.time})}
        />
      )}
    </WrapRow>
  );
};
