import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {MedicationControl} from '../../../features/medications/form/useMedicationForm';
import {describeMatch, formatReplacementOffer} from '../../../features/medications/packs/matchText';
import {useProductMatches} from '../../../features/medications/packs/packHooks';
import type {MedicationMatch} from '../../../features/medications/packs/packMatches';
import type {ScannedPack} from '../../../features/products/productRouteParams';
import {Banner} from '../../../shared/ui/feedback/Banner';
import {Gutter} from '../../../shared/ui/layout/Gutter';
import {PackExpiryBanner} from '../../products/PackExpiryBanner';

type ProductMatchBannersProps = {
  control: MedicationControl;
  pack: ScannedPack;
  onReplace: (match: MedicationMatch) => void;
};

export const ProductMatchBanners = ({
  control,
  pack: {product, expiryDate},
  onReplace,
}: ProductMatchBannersProps): ReactElement => {
  const {t} = useTranslation('packs');
  const matches = useProductMatches(control, product);
  return (
    <>
      {expiryDate && (
        <Gutter>
          <PackExpiryBanner expiryDate={expiryDate} />
        </Gutter>
      )}
      {matches.map(match => (
        <Gutter key={match.medication.id}>
          <Banner
            tone="warning"
            message={describeMatch(match, t)}
            action={
              match.canReplace
                ? {title: formatReplacementOffer(match, t), onPress: () => onReplace(match)}
                : undefined
            }
          />
        </Gutter>
      ))}
    </>
  );
};
