import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {formatDose} from '../../../features/medications/doseFormat';
import {isStopped, type ListedDose} from '../../../features/medications/today/doseStatus';
import {formatDoseStatus, formatRelativeTime} from '../../../features/medications/today/doseText';
import type {MarkDoses} from '../../../features/medications/today/useMarkDoses';
import type {LocalDate} from '../../../shared/datetime/localDate';
import {useCurrentTime} from '../../../shared/datetime/useCurrentTime';
import {joinTexts} from '../../../shared/text/joinTexts';
import {AppText} from '../../../shared/ui/AppText';
import {Icon} from '../../../shared/ui/Icon';
import {MedicationAvatar} from '../MedicationAvatar';
import {AgendaRow} from './AgendaRow';
import {DoseMark} from './DoseMark';

const BELL_ICONS = {
  on: {icon: Bell, color: 'textSecondary', fill: 'surfaceStrong'},
  off: {icon: BellOff, color: 'textSecondary'},
  blocked: {icon: BellOff, color: 'danger'},
} as const;

export type SharedRowProps = {
  areNotificationsBlocked: boolean;
  onMark: MarkDoses;
  onOpenDose: (dose: ListedDose) => void;
};

type DoseRowProps = SharedRowProps & {
  dose: ListedDose;
  personName: string;
  /** The date that the screen shows. The time of a dose of another date names its day. */
  shownDate: LocalDate;
  /** Shows the time instead of the bell, in a row that is not under the heading of its time. */
  showsTime?: boolean;
};

export const DoseRow = ({
  dose,
  personName,
  shownDate,
  showsTime = false,
  areNotificationsBlocked,
  onMark,
  onOpenDose,
}: DoseRowProps): ReactElement => {
  const {t, i18n} = useTranslation('today');
  const {t: translateMedication} = useTranslation('medications');
  const {name, intakeAdvice} = dose.medication;
  const time = formatRelativeTime(dose, shownDate, i18n);
  const identity = {name, time, person: personName};
  const enabledBell = areNotificationsBlocked ? 'blocked' : 'on';
  const bell = dose.reminderOn && !isStopped(dose) ? enabledBell : 'off';
  const doseText = formatDose(dose, translateMedication);
  const statusText = formatDoseStatus(dose, useCurrentTime(), i18n);
  const shortStatusText = dose.log ? t(`states.${dose.status}`) : statusText;
  const openDose = (): void => onOpenDose(dose);

  return (
    <AgendaRow
      label={joinTexts(
        [t('dose.label', identity), doseText, intakeAdvice, statusText, t(`bell.${bell}`)],
        ', ',
      )}
      avatar={<MedicationAvatar medication={dose.medication} size={40} />}
      status={dose.status}
      statusText={showsTime ? `${time} · ${shortStatusText}` : statusText}
      statusAccessory={!showsTime && <Icon {...BELL_ICONS[bell]} size={15} strokeWidth={1.75} />}
      title={name}
      control={
        !isStopped(dose) && (
          // A marked dose opens its sheet, so that a double tap cannot remove the mark.
          <DoseMark
            status={dose.status}
            label={t(dose.log ? 'dose.changeLabel' : 'dose.markTaken', identity)}
            onPress={dose.log ? openDose : () => onMark([dose], 'taken')}
          />
        )
      }
      onPress={openDose}>
      <AppText>
        {doseText}
        {Boolean(intakeAdvice) && <AppText color="textSecondary">{` · ${intakeAdvice}`}</AppText>}
      </AppText>
    </AgendaRow>
  );
};
