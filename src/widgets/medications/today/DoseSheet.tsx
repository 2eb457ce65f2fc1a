import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {formatDose} from '../../../features/medications/doseFormat';
import {useSetIntakeReminder} from '../../../features/medications/intakes/intakeHooks';
import type {IntakeState} from '../../../features/medications/timeline/timeline';
import {
  isPostponable,
  isStopped,
  type ListedDose,
} from '../../../features/medications/today/doseStatus';
import {formatDoseStatus, formatRelativeTime} from '../../../features/medications/today/doseText';
import type {MarkDoses} from '../../../features/medications/today/useMarkDoses';
import {useProfiles} from '../../../features/profiles/useProfiles';
import {useReminderSetup} from '../../../features/reminderSetup/useReminderSetup';
import {useCurrentTime} from '../../../shared/datetime/useCurrentTime';
import {joinTexts} from '../../../shared/text/joinTexts';
import {SPACING} from '../../../shared/theme/metrics';
import {AppText} from '../../../shared/ui/AppText';
import {Button} from '../../../shared/ui/buttons/Button';
import {Sheet} from '../../../shared/ui/overlays/Sheet';
import {SwitchRow} from '../../../shared/ui/rows/SwitchRow';
import {TakenTimeFields} from '../TakenTimeFields';
import {PostponeField} from './PostponeField';
import {StatusLabel} from './StatusLabel';

type DoseSheetProps = {
  dose: ListedDose;
  isOpen: boolean;
  onMark: MarkDoses;
  onOpenMedication: (medicationId: string) => void;
  onClose: () => void;
};

export const DoseSheet = ({
  dose,
  isOpen,
  onMark,
  onOpenMedication,
  onClose,
}: DoseSheetProps): ReactElement => {
  const {t, i18n} = useTranslation('today');
  const {t: translateMedication} = useTranslation('medications');
  const now = useCurrentTime();
  const profile = useProfiles().find(({id}) => id === dose.profileId);
  const setUpReminders = useReminderSetup();
  const reminderChange = useSetIntakeReminder();
  const {status, time} = dose;
  const timeText = t('slot.time', {time: formatRelativeTime(dose, now.today, i18n)});

  const markDose = (state: IntakeState | null): void => {
    onClose();
    onMark([dose], state);
  };

  return (
    <Sheet title={dose.medication.name} isOpen={isOpen} onClose={onClose}>
      <View style={styles.summary}>
        <AppText variant="rowTitle" isCentered>
          {formatDose(dose, translateMedication)}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {joinTexts([profile?.name, timeText], ' · ')}
        </AppText>
        <StatusLabel status={status} text={formatDoseStatus(dose, now, i18n)} />
        {status === 'overdue' && (
          <AppText variant="metadata" color="textSecondary" isCentered>
            {t('dose.forgottenHint')}
          </AppText>
        )}
      </View>
      <TakenTimeFields dose={dose} />
      {status !== 'taken' && (
        <Button
          title={t('dose.taken')}
          icon={Check}
          variant={isStopped(dose) ? 'tinted' : 'primary'}
          onPress={() => markDose('taken')}
        />
      )}
      {status !== 'skipped' && (
        <Button title={t('dose.skipped')} variant="secondary" onPress={() => markDose('skipped')} />
      )}
      {dose.log && (
        <Button title={t('dose.undo')} variant="tinted" onPress={() => markDose(null)} />
      )}
      {isPostponable(dose, now) && <PostponeField dose={dose} onPostponed={setUpReminders} />}
      <View>
        {!isStopped(dose) && (
          <SwitchRow
            title={t('dose.reminder', {time})}
            subtitle={t('dose.reminderHint')}
            isOn={dose.reminderOn}
            onChange={isOn =>
              reminderChange.mutate({dose, isOn}, {onSuccess: isOn ? setUpReminders : undefined})
            }
          />
        )}
        <Button
          title={t('dose.details')}
          variant="link"
          onPress={() => onOpenMedication(dose.medicationId)}
        />
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  summary: {alignItems: 'center', gap: SPACING.tight, paddingHorizontal: SPACING.gutter},
});
