import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {describeMatch, formatReplacementOffer} from '../../../features/medications/packs/matchText';
import type {MedicationMatch} from '../../../features/medications/packs/packMatches';
import {AppText} from '../../../shared/ui/AppText';
import {Button} from '../../../shared/ui/buttons/Button';
import {Banner} from '../../../shared/ui/feedback/Banner';

type OverlapOptionsProps = {
  matches: MedicationMatch[];
  onReplace: (match: MedicationMatch) => void;
  onSaveBoth: () => void;
};

export const OverlapOptions = ({
  matches,
  onReplace,
  onSaveBoth,
}: OverlapOptionsProps): ReactElement => {
  const {t} = useTranslation('packs');
  return (
    <>
      {matches.map(match => (
        <Fragment key={match.medication.id}>
          <Banner tone="warning" message={describeMatch(match, t)} />
          {match.canReplace && (
            <Button title={formatReplacementOffer(match, t)} onPress={() => onReplace(match)} />
          )}
        </Fragment>
      ))}
      <AppText variant="metadata" color="textSecondary" isCentered>
        {t('overlap.note')}
      </AppText>
      <Button variant="secondary" title={t('overlap.saveBoth')} onPress={onSaveBoth} />
    </>
  );
};
