import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {MedicationControl} from '../../../features/medications/form/useMedicationForm';
import type {MedicationMatch} from '../../../features/medications/packs/packMatches';
import type {OverlapCheck} from '../../../features/medications/packs/useOverlapCheck';
import type {ScannedPack} from '../../../features/products/productRouteParams';
import {Sheet} from '../../../shared/ui/overlays/Sheet';
import {OverlapOptions} from './OverlapOptions';
import {PackReplacementForm} from './PackReplacementForm';
import {ProductMatchBanners} from './ProductMatchBanners';

type PackComparisonProps = {
  control: MedicationControl;
  /** Absent for a medication that is typed. */
  pack?: ScannedPack;
  overlapCheck: OverlapCheck;
  onReplaced: () => void;
};

/** Compares the medication form with the list: when a product is chosen, and before saving. */
export const PackComparison = ({
  control,
  pack,
  overlapCheck,
  onReplaced,
}: PackComparisonProps): ReactElement => {
  const {t} = useTranslation('packs');
  const [selectedMatch, setSelectedMatch] = useState<MedicationMatch>();
  const [isReplacementOpen, setIsReplacementOpen] = useState(false);

  const openReplacement = (match: MedicationMatch): void => {
    overlapCheck.closeQuestion();
    setSelectedMatch(match);
    setIsReplacementOpen(true);
  };

  return (
    <>
      {pack && <ProductMatchBanners control={control} pack={pack} onReplace={openReplacement} />}
      <Sheet
        title={t('overlap.title')}
        isOpen={overlapCheck.isQuestionOpen}
        onClose={overlapCheck.closeQuestion}>
        <OverlapOptions
          matches={overlapCheck.matches}
          onReplace={openReplacement}
          onSaveBoth={overlapCheck.confirmDraft}
        />
      </Sheet>
      <Sheet
        title={t('replacement.title')}
        isOpen={isReplacementOpen}
        onClose={() => setIsReplacementOpen(false)}>
        {pack && selectedMatch && (
          <PackReplacementForm
            match={selectedMatch}
            pack={pack}
            note={t('replacement.formInput')}
            onSaved={onReplaced}
          />
        )}
      </Sheet>
    </>
  );
};
