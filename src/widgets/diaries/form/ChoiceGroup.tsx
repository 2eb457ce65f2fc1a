import type {ReactElement, ReactNode} from 'react';

import {AppText} from '../../../shared/ui/AppText';
import {useAnnouncement} from '../../../shared/ui/feedback/useAnnouncement';
import {WrapRow} from '../../../shared/ui/layout/WrapRow';

type ChoiceGroupProps = {
  label: string;
  role: 'radiogroup' | 'group';
  hint?: string;
  error?: string;
  children: ReactNode;
};

export const ChoiceGroup = ({
  label,
  role,
  hint,
  error,
  children,
}: ChoiceGroupProps): ReactElement => {
  useAnnouncement(error);
  return (
    <>
      <AppText role="heading" variant="rowTitle">
        {label}
      </AppText>
      <WrapRow role={role}>{children}</WrapRow>
      {Boolean(error ?? hint) && (
        <AppText variant="caption" color={error ? 'danger' : 'textSecondary'}>
          {error ?? hint}
        </AppText>
      )}
    </>
  );
};
