import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';

import type {ConfirmationRequest} from '../../../shared/ui/overlays/ConfirmationDialog';
import {useConfirmation} from '../../../shared/ui/overlays/ConfirmationProvider';

type DiscardGuard = {
  /** Lets the next navigation leave the screen. Call it after saving or deleting. */
  releaseGuard: () => void;
  /** Releases the guard and goes back. */
  closeForm: () => void;
};

/** Asks before Back, the swipe gesture or any other navigation discards unsaved input. */
export const useDiscardGuard = (
  hasUnsavedInput: boolean,
  question?: ConfirmationRequest,
): DiscardGuard => {
  const {t} = useTranslation('common');
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isReleased = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({data}) => {
    const canLeave =
      isReleased.current ||
      (await requestConfirmation(
        question ?? {
          title: t('discard.title'),
          message: t('discard.message'),
          confirmTitle: t('discard.confirm'),
          cancelTitle: t('discard.cancel'),
        },
      ));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  const releaseGuard = (): void => {
    isReleased.current = true;
  };
  return {
    releaseGuard,
    closeForm: () => {
      releaseGuard();
      navigation.goBack();
    },
  };
};
