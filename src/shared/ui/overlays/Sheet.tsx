import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {NavigationContext} from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import {type ReactElement, type ReactNode, useContext, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {CONTROL_HEIGHT, RADIUS, SPACING} from '../../theme/metrics';
import {useTheme} from '../../theme/ThemeContext';
import {AppText} from '../AppText';
import {IconButton} from '../buttons/IconButton';
import {Decoration} from '../layout/Decoration';
import {IsInsideSheetContext} from './OverlayContext';
import {OverlayPortal} from './OverlayPortal';
import {SheetBackdrop} from './SheetBackdrop';
import {useOverlay} from './useOverlay';

const ANIMATION = {duration: 260};
/** Above this scale, a medicine's name breaks in the middle of a word. */
const MAX_TITLE_SCALE = 1.4;

type SheetProps = {
  title: string;
  isOpen: boolean;
  /** False for a picker wheel, whose vertical swipes would drag the sheet. */
  isDraggable?: boolean;
  onClose: () => void;
  /** Rendered in a portal, without the screen's navigation context. Keep typed text in a child's state. */
  children: ReactNode;
};

export const Sheet = ({
  title,
  isOpen,
  isDraggable = true,
  onClose,
  children,
}: SheetProps): ReactElement | null => {
  const {t} = useTranslation('common');
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const sheetRef = useRef<BottomSheet>(null);
  const {isTopmost, titleRef} = useOverlay(isOpen, onClose);
  const [isMounted, setIsMounted] = useState(isOpen);
  // Reopening during the closing animation must not show a form that was already submitted.
  const [opening, setOpening] = useState({isOpen, count: 0});
  if (opening.isOpen !== isOpen) {
    setOpening({isOpen, count: opening.count + Number(isOpen)});
  }

  useEffect(() => {
    if (isOpen) {
      setIsMounted(true);
      sheetRef.current?.expand();
    }
  }, [isOpen]);

  useEffect(() => {
    if (isMounted && !isOpen) {
      sheetRef.current?.close();
      const timer = setTimeout(() => setIsMounted(false), ANIMATION.duration);
      return () => clearTimeout(timer);
    }
  }, [isMounted, isOpen]);

  // A notification can open another screen while the sheet is open.
  useEffect(
    () => (isOpen ? navigation?.addListener('blur', onClose) : undefined),
    [isOpen, navigation, onClose],
  );

  if (!isMounted) {
    return null;
  }
  return (
    <OverlayPortal>
      <View
        aria-hidden={!isTopmost}
        collapsable={false}
        style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={title}
          enablePanDownToClose
          enableContentPanningGesture={isDraggable}
          keyboardBlurBehavior="restore"
          animationConfigs={ANIMATION}
          topInset={insets.top + SPACING.gutter}
          backdropComponent={SheetBackdrop}
          backgroundComponent={null}
          handleComponent={null}
          style={[styles.sheet, {backgroundColor: colors.surface}]}
          onClose={() => isOpen && onClose()}>
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View
              role="dialog"
              aria-label={title}
              onAccessibilityEscape={onClose}
              style={[styles.content, {paddingBottom: insets.bottom + SPACING.card}]}>
              {isDraggable && (
                <View style={[styles.handle, {backgroundColor: colors.surfaceStrong}]} />
              )}
              <View style={styles.header}>
                <Decoration>
                  <View style={styles.spacer} />
                </Decoration>
                <View ref={titleRef} accessible role="heading" style={styles.title}>
                  <AppText variant="sheetTitle" maxFontSizeMultiplier={MAX_TITLE_SCALE} isCentered>
                    {title}
                  </AppText>
                </View>
                <IconButton icon={X} label={t('close')} onPress={onClose} />
              </View>
              <IsInsideSheetContext key={opening.count} value>
                {children}
              </IsInsideSheetContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </OverlayPortal>
  );
};

const styles = StyleSheet.create({
  closing: {pointerEvents: 'none'},
  sheet: {borderTopLeftRadius: RADIUS.control, borderTopRightRadius: RADIUS.control},
  content: {gap: SPACING.gutter, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.card},
  handle: {
    position: 'absolute',
    top: SPACING.chip,
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: RADIUS.full,
  },
  header: {flexDirection: 'row', alignItems: 'center'},
  spacer: {width: CONTROL_HEIGHT},
  title: {flex: 1},
});
