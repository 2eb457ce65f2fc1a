import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useState,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useRequiredContext} from '../../react/useRequiredContext';
import {SPACING} from '../../theme/metrics';
import {Toast} from './Toast';
import type {Tone} from './tones';

const MAX_TOAST_COUNT = 5;

type ShowToast = (message: string, tone?: Tone) => void;

type ToastContent = {message: string; tone: Tone};

const ToastContext = createContext<ShowToast | null>(null);

export const useShowToast = (): ShowToast => useRequiredContext(ToastContext, 'ToastContext');

const removeToast = (toasts: ToastContent[], message: string): ToastContent[] =>
  toasts.filter(toast => toast.message !== message);

export const ToastProvider = ({children}: PropsWithChildren): ReactElement => {
  const insets = useSafeAreaInsets();
  const [toasts, setToasts] = useState<ToastContent[]>([]);
  const showToast = useCallback<ShowToast>(
    (message, tone = 'success') =>
      setToasts(current =>
        [{message, tone}, ...removeToast(current, message)].slice(0, MAX_TOAST_COUNT),
      ),
    [],
  );

  return (
    <ToastContext value={showToast}>
      {children}
      <View style={[styles.stack, {top: insets.top + SPACING.chip}]}>
        {toasts.map(({message, tone}) => (
          <Toast
            key={message}
            message={message}
            tone={tone}
            onDismiss={() => setToasts(current => removeToast(current, message))}
          />
        ))}
      </View>
    </ToastContext>
  );
};

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    gap: SPACING.chip,
    pointerEvents: 'box-none',
  },
});
