import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {formatDose} from '../../features/medications/doseFormat';
import type {DueDose} from '../../features/medications/intakes/dueDoses';
import type {ChangeReview, StartOption} from '../../features/medications/timeline/changeReview';
import {formatEffectiveTime} from '../../features/medications/timeline/timeFormat';
import {formatDate} from '../../shared/datetime/dateFormat';
import type {WallClockTime} from '../../shared/datetime/wallClockTime';
import {joinTexts} from '../../shared/text/joinTexts';
import {RADIUS} from '../../shared/theme/metrics';
import {useTheme} from '../../shared/theme/ThemeContext';
import {AppText} from '../../shared/ui/AppText';
import {ActionRow} from '../../shared/ui/rows/ActionRow';

type ChangeStartOptionsProps = {review: ChangeReview; onSelect: (startsAt: WallClockTime) => void};

/** The content of a sheet: the next doses under each start, so that none changes unnoticed. */
export const ChangeStartOptions = ({
  review: {proposal, alternatives},
  onSelect,
}: ChangeStartOptionsProps): ReactElement => {
  const {t, i18n} = useTranslation('medications');
  const {colors} = useTheme();

  const formatDoseLine = (dose: DueDose): string =>
    joinTexts(
      [
        `${formatDate(dose.date, 'shortWeekdayAndDate', i18n.language)}, ${dose.time}`,
        formatDose(dose, t),
        dose.log && t(`history.states.${dose.log.state}`),
      ],
      ' · ',
    );

  const renderOption = (
    {startsAt, isNow, doses}: StartOption,
    backgroundColor: string,
  ): ReactElement => (
    <View key={startsAt} style={[styles.option, {backgroundColor}]}>
      <ActionRow
        title={
          isNow ? t('change.now') : t('change.from', {start: formatEffectiveTime(startsAt, t)})
        }
        subtitle={doses.map(formatDoseLine).join('\n') || t('change.noDose')}
        onPress={() => onSelect(startsAt)}
      />
    </View>
  );

  return (
    <>
      <AppText color="textSecondary" isCentered>
        {t('change.message')}
      </AppText>
      <AppText variant="chip" color="accent">
        {t('change.proposed')}
      </AppText>
      {renderOption(proposal, colors.accentTint)}
      {alternatives.length > 0 && (
        <AppText variant="chip" color="warning">
          {t('change.alternatives')}
        </AppText>
      )}
      {alternatives.map(option => renderOption(option, colors.surfaceMuted))}
    </>
  );
};

const styles = StyleSheet.create({
  option: {borderRadius: RADIUS.control},
});
