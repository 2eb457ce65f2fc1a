import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {PackScanState} from '../../features/scanner/usePackScan';
import {Banner} from '../../shared/ui/feedback/Banner';

type ScanStatusProps = {
  state: PackScanState;
  onRetry: () => void;
  onSearchByName?: () => void;
};

export const ScanStatus = ({state, onRetry, onSearchByName}: ScanStatusProps): ReactElement => {
  const {t} = useTranslation(['scanner', 'common']);
  switch (state.kind) {
    case 'scanning':
      return <Banner icon={ScanBarcode} message={t('hint')} />;
    case 'lookingUp':
      return <Banner icon={Search} message={t('lookingUp')} />;
    case 'matched':
      return state.matches.length > 1 ? (
        <Banner
          message={t('chooser.matchCount', {count: state.matches.length})}
          action={{title: t('chooser.reopen'), onPress: onRetry}}
        />
      ) : (
        <Banner message={t('found', {name: state.matches[0].record.name})} />
      );
    case 'failed':
      return (
        <Banner
          tone="warning"
          title={t(`failure.${state.failure}.title`)}
          message={t(`failure.${state.failure}.message`)}
          action={
            state.failure === 'offline' || state.failure === 'unavailable'
              ? {title: t('common:retry'), onPress: onRetry}
              : onSearchByName && {title: t('searchByName'), onPress: onSearchByName}
          }
        />
      );
  }
};
