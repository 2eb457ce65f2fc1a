import BellOff from 'lucide-react-native/icons/bell-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {getFirstNotificationDate} from '../../features/vaccinations/vaccinationReminder';
import type {LocalDate} from '../../shared/datetime/localDate';
import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {toLocalDateTime} from '../../shared/datetime/zonedTime';
import {Banner} from '../../shared/ui/feedback/Banner';

type PastReminderNoticeProps = {dueDate: LocalDate};

export const PastReminderNotice = ({dueDate}: PastReminderNoticeProps): ReactElement | null => {
  const {t} = useTranslation('vaccinations');
  const {currentTime, timeZone} = useCurrentTime();
  return dueDate < getFirstNotificationDate(toLocalDateTime(currentTime, timeZone)) ? (
    <Banner tone="warning" icon={BellOff} message={t('reminders.timePassed')} />
  ) : null;
};
