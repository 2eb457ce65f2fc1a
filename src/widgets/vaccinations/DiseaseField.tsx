import {DISEASE_CODES} from '@apobell/contract/vaccines';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {formatDiseaseNames} from '../../features/vaccinations/diseases';
import {Button} from '../../shared/ui/buttons/Button';
import {ChoiceChip} from '../../shared/ui/buttons/ChoiceChip';
import {FieldButton} from '../../shared/ui/fields/FieldButton';
import {FieldFrame} from '../../shared/ui/fields/FieldFrame';
import {WrapRow} from '../../shared/ui/layout/WrapRow';
import {Sheet} from '../../shared/ui/overlays/Sheet';

type DiseaseFieldProps = {diseaseCodes: string[]; onChange: (diseaseCodes: string[]) => void};

export const DiseaseField = ({diseaseCodes, onChange}: DiseaseFieldProps): ReactElement => {
  const {t} = useTranslation('vaccinations');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t('edit.diseases');
  const closeSheet = (): void => setIsSheetOpen(false);
  const toggleDisease = (code: string): void =>
    onChange(
      diseaseCodes.includes(code)
        ? diseaseCodes.filter(other => other !== code)
        : [...diseaseCodes, code],
    );

  return (
    <FieldFrame label={label}>
      <FieldButton
        label={label}
        text={formatDiseaseNames(diseaseCodes, t) || null}
        icon={ChevronDown}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet title={t('edit.diseasesTitle')} isOpen={isSheetOpen} onClose={closeSheet}>
        <WrapRow>
          {DISEASE_CODES.map(code => (
            <ChoiceChip
              key={code}
              role="checkbox"
              title={t(`diseases.${code}`)}
              isChecked={diseaseCodes.includes(code)}
              onPress={() => toggleDisease(code)}
            />
          ))}
        </WrapRow>
        <Button title={t('done', {ns: 'common'})} onPress={closeSheet} />
      </Sheet>
    </FieldFrame>
  );
};
