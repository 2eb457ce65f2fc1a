import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useState,
} from 'react';

import {useRequiredContext} from '../../react/useRequiredContext';
import {ConfirmationDialog, type ConfirmationRequest} from './ConfirmationDialog';

type RequestConfirmation = (request: ConfirmationRequest) => Promise<boolean>;

type PendingConfirmation = {request: ConfirmationRequest; resolve: (isConfirmed: boolean) => void};

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

export const useConfirmation = (): RequestConfirmation =>
  useRequiredContext(ConfirmationContext, 'ConfirmationContext');

export const ConfirmationProvider = ({children}: PropsWithChildren): ReactElement => {
  const [pending, setPending] = useState<PendingConfirmation | null>(null);
  const requestConfirmation = useCallback<RequestConfirmation>(
    request => new Promise(resolve => setPending({request, resolve})),
    [],
  );

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {pending && (
        <ConfirmationDialog
          {...pending.request}
          onAnswer={isConfirmed => {
            setPending(null);
            pending.resolve(isConfirmed);
          }}
        />
      )}
    </ConfirmationContext>
  );
};
