import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  formatPlanDosage,
  formatPlanWeekday,
  getFallbackName,
} from '../../features/medicationPlans/planWording';
import type {RowQuestion} from '../../features/medicationPlans/rowQuestions';
import type {RowReview} from '../../features/medicationPlans/rowReview';
import {formatPeriod, formatRegimen} from '../../features/medications/regimen/regimenFormat';
import {joinTexts} from '../../shared/text/joinTexts';
import {SPACING} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {ChoiceChip} from '../../shared/ui/buttons/ChoiceChip';
import {WrapRow} from '../../shared/ui/layout/WrapRow';
import {type LabelledLine, LabelledLines} from './LabelledLines';

type QuestionPromptProps = {
  question: RowQuestion;
  review: RowReview;
  onAnswer: (questionId: string, answer: boolean) => void;
};

/** A question about a row, with the facts that decide it side by side. */
export const QuestionPrompt = ({question, review, onAnswer}: QuestionPromptProps): ReactElement => {
  const {t, i18n} = useTranslation('medicationPlans', {keyPrefix: 'questions'});
  const {t: tMedication} = useTranslation('medications');
  const {id, kind, stored, regimen, answer} = question;
  const {row, medicine, medication, remarks, isUnresolved} = review;
  const schedule = formatRegimen(regimen, tMedication);
  const dosage = joinTexts([formatPlanWeekday(row, i18n.language), formatPlanDosage(row)], ': ');
  const planLine: LabelledLine = [t('onPlan'), joinTexts([dosage, ...remarks], '\n')];
  // The dosages tell medicines of one name apart, such as a rapid and a basal human insulin.
  const nameLines: LabelledLine[] = [
    [t('onPlan'), joinTexts([medicine.name || getFallbackName(row), dosage], '\n')],
    [t('onList'), joinTexts([stored?.name, schedule], '\n')],
  ];
  const lines: Record<typeof kind, LabelledLine[]> = {
    sameMedicine: nameLines,
    replacement: nameLines,
    storedSchedule: [planLine, [t('onList'), schedule]],
    proposedSchedule: [planLine, [t('proposal'), schedule]],
    continuation: [planLine, [t('onList'), formatPeriod(regimen, tMedication)]],
    weeklyException: [planLine, [t('onList'), schedule]],
  };
  const title = t(`${kind}.title`, {name: stored?.name});
  const hint = kind === 'proposedSchedule' && isUnresolved ? t('unresolved') : t(`${kind}.hint`);

  return (
    <View style={styles.prompt}>
      <AppText variant="button">{title}</AppText>
      {answer === undefined && (
        <>
          <LabelledLines lines={lines[kind]} />
          <AppText variant="metadata">{hint}</AppText>
        </>
      )}
      <WrapRow role="radiogroup" aria-label={`${medication.name}: ${title}`}>
        {[true, false].map(value => (
          <ChoiceChip
            key={String(value)}
            role="radio"
            title={t(`${kind}.${value ? 'yes' : 'no'}`)}
            isChecked={answer === value}
            style={styles.choice}
            onPress={() => onAnswer(id, value)}
          />
        ))}
      </WrapRow>
    </View>
  );
};

const styles = StyleSheet.create({
  prompt: {gap: SPACING.chip},
  choice: {flexGrow: 1},
});
