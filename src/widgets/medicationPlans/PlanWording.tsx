import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import type {PlanMedication} from '../../features/medicationPlans/medicationPlan';
import {formatPlanDosage, formatSubstances} from '../../features/medicationPlans/planWording';
import {formatWeekday} from '../../shared/datetime/dateFormat';
import {SPACING} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {WrapRow} from '../../shared/ui/layout/WrapRow';

type PlanWordingProps = {row: PlanMedication};

/** Every field of a row, as the plan words it. */
export const PlanWording = ({row}: PlanWordingProps): ReactElement => {
  const {t, i18n} = useTranslation('medicationPlans');
  const {fontScale} = useWindowDimensions();
  const {weekday} = row;
  const weekdayName = /^[1-7]$/.test(weekday ?? '')
    ? formatWeekday(Number(weekday), 'weekday', i18n.language)
    : weekday;
  const identity = [row.name, formatSubstances(row), row.form, row.pzn && `PZN ${row.pzn}`];
  const lines = [
    [t(`wording.${row.kind}`), identity.filter(Boolean).join(' · ')],
    [t('wording.weekday'), weekdayName],
    [t('wording.dosage'), formatPlanDosage(row)],
    [t('wording.instructions'), [row.instructions, row.additionalText].filter(Boolean).join('\n')],
    [t('wording.reason'), row.reason],
  ].filter(([, text]) => text);

  return (
    <View style={styles.lines}>
      {lines.map(([label, text]) => (
        <WrapRow key={label} accessible style={styles.line}>
          <AppText color="textSecondary" style={{minWidth: 88 * fontScale}}>
            {label}
          </AppText>
          <AppText style={[styles.text, {flexBasis: 160 * fontScale}]}>{text}</AppText>
        </WrapRow>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  lines: {gap: SPACING.tight},
  line: {alignItems: 'flex-start', rowGap: 0},
  text: {flexGrow: 1},
});
