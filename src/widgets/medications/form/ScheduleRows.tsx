import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {MedicationControl} from '../../../features/medications/form/useMedicationForm';
import {
  hasSchedule,
  isSameRegimen,
  listRegimenTimes,
  type Regimen,
} from '../../../features/medications/regimen/regimen';
import {formatPeriod, formatRegimen} from '../../../features/medications/regimen/regimenFormat';
import {addDays} from '../../../shared/datetime/localDate';
import {useCurrentTime} from '../../../shared/datetime/useCurrentTime';
import {SPACING} from '../../../shared/theme/metrics';
import {DateTimeField} from '../../../shared/ui/fields/DateTimeField';
import {ActionRow} from '../../../shared/ui/rows/ActionRow';
import {RowGroup} from '../../../shared/ui/rows/RowGroup';
import {SwitchRow} from '../../../shared/ui/rows/SwitchRow';
import {PresetChips} from '../regimen/PresetChips';
import {useNotationPresets} from '../regimen/useNotationPresets';
import {ChoiceError} from './ChoiceError';

const QUICK_PRESET_COUNT = 4;

/** The notation counts pieces, so it is no quick choice for millilitres or units. */
const QUICK_PRESET_UNITS = ['tablet', 'capsule'];

type ScheduleRowsProps = {
  control: MedicationControl;
  /** Null for a new medication. */
  storedRegimen: Regimen | null;
  onEditRegimen: (regimen: Regimen) => void;
};

export const ScheduleRows = ({
  control,
  storedRegimen,
  onEditRegimen,
}: ScheduleRowsProps): ReactElement => {
  const {t} = useTranslation('medications');
  const {today} = useCurrentTime();
  const {field: regimenField, fieldState} = useController({control, name: 'regimen'});
  const {field: changeDate} = useController({control, name: 'changeDate'});
  const {field: reminders} = useController({control, name: 'hasIntakeReminders'});
  const {field: mutedTimes} = useController({control, name: 'mutedTimes'});
  const {field: followUps} = useController({control, name: 'hasFollowUpReminders'});
  const regimen = regimenField.value;
  const isScheduled = hasSchedule(regimen);
  const presets = useNotationPresets(regimen).slice(0, QUICK_PRESET_COUNT);
  const showsPresets =
    storedRegimen === null &&
    QUICK_PRESET_UNITS.includes(regimen.doseUnit) &&
    (!isScheduled || presets.some(preset => isSameRegimen(preset.regimen, regimen)));
  const times = [...new Set(listRegimenTimes(regimen).map(({time}) => time))];
  const remindedTimes = times.filter(time => !mutedTimes.value.includes(time));
  const canRemind = !isScheduled || times.length > 0;
  const isReminding = reminders.value && (!isScheduled || remindedTimes.length > 0);

  return (
    <RowGroup>
      <View>
        <ActionRow
          caption={t('fields.regimen')}
          title={isScheduled ? formatRegimen(regimen, t) : t('detail.chooseSchedule')}
          subtitle={isScheduled ? formatPeriod(regimen, t) : undefined}
          onPress={() => onEditRegimen(regimen)}
        />
        {(showsPresets || fieldState.error) && (
          <View style={styles.addition}>
            {showsPresets && (
              <PresetChips presets={presets} regimen={regimen} onChange={regimenField.onChange} />
            )}
            <ChoiceError message={fieldState.error?.message} />
          </View>
        )}
        {storedRegimen && !isSameRegimen(storedRegimen, regimen) && (
          <DateTimeField
            mode="date"
            label={t('form.changeDate')}
            placeholder={t('form.earliestChange')}
            value={changeDate.value}
            minimumDate={addDays(today, 1)}
            style={styles.changeDate}
            onChange={changeDate.onChange}
            onClear={() => changeDate.onChange(null)}
          />
        )}
      </View>
      {canRemind && (
        <SwitchRow
          title={t('form.intakeReminder')}
          subtitle={
            isReminding && remindedTimes.length < times.length
              ? t('form.someReminders', {times: remindedTimes.join(', ')})
              : undefined
          }
          icon={Bell}
          isOn={isReminding}
          onChange={isOn => {
            reminders.onChange(isOn);
            mutedTimes.onChange([]);
          }}
        />
      )}
      {canRemind && (
        <SwitchRow
          title={t('form.followUps')}
          subtitle={t('form.followUpsHint')}
          icon={BellRing}
          isOn={isReminding && followUps.value}
          isDisabled={!isReminding}
          onChange={followUps.onChange}
        />
      )}
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  addition: {gap: SPACING.chip, paddingHorizontal: SPACING.row, paddingBottom: SPACING.card},
  changeDate: {paddingHorizontal: SPACING.row},
});
