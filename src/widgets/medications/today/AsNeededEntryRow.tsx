import Undo from 'lucide-react-native/icons/undo-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {formatDose} from '../../../features/medications/doseFormat';
import type {TimelineEntry} from '../../../features/medications/today/asNeededTimeline';
import {formatRelativeTime} from '../../../features/medications/today/doseText';
import {formatDuration} from '../../../features/medications/today/durationFormat';
import type {LocalDate} from '../../../shared/datetime/localDate';
import {useCurrentTime} from '../../../shared/datetime/useCurrentTime';
import {toLocalDateTime} from '../../../shared/datetime/zonedTime';
import {joinTexts} from '../../../shared/text/joinTexts';
import {CONTROL_HEIGHT, RADIUS, SPACING} from '../../../shared/theme/metrics';
import {useTheme} from '../../../shared/theme/ThemeContext';
import {AppText} from '../../../shared/ui/AppText';
import {IconButton} from '../../../shared/ui/buttons/IconButton';
import {Touchable} from '../../../shared/ui/buttons/Touchable';
import {useAnnouncement} from '../../../shared/ui/feedback/useAnnouncement';
import {Decoration} from '../../../shared/ui/layout/Decoration';
import {MedicationAvatar} from '../MedicationAvatar';

type AsNeededEntryRowProps = {
  entry: TimelineEntry;
  /** Counts from 1 at the oldest entry, which is the last row. */
  entryNumber: number;
  shownDate: LocalDate;
  personName: string;
  onUndo: () => void;
  onRestore: () => void;
};

export const AsNeededEntryRow = ({
  entry: {log, medication, isRemoved},
  entryNumber,
  shownDate,
  personName,
  onUndo,
  onRestore,
}: AsNeededEntryRowProps): ReactElement => {
  const {t, i18n} = useTranslation('today');
  const {t: translateMedication} = useTranslation('medications');
  const {colors} = useTheme();
  const {currentTime, timeZone, today} = useCurrentTime();
  useAnnouncement(isRemoved ? t('asNeeded.removed') : undefined);
  const takenAt = new Date(log.takenAt);
  const isToday = shownDate === today;
  const time = isToday
    ? formatRelativeTime(toLocalDateTime(takenAt, timeZone), today, i18n)
    : log.time;
  const duration = formatDuration(takenAt, currentTime, t);
  const ageText = duration ? t('asNeeded.age', {duration}) : t('asNeeded.justNow');
  const identity = {name: medication.name, person: personName, time, number: entryNumber};

  return (
    <View style={styles.row}>
      <Decoration>
        <View style={styles.track}>
          <MedicationAvatar medication={medication} size={32} />
          {entryNumber > 1 && (
            <View style={[styles.connector, {backgroundColor: colors.surfaceStrong}]} />
          )}
        </View>
      </Decoration>
      <View style={styles.content}>
        <View accessible>
          <AppText variant="chip" color={isRemoved ? 'textSecondary' : 'accent'}>
            {joinTexts(
              [t('slot.time', {time}), isRemoved ? t('asNeeded.removed') : isToday && ageText],
              ' · ',
            )}
          </AppText>
          <AppText
            color={isRemoved ? 'textSecondary' : 'textPrimary'}
            style={isRemoved && styles.removed}>
            {`${formatDose(log, translateMedication)} · ${medication.name}`}
          </AppText>
        </View>
        {/* Not in the position of Undo, so that a double tap does not restore the dose. */}
        {isRemoved && (
          <Touchable
            aria-label={t('asNeeded.restoreLabel', identity)}
            onPress={onRestore}
            style={styles.restore}>
            <AppText variant="button" color="accent">
              {t('asNeeded.restore')}
            </AppText>
          </Touchable>
        )}
      </View>
      <View style={styles.undo}>
        {!isRemoved && (
          <IconButton icon={Undo} label={t('asNeeded.undoLabel', identity)} onPress={onUndo} />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', paddingLeft: SPACING.row, paddingRight: SPACING.gutter},
  track: {
    alignItems: 'center',
    gap: SPACING.tight,
    marginTop: SPACING.tight,
    marginRight: SPACING.gutter,
  },
  connector: {flex: 1, width: 2, borderRadius: RADIUS.full},
  content: {flex: 1, paddingBottom: SPACING.card},
  removed: {textDecorationLine: 'line-through'},
  restore: {alignSelf: 'flex-start', justifyContent: 'center'},
  undo: {width: CONTROL_HEIGHT},
});
