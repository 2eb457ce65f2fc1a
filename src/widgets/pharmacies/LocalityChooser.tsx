import type {Locality} from '@apobell/contract/pharmacies';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAnnouncement} from '../../shared/ui/feedback/useAnnouncement';
import {Gutter} from '../../shared/ui/layout/Gutter';
import {SectionHeading} from '../../shared/ui/layout/SectionHeading';
import {Sheet} from '../../shared/ui/overlays/Sheet';
import {LocalityOptions} from './LocalityOptions';

type LocalityChooserProps = {
  localities: Locality[];
  /** A sheet would interrupt typing, so the matches are listed inline until the text is submitted. */
  isSheetOpen: boolean;
  onChoose: (locality: Locality) => void;
  onCloseSheet: () => void;
};

export const LocalityChooser = ({
  localities,
  isSheetOpen,
  onChoose,
  onCloseSheet,
}: LocalityChooserProps): ReactElement => {
  const {t} = useTranslation('pharmacies');
  const [{correction, pharmacyId}] = localities;
  const title = correction
    ? t('search.confirmPlace')
    : t(pharmacyId ? 'search.choosePharmacy' : 'search.choosePlace');
  useAnnouncement(title);
  const options = <LocalityOptions localities={localities} onChoose={onChoose} />;
  return (
    <>
      {!isSheetOpen && (
        <>
          <SectionHeading title={title} />
          <Gutter>{options}</Gutter>
        </>
      )}
      <Sheet title={title} isOpen={isSheetOpen} onClose={onCloseSheet}>
        {options}
      </Sheet>
    </>
  );
};
