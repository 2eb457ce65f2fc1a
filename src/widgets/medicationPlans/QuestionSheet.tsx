import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {listOpenQuestions, type PlanReview} from '../../features/medicationPlans/planReview';
import {getRowTitle} from '../../features/medicationPlans/rowReview';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/buttons/Button';
import {useAnnouncement} from '../../shared/ui/feedback/useAnnouncement';
import {Sheet} from '../../shared/ui/overlays/Sheet';
import {QuestionPrompt} from './QuestionPrompt';

type QuestionSheetProps = {
  review: PlanReview;
  isOpen: boolean;
  onAnswer: (questionId: string, answer: boolean) => void;
  onClose: () => void;
};

/** Asks the open questions one after another, so that none must be searched for in a long plan. */
export const QuestionSheet = ({
  review,
  isOpen,
  onAnswer,
  onClose,
}: QuestionSheetProps): ReactElement => {
  const {t} = useTranslation('medicationPlans', {keyPrefix: 'questions'});
  const openQuestions = listOpenQuestions(review);
  const question = openQuestions.at(0);
  const row = review.rows.find(({rowIndex}) => rowIndex === question?.rowIndex);
  const title = row ? getRowTitle(row) : t('done');
  useAnnouncement(isOpen ? title : undefined);

  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      <AppText color="textSecondary" isCentered>
        {question ? t('remaining', {count: openQuestions.length}) : t('doneMessage')}
      </AppText>
      {question && row ? (
        <QuestionPrompt key={question.id} question={question} review={row} onAnswer={onAnswer} />
      ) : (
        <Button title={t('backToPlan')} onPress={onClose} />
      )}
    </Sheet>
  );
};
