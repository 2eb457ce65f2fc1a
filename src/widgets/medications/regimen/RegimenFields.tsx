import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {listPhaseSpans, MAX_PHASE_COUNT} from '../../../features/medications/regimen/regimen';
import {appendPhase} from '../../../features/medications/regimen/regimenEdits';
import type {RegimenDraft} from '../../../features/medications/regimen/useRegimenDraft';
import {Button} from '../../../shared/ui/buttons/Button';
import {PeriodCard} from './PeriodCard';
import {PhaseCard} from './PhaseCard';
import {PresetCard} from './PresetCard';

type RegimenFieldsProps = {draft: RegimenDraft};

/** No frequency is preselected, since a weekly medicine taken daily can be fatal. */
export const RegimenFields = ({draft}: RegimenFieldsProps): ReactElement => {
  const {t} = useTranslation('medications');
  const {regimen, validRegimen, setRegimen} = draft;
  const phaseCount = regimen.phases.length;
  const spans = validRegimen ? listPhaseSpans(validRegimen) : [];
  return (
    <>
      {phaseCount <= 1 && <PresetCard draft={draft} />}
      {Array.from({length: Math.max(phaseCount, 1)}, (_, index) => (
        <PhaseCard
          key={index}
          draft={draft}
          phaseIndex={index}
          firstDate={spans.at(index)?.firstDate}
        />
      ))}
      {phaseCount > 0 && phaseCount < MAX_PHASE_COUNT && (
        <Button
          title={t('regimen.addStep')}
          icon={Plus}
          variant="link"
          onPress={() => setRegimen(appendPhase(regimen))}
        />
      )}
      {phaseCount > 0 && <PeriodCard draft={draft} />}
    </>
  );
};
