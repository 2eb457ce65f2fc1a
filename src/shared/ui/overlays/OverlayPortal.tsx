import {Portal} from '@gorhom/portal';
import {Fragment, type PropsWithChildren, type ReactElement, useId} from 'react';

/** The host renders portals as an unkeyed list, where removing one would remount those after it. */
export const OverlayPortal = ({children}: PropsWithChildren): ReactElement => {
  const key = useId();
  return (
    <Portal>
      <Fragment key={key}>{children}</Fragment>
    </Portal>
  );
};
