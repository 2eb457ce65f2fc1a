import type {ReactElement} from 'react';

import {AppText} from '../../../shared/ui/AppText';
import {useAnnouncement} from '../../../shared/ui/feedback/useAnnouncement';

type ChoiceErrorProps = {message: string | undefined};

export const ChoiceError = ({message}: ChoiceErrorProps): ReactElement | null => {
  useAnnouncement(message);
  return message === undefined ? null : (
    <AppText variant="caption" color="danger">
      {message}
    </AppText>
  );
};
