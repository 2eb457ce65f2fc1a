import type {ReactElement} from 'react';

import {ChoiceChip} from '../../shared/ui/buttons/ChoiceChip';
import {Card} from '../../shared/ui/layout/Card';
import {ChoiceGroup} from '../diaries/form/ChoiceGroup';

type QuestionCardProps<Value> = {
  question: string;
  options: {value: Value; title: string}[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};

export const QuestionCard = <Value,>({
  question,
  options,
  value,
  onChange,
}: QuestionCardProps<Value>): ReactElement => (
  <Card>
    <ChoiceGroup label={question} role="radiogroup">
      {options.map(option => (
        <ChoiceChip
          key={option.title}
          role="radio"
          title={option.title}
          isChecked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChoiceGroup>
  </Card>
);
