import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {
  DraftQuestion,
  DraftSubmission,
} from '../../../features/medications/form/medicationEditing';
import {Sheet} from '../../../shared/ui/overlays/Sheet';
import {ActionRow} from '../../../shared/ui/rows/ActionRow';
import {ChangeStartOptions} from '../ChangeStartOptions';

type DraftQuestionSheetProps = {
  question: DraftQuestion;
  isOpen: boolean;
  onAnswer: (answer: DraftSubmission['answers']) => void;
  onClose: () => void;
};

export const DraftQuestionSheet = ({
  question,
  isOpen,
  onAnswer,
  onClose,
}: DraftQuestionSheetProps): ReactElement => {
  const {t} = useTranslation('medications');
  const isCorrection = question.kind === 'correction';
  return (
    <Sheet
      title={t(isCorrection ? 'correction.title' : 'change.title')}
      isOpen={isOpen}
      onClose={onClose}>
      {isCorrection ? (
        <View>
          <ActionRow
            title={t(`correction.${question.date}`)}
            subtitle={t('correction.hint')}
            isCompact
            onPress={() => onAnswer({correctsPast: true})}
          />
          <ActionRow
            title={t('correction.fromNow')}
            subtitle={t('correction.fromNowHint')}
            isCompact
            onPress={() => onAnswer({correctsPast: false})}
          />
        </View>
      ) : (
        <ChangeStartOptions
          review={question.review}
          onSelect={confirmedStart => onAnswer({confirmedStart})}
        />
      )}
    </Sheet>
  );
};
