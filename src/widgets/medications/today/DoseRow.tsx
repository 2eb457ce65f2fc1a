import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {formatDose} from '../../../features/medications/doseFormat';
import type {DueDose} from '../../../features/medications/intakes/dueDoses';
import type {MarkDoses} from '../../../features/medications/today/useMarkDoses';
import {SPACING} from '../../../shared/theme/metrics';
import {AppText} from '../../../shared/ui/AppText';
import {Touchable} from '../../../shared/ui/buttons/Touchable';
import {Icon} from '../../../shared/ui/Icon';
import {Decoration} from '../../../shared/ui/layout/Decoration';
import {MedicationAvatar} from '../MedicationAvatar';
import {DoseMark} from './DoseMark';

const STATE_COLORS = {
  upcoming: 'accent',
  unmarked: 'accent',
  taken: 'success',
  skipped: 'textSecondary',
} as const;

const BELL_ICONS = {
  on: {icon: Bell, color: 'accent', fill: 'accentTint'},
  off: {icon: BellOff, color: 'textSecondary'},
  blocked: {icon: BellOff, color: 'danger'},
} as const;

type DoseRowProps = {
  dose: DueDose;
  personName: string;
  isPastDue: boolean;
  areNotificationsBlocked: boolean;
  onMark: MarkDoses;
  onOpen: () => void;
};

export const DoseRow = ({
  dose,
  personName,
  isPastDue,
  areNotificationsBlocked,
  onMark,
  onOpen,
}: DoseRowProps): ReactElement => {
  const {t} = useTranslation('today');
  const {t: translateMedication} = useTranslation('medications');
  const {name, intakeAdvice} = dose.medication;
  const identity = {name, time: dose.time, person: personName};
  const state = dose.log?.state ?? (isPastDue ? 'unmarked' : 'upcoming');
  const enabledBell = areNotificationsBlocked ? 'blocked' : 'on';
  const bell = dose.reminderOn ? enabledBell : 'off';
  const doseText = formatDose(dose, translateMedication);
  const label = [
    t('dose.label', identity),
    doseText,
    intakeAdvice,
    t(`states.${state}`),
    t(`bell.${bell}`),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <View style={styles.row}>
      <Touchable aria-label={label} onPress={onOpen} style={styles.summary}>
        <Decoration>
          <MedicationAvatar medication={dose.medication} size={40} />
        </Decoration>
        <View style={styles.texts}>
          <View style={styles.stateLine}>
            <AppText variant="chip" color={STATE_COLORS[state]}>
              {t(`states.${state}`)}
            </AppText>
            <Icon {...BELL_ICONS[bell]} size={16} strokeWidth={1.75} />
          </View>
          <AppText variant="rowTitle">{name}</AppText>
          <AppText>{doseText}</AppText>
          {Boolean(intakeAdvice) && (
            <AppText variant="metadata" color="textSecondary">
              {intakeAdvice}
            </AppText>
          )}
        </View>
      </Touchable>
      {/* A marked dose opens its sheet, so that a double tap cannot remove the mark. */}
      <Touchable
        aria-label={t(dose.log ? 'dose.changeLabel' : 'dose.markTaken', identity)}
        onPress={dose.log ? onOpen : () => onMark([dose], 'taken')}
        style={styles.markTarget}>
        <DoseMark state={dose.log?.state} />
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tight,
    paddingHorizontal: SPACING.row,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gutter,
    paddingVertical: SPACING.gutter,
  },
  texts: {flex: 1},
  markTarget: {padding: SPACING.chip},
  stateLine: {flexDirection: 'row', alignItems: 'center', gap: 6},
});
