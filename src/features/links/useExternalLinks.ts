import {useTranslation} from 'react-i18next';

import {useDependencies} from '../../shared/dependencies/DependenciesContext';
import type {Coordinates} from '../../shared/dependencies/deviceServices';
import type {OutgoingMessage} from '../../shared/dependencies/fileServices';
import {useShowToast} from '../../shared/ui/feedback/ToastProvider';

type ExternalLinks = {
  dialNumber: (phoneNumber: string) => void;
  composeEmail: (address: string, message?: OutgoingMessage) => void;
  shareMessage: (message: OutgoingMessage) => void;
  /** Refuses every scheme but http and https, since addresses come from imported data. */
  openWebsite: (url: string) => void;
  openDirections: (destination: Coordinates, label: string) => void;
  openAddressDirections: (address: string) => void;
  openAppSettings: () => void;
};

/** RFC 6068 requires CRLF line breaks in the body. */
const formatMailtoUrl = (address: string, message?: OutgoingMessage): string => {
  const url = `mailto:${encodeURIComponent(address).replace('%40', '@')}`;
  if (!message) {
    return url;
  }
  const body = message.body.replaceAll('\n', '\r\n');
  return `${url}?subject=${encodeURIComponent(message.subject)}&body=${encodeURIComponent(body)}`;
};

/** Hands off to other apps, and shows a message when none can take the link. */
export const useExternalLinks = (): ExternalLinks => {
  const {t} = useTranslation('common');
  const {fileSharing, urlLauncher} = useDependencies();
  const showToast = useShowToast();
  const showFailure = (): void => showToast(t('linkFailed'), 'danger');
  const openUrl = (url: string): Promise<void> => urlLauncher.openUrl(url).catch(showFailure);

  return {
    dialNumber: phoneNumber => openUrl(`tel:${phoneNumber.replace(/[^+\d]/g, '')}`),
    composeEmail: (address, message) => openUrl(formatMailtoUrl(address, message)),
    shareMessage: message => fileSharing.shareMessage(message).catch(showFailure),
    openWebsite: url => (/^https?:\/\//i.test(url) ? openUrl(url) : showFailure()),
    openDirections: (destination, label) =>
      urlLauncher.openDirections(destination, label).catch(showFailure),
    openAddressDirections: address => urlLauncher.openAddressDirections(address).catch(showFailure),
    openAppSettings: () => urlLauncher.openAppSettings().catch(showFailure),
  };
};
