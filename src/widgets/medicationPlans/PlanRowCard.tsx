import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {PlanRowReview} from '../../features/medicationPlans/planReview';
import {listReplacedTexts} from '../../features/medicationPlans/planWording';
import {isUnanswered} from '../../features/medicationPlans/rowQuestions';
import {getRowTitle} from '../../features/medicationPlans/rowReview';
import {RADIUS, SPACING} from '../../shared/theme/metrics';
import {useTheme} from '../../shared/theme/ThemeContext';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/buttons/Button';
import {Icon} from '../../shared/ui/Icon';
import {Card} from '../../shared/ui/layout/Card';
import {WrapRow} from '../../shared/ui/layout/WrapRow';
import {ChangeBadge} from './ChangeBadge';
import {PlanWording} from './PlanWording';
import {QuestionPrompt} from './QuestionPrompt';
import {RowSchedule} from './RowSchedule';

type PlanRowCardProps = {
  review: PlanRowReview;
  isLoadingNames: boolean;
  /** Shown once the row's questions are answered. */
  dosePreview: ReactNode;
  onAnswer: (questionId: string, answer: boolean) => void;
  onEdit: () => void;
};

export const PlanRowCard = ({
  review,
  isLoadingNames,
  dosePreview,
  onAnswer,
  onEdit,
}: PlanRowCardProps): ReactElement => {
  const {t} = useTranslation('medicationPlans');
  const {colors} = useTheme();
  const {row, rowIndex, change, stored, questions, notices, overlaps} = review;
  const rowNumber = rowIndex + 1;
  // Each answer decides what follows it, and the names decide the questions.
  const openIndex = questions.findIndex(isUnanswered);
  const shownQuestions = openIndex < 0 ? questions : questions.slice(0, openIndex + 1);
  const isDecided = openIndex < 0 && !isLoadingNames;
  const warnings = [
    ...overlaps.map(({name, substances}) =>
      t('overlap.row', {name, substances: substances.join(', ')}),
    ),
    ...notices.flatMap(notice =>
      notice === 'unnamed' || !isDecided ? [] : t(`notices.${notice}`),
    ),
  ];
  const replacedTexts =
    stored?.source && change === 'changed' ? listReplacedTexts(row, stored.source.row) : [];
  return (
    <Card>
      <WrapRow style={styles.heading}>
        <AppText role="heading" variant="rowTitle">
          {getRowTitle(review)}
        </AppText>
        <ChangeBadge change={change} />
      </WrapRow>
      <PlanWording row={row} />
      {replacedTexts.length > 0 && (
        <AppText variant="metadata" color="textSecondary">
          {t('row.earlierWording', {text: replacedTexts.join(' · ')})}
        </AppText>
      )}
      {!isLoadingNames &&
        shownQuestions.map(question => (
          <View
            key={question.id}
            style={[
              styles.question,
              {borderColor: isUnanswered(question) ? colors.warning : colors.surfaceStrong},
            ]}>
            <QuestionPrompt question={question} review={review} onAnswer={onAnswer} />
          </View>
        ))}
      <RowSchedule review={review} rowNumber={rowNumber} onPress={onEdit} />
      {isDecided && change !== 'unchanged' && dosePreview}
      {[...new Set(warnings)].map(warning => (
        <View key={warning} style={styles.notice}>
          <Icon icon={TriangleAlert} color="warning" size={18} />
          <AppText variant="chip" color="warning">
            {warning}
          </AppText>
        </View>
      ))}
      {notices.includes('unnamed') && !isLoadingNames && (
        <Button
          variant="tinted"
          title={t('notices.unnamed')}
          label={t('row.nameLabel', {number: rowNumber})}
          onPress={onEdit}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  heading: {justifyContent: 'space-between'},
  question: {padding: SPACING.gutter, borderWidth: 1.5, borderRadius: RADIUS.cell},
  notice: {flexDirection: 'row', gap: SPACING.chip},
});
