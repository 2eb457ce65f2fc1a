import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {ResolvedIntake, UsualDose} from '../../../features/diaries/attackIntakes';
import {
  type AttackIntake,
  INTAKE_EFFECTS,
} from '../../../features/diaries/definitions/migraineFields';
import {formatDiaryDose} from '../../../features/diaries/diaryDoses';
import {SPACING} from '../../../shared/theme/metrics';
import {useTheme} from '../../../shared/theme/ThemeContext';
import {AppText} from '../../../shared/ui/AppText';
import {ChoiceChip} from '../../../shared/ui/buttons/ChoiceChip';
import {IconButton} from '../../../shared/ui/buttons/IconButton';
import {WrapRow} from '../../../shared/ui/layout/WrapRow';
import {WallClockField} from './WallClockField';

type AttackIntakeRowProps = ResolvedIntake & {
  /** Distinguishes the labels of several intakes. */
  number: number;
  /** Absent when saving logs no dose. */
  usualDose?: UsualDose;
  error?: string;
  onChange: (changes: Partial<AttackIntake>) => void;
  onRemove: () => void;
};

export const AttackIntakeRow = ({
  intake,
  takenAt,
  loggedDose,
  number,
  usualDose,
  error,
  onChange,
  onRemove,
}: AttackIntakeRowProps): ReactElement => {
  const {t, i18n} = useTranslation('diaries');
  const {colors} = useTheme();
  const dose = loggedDose ?? usualDose;
  const formatLabel = (label: string): string =>
    number === 1 ? label : t('form.numberedLabel', {label, number});

  return (
    <View style={[styles.intake, {borderColor: colors.surfaceStrong}]}>
      <View style={styles.header}>
        <View style={styles.texts}>
          <AppText variant="rowTitle">{dose ? formatDiaryDose(dose, i18n) : intake.name}</AppText>
          {dose && (
            <AppText variant="metadata" color="textSecondary">
              {t(loggedDose ? 'intakes.alreadyLogged' : 'intakes.loggedOnSave')}
            </AppText>
          )}
        </View>
        <IconButton icon={X} label={formatLabel(t('intakes.remove'))} onPress={onRemove} />
      </View>
      <WallClockField
        dateLabel={formatLabel(t('intakes.date'))}
        timeLabel={formatLabel(t('intakes.time'))}
        value={intake.takenAt ?? takenAt}
        error={error}
        onChange={time => onChange({takenAt: time})}
      />
      <AppText color="textSecondary">{t('intakes.effect')}</AppText>
      <WrapRow role="radiogroup">
        {INTAKE_EFFECTS.map(effect => (
          <ChoiceChip
            key={effect}
            role="radio"
            title={t(`effects.${effect}`)}
            label={formatLabel(`${t('intakes.effect')} ${t(`effects.${effect}`)}`)}
            isChecked={effect === intake.effect}
            style={styles.effect}
            onPress={() => onChange({effect: effect === intake.effect ? null : effect})}
          />
        ))}
      </WrapRow>
    </View>
  );
};

const styles = StyleSheet.create({
  intake: {gap: SPACING.chip, paddingBottom: SPACING.card, borderBottomWidth: 1},
  header: {flexDirection: 'row', alignItems: 'center'},
  texts: {flex: 1, gap: 2},
  effect: {flexGrow: 1},
});
