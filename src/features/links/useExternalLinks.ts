import {useTranslation} from 'react-i18next';

import {useDependencies} from '../../shared/dependencies/DependenciesContext';
import type {Coordinates} from '../../shared/dependencies/deviceServices';
import {useShowToast} from '../../shared/ui/feedback/ToastProvider';

type ExternalLinks = {
  dialNumber: (phoneNumber: string) => void;
  composeEmail: (address: string) => void;
  /** Refuses every scheme but http and https, since addresses come from imported data. */
  openWebsite: (url: string) => void;
  openDirections: (destination: Coordinates, label: string) => void;
  openAddressDirections: (address: string) => void;
  openAppSettings: () => void;
};

/** Hands off to other apps, and shows a message when none can take the link. */
export const useExternalLinks = (): ExternalLinks => {
  const {t} = useTranslation('common');
  const {urlLauncher} = useDependencies();
  const showToast = useShowToast();
  const showFailure = (): void => showToast(t('linkFailed'), 'danger');
  const openUrl = (url: string): Promise<void> => urlLauncher.openUrl(url).catch(showFailure);

  return {
    dialNumber: phoneNumber => openUrl(`tel:${phoneNumber.replace(/[^+\d]/g, '')}`),
    composeEmail: address => openUrl(`mailto:${encodeURIComponent(address).replace('%40', '@')}`),
    openWebsite: url => (/^https?:\/\//i.test(url) ? openUrl(url) : showFailure()),
    openDirections: (destination, label) =>
      urlLauncher.openDirections(destination, label).catch(showFailure),
    openAddressDirections: address => urlLauncher.openAddressDirections(address).catch(showFailure),
    openAppSettings: () => urlLauncher.openAppSettings().catch(showFailure),
  };
};
