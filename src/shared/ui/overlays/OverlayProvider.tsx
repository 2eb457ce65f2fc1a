import {PortalProvider} from '@gorhom/portal';
import {type PropsWithChildren, type ReactElement, type RefObject, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {useDependencies} from '../../dependencies/DependenciesContext';
import {TRANSITION_DURATION_MS} from '../../theme/metrics';
import {type OverlayRegistry, OverlayRegistryContext, TopOverlayContext} from './OverlayContext';

/** Hosts sheets and dialogs inside the app's own view tree, where the app lock can cover them. */
export const OverlayProvider = ({children}: PropsWithChildren): ReactElement => {
  const {screenReader} = useDependencies();
  const [overlayIds, setOverlayIds] = useState<string[]>([]);

  const registry = useMemo((): OverlayRegistry => {
    let lastTrigger: RefObject<View | null> | undefined;
    return {
      setTrigger: trigger => {
        lastTrigger = trigger;
      },
      registerOverlay: id => {
        const trigger = lastTrigger;
        setOverlayIds(ids => [id, ...ids]);
        return () => {
          setOverlayIds(ids => ids.filter(otherId => otherId !== id));
          // The trigger can take the focus only after the screen is exposed again.
          setTimeout(
            () => trigger?.current && screenReader.moveFocus(trigger.current),
            TRANSITION_DURATION_MS,
          );
        };
      },
    };
  }, [screenReader]);

  return (
    <OverlayRegistryContext value={registry}>
      <TopOverlayContext value={overlayIds[0]}>
        <PortalProvider>
          <View aria-hidden={overlayIds.length > 0} collapsable={false} style={styles.content}>
            {children}
          </View>
        </PortalProvider>
      </TopOverlayContext>
    </OverlayRegistryContext>
  );
};

const styles = StyleSheet.create({
  content: {flex: 1},
});
