import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {type ReactElement, type ReactNode, useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useTheme} from '../../theme/ThemeContext';
import {ScreenHeader, type ScreenHeaderProps} from './ScreenHeader';

export type ScreenProps = ScreenHeaderProps & {
  /** `surface` for list pages; `background` for pages of cards. */
  background?: 'surface' | 'background';
  children: ReactNode;
};

/** A page with a header, inside the safe area. Its content scrolls by itself. */
export const Screen = ({
  background = 'background',
  children,
  ...headerProps
}: ScreenProps): ReactElement => {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };

  return (
    <View style={[styles.fill, safeArea, {backgroundColor: colors[background]}]}>
      <ScreenHeader {...headerProps} />
      <View style={styles.fill}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
});
