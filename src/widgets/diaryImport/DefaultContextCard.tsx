import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {GLUCOSE_CONTEXTS, type GlucoseContext} from '../../features/diaries/diaryEntry';
import {AppText} from '../../shared/ui/AppText';
import {ChoiceChip} from '../../shared/ui/buttons/ChoiceChip';
import {Card} from '../../shared/ui/layout/Card';
import {WrapRow} from '../../shared/ui/layout/WrapRow';

type DefaultContextCardProps = {
  value: GlucoseContext | null;
  onChange: (context: GlucoseContext) => void;
};

export const DefaultContextCard = ({value, onChange}: DefaultContextCardProps): ReactElement => {
  const {t} = useTranslation(['reports', 'diaries']);
  return (
    <Card>
      <AppText>{t('import.defaultContext')}</AppText>
      <WrapRow role="radiogroup" aria-label={t('columns.context')}>
        {GLUCOSE_CONTEXTS.map(context => (
          <ChoiceChip
            key={context}
            role="radio"
            title={t(`diaries:contexts.${context}`)}
            isChecked={context === value}
            onPress={() => onChange(context)}
          />
        ))}
      </WrapRow>
    </Card>
  );
};
