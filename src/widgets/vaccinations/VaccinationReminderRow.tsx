import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Syringe from 'lucide-react-native/icons/syringe';
import Trash from 'lucide-react-native/icons/trash';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {formatDiseaseNames} from '../../features/vaccinations/diseases';
import {getReminderStatus, type VaccinationReminder} from '../../features/vaccinations/vaccination';
import {formatDate} from '../../shared/datetime/dateFormat';
import type {LocalDate} from '../../shared/datetime/localDate';
import {SPACING} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Badge} from '../../shared/ui/Badge';
import {Touchable} from '../../shared/ui/buttons/Touchable';
import {Icon} from '../../shared/ui/Icon';
import {ActionSheet} from '../../shared/ui/overlays/ActionSheet';
import {getRowLabel} from '../../shared/ui/rows/RowLayout';

const BADGE_STYLES = {
  overdue: {icon: CircleAlert, color: 'danger', fill: 'dangerTint'},
  dueToday: {icon: CircleAlert, color: 'warning', fill: 'warningTint'},
  upcoming: {icon: Bell},
} as const;

const BLOCKED_BADGE_STYLE = {icon: BellOff, color: 'textSecondary', fill: 'surfaceMuted'} as const;

type VaccinationReminderRowProps = {
  reminder: VaccinationReminder;
  /** The vaccine of the previous dose, if it has a name. */
  vaccineName?: string;
  today: LocalDate;
  isNotificationBlocked: boolean;
  onRecordDose: () => void;
  onChangeDate: () => void;
  onDelete: () => void;
  onComplete: () => void;
};

export const VaccinationReminderRow = ({
  reminder,
  vaccineName,
  today,
  isNotificationBlocked,
  onRecordDose,
  onChangeDate,
  onDelete,
  onComplete,
}: VaccinationReminderRowProps): ReactElement => {
  const {t, i18n} = useTranslation('vaccinations');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const status = getReminderStatus(reminder, today);
  const statusText = t(`reminders.${status}`, {
    date: formatDate(reminder.dueDate, 'medium', i18n.language),
  });
  const badgeStyle =
    status === 'upcoming' && isNotificationBlocked ? BLOCKED_BADGE_STYLE : BADGE_STYLES[status];
  const diseaseNames = formatDiseaseNames(reminder.diseaseCodes, t);
  const title = diseaseNames || reminder.title;
  const subtitle =
    diseaseNames && vaccineName ? t('reminders.lastVaccine', {name: vaccineName}) : '';

  return (
    <>
      <Touchable
        aria-label={`${getRowLabel({title, subtitle})}, ${statusText}`}
        style={styles.row}
        onPress={() => setIsSheetOpen(true)}>
        <View style={styles.content}>
          <View>
            <AppText variant="rowTitle">{title}</AppText>
            {subtitle !== '' && (
              <AppText variant="metadata" color="textSecondary">
                {subtitle}
              </AppText>
            )}
          </View>
          <Badge text={statusText} {...badgeStyle} />
        </View>
        <Icon icon={Ellipsis} />
      </Touchable>
      <ActionSheet
        title={title}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        actions={[
          {
            icon: Syringe,
            title: t('reminders.recordDose'),
            onPress: onRecordDose,
          },
          {
            icon: Calendar,
            title: t('reminders.changeDate'),
            onPress: onChangeDate,
          },
          {icon: Check, title: t('reminders.complete'), onPress: onComplete},
          {icon: Trash, title: t('reminders.delete'), onPress: onDelete},
        ]}
      />
    </>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gutter,
    paddingHorizontal: SPACING.row,
    paddingVertical: SPACING.card,
  },
  content: {flex: 1, gap: SPACING.chip},
});
