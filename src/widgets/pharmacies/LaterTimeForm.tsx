import {MAX_DAYS_AHEAD} from '@apobell/contract/pharmacies';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {PHARMACY_TIME_ZONE} from '../../features/pharmacies/openingHours';
import {addDays} from '../../shared/datetime/localDate';
import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {toInstant, toLocalDateTime} from '../../shared/datetime/zonedTime';
import {SPACING} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/buttons/Button';
import {ChoiceChip} from '../../shared/ui/buttons/ChoiceChip';
import {DateTimeField} from '../../shared/ui/fields/DateTimeField';
import {WrapRow} from '../../shared/ui/layout/WrapRow';

const PRESETS = [
  {name: 'tonight', dayOffset: 0, time: '23:00'},
  {name: 'tomorrow', dayOffset: 1, time: '10:00'},
] as const;

type LaterTimeFormProps = {
  /** Null stands for the current time. */
  laterTime: Date | null;
  onChange: (laterTime: Date | null) => void;
};

export const LaterTimeForm = ({laterTime, onChange}: LaterTimeFormProps): ReactElement => {
  const {t} = useTranslation('pharmacies');
  const {currentTime} = useCurrentTime();
  const today = toLocalDateTime(currentTime, PHARMACY_TIME_ZONE).date;
  const presets = PRESETS.map(({name, dayOffset, time}) => ({
    title: t(`time.${name}`, {time}),
    instant: toInstant({date: addDays(today, dayOffset), time}, PHARMACY_TIME_ZONE),
  })).filter(preset => preset.instant > currentTime);
  const [draft, setDraft] = useState(() =>
    toLocalDateTime(laterTime ?? presets[0].instant, PHARMACY_TIME_ZONE),
  );
  const draftInstant = toInstant(draft, PHARMACY_TIME_ZONE);
  const isPast = draftInstant <= currentTime;

  return (
    <>
      <WrapRow role="radiogroup" style={styles.presets}>
        {[{title: t('time.now'), instant: null}, ...presets].map(({title, instant}) => (
          <ChoiceChip
            key={title}
            role="radio"
            title={title}
            isChecked={instant?.getTime() === laterTime?.getTime()}
            onPress={() => onChange(instant)}
          />
        ))}
      </WrapRow>
      <DateTimeField
        mode="date"
        label={t('time.date')}
        value={draft.date}
        minimumDate={today}
        maximumDate={addDays(today, MAX_DAYS_AHEAD)}
        onChange={date => setDraft({...draft, date})}
      />
      <DateTimeField
        mode="time"
        label={t('time.time')}
        value={draft.time}
        error={isPast ? t('time.past') : undefined}
        onChange={time => setDraft({...draft, time})}
      />
      <Button title={t('time.apply')} isDisabled={isPast} onPress={() => onChange(draftInstant)} />
    </>
  );
};

const styles = StyleSheet.create({
  presets: {paddingBottom: SPACING.chip},
});
