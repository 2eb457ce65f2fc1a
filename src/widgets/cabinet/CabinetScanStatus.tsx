import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useDeletePacks} from '../../features/cabinet/cabinetHooks';
import type {StoredPack} from '../../features/cabinet/cabinetRepository';
import {getExpiryStatus} from '../../features/cabinet/packExpiry';
import {formatPackName, formatUseByDate} from '../../features/cabinet/packText';
import type {ScanOutcome} from '../../features/cabinet/scanSession';
import type {LocalDate} from '../../shared/datetime/localDate';
import {Banner} from '../../shared/ui/feedback/Banner';

type CabinetScanStatusProps = {
  outcome: ScanOutcome | null;
  /** The packs that were added on this screen, the latest first. */
  packs: StoredPack[];
  today: LocalDate;
  onAddOtherPack: (text: string) => void;
  onMerge: () => void;
};

export const CabinetScanStatus = ({
  outcome,
  packs,
  today,
  onAddOtherPack,
  onMerge,
}: CabinetScanStatusProps): ReactElement => {
  const {t} = useTranslation('cabinet');
  const deletion = useDeletePacks();
  if (outcome?.kind === 'unreadable') {
    return <Banner tone="warning" message={t('scan.unreadable')} />;
  }
  const pack = packs.find(({id}) => id === outcome?.packId);
  if (!outcome || !pack) {
    return <Banner icon={ScanBarcode} message={t('scan.hint')} />;
  }

  const name = formatPackName(pack, t);
  if (outcome.kind === 'repeated') {
    return <Banner tone="success" message={t('scan.repeated', {name})} />;
  }
  if (outcome.kind === 'ambiguous') {
    return (
      <Banner
        tone="warning"
        title={t('scan.repeated', {name})}
        message={t('scan.ambiguous')}
        action={{title: t('scan.addOther'), onPress: () => onAddOtherPack(outcome.text)}}
      />
    );
  }
  // The number makes the screen reader speak again for a second pack with the same date.
  const title = t('scan.added', {
    number: packs.length - packs.indexOf(pack),
    dateText: formatUseByDate(pack, today, t),
  });
  const isExpired = getExpiryStatus(pack.useByDate, today) === 'expired';
  return outcome.mayBeDuplicate ? (
    <Banner
      tone="warning"
      title={title}
      message={t('scan.duplicate')}
      action={{title: t('scan.undo'), onPress: () => deletion.mutate([pack.id])}}
    />
  ) : (
    <Banner
      tone={isExpired ? 'danger' : 'success'}
      title={title}
      message={t(pack.useByDate ? 'scan.next' : 'scan.dateMissing')}
      action={outcome.canMerge ? {title: t('scan.merge'), onPress: onMerge} : undefined}
    />
  );
};
