import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MapPin from 'lucide-react-native/icons/map-pin';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Pill from 'lucide-react-native/icons/pill';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {TabParams} from '../../features/navigation/routes';
import {SPACING} from '../../shared/theme/metrics';
import {useTheme} from '../../shared/theme/ThemeContext';
import {AppText} from '../../shared/ui/AppText';
import {Touchable} from '../../shared/ui/buttons/Touchable';
import {Icon} from '../../shared/ui/Icon';
import {TabList} from '../../shared/ui/layout/TabList';

const TAB_ICONS = {
  PharmaciesTab: MapPin,
  MedicinesTab: Pill,
  HealthTab: HeartPulse,
  NewsTab: Newspaper,
  MoreTab: LayoutGrid,
};

export const TabBar = ({state, navigation, insets}: BottomTabBarProps): ReactElement => {
  const {t} = useTranslation('common');
  const {colors} = useTheme();

  return (
    <TabList
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderTopColor: colors.surfaceMuted,
          paddingBottom: insets.bottom,
        },
      ]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textSecondary';
        const selectTab = (): void => {
          // On this event, the stack of a tab that is already selected returns to its root.
          navigation.emit({type: 'tabPress', target: route.key, canPreventDefault: true});
          if (!isSelected) {
            navigation.navigate(name);
          }
        };
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={t(`tabs.${name}`)}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={t(`tabs.${name}`)}
            onPress={selectTab}
            style={styles.tab}>
            <Icon
              icon={TAB_ICONS[name]}
              size={28}
              color={color}
              fill={isSelected ? 'accentTint' : undefined}
            />
            <AppText variant="tabLabel" color={color} maxFontSizeMultiplier={1}>
              {t(`tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </TabList>
  );
};

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', borderTopWidth: 1},
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: SPACING.gutter,
    paddingBottom: SPACING.chip,
  },
});
