import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Medication} from '../../../features/medications/medication';
import {describeMatch} from '../../../features/medications/packs/matchText';
import {matchPack} from '../../../features/medications/packs/packMatches';
import {getNameWithStrength} from '../../../features/medications/productPrefill';
import type {ScannedPack} from '../../../features/products/productRouteParams';
import {Button} from '../../../shared/ui/buttons/Button';
import {Banner} from '../../../shared/ui/feedback/Banner';
import {Sheet} from '../../../shared/ui/overlays/Sheet';
import {PackReplacementForm} from './PackReplacementForm';

type RefillScanProps = {
  medication: Medication;
  /** What the scanner returned last. */
  pack?: ScannedPack;
  onScan: () => void;
  onSaved: () => void;
};

/** Restocks from a scanned pack, or says why the pack does not continue the medication. */
export const RefillScan = ({medication, pack, onScan, onSaved}: RefillScanProps): ReactElement => {
  const {t} = useTranslation('packs');
  const [dismissedPack, setDismissedPack] = useState<ScannedPack>();
  const match = pack && matchPack(pack.product, medication);
  const reason = match ? describeMatch(match, t) : t('refill.unrelated', {name: medication.name});
  return (
    <>
      <Button variant="tinted" icon={ScanBarcode} title={t('refill.scan')} onPress={onScan} />
      {pack && !match?.canReplace && (
        <Banner
          tone="warning"
          title={t('refill.scanned', {name: getNameWithStrength(pack.product)})}
          message={`${reason} ${t('refill.notAdded')}`}
        />
      )}
      {pack && match?.canReplace && (
        <Sheet
          title={t('replacement.title')}
          isOpen={pack !== dismissedPack}
          onClose={() => setDismissedPack(pack)}>
          <PackReplacementForm match={match} pack={pack} onSaved={onSaved} />
        </Sheet>
      )}
    </>
  );
};
