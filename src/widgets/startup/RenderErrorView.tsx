import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useTheme} from '../../shared/theme/ThemeContext';
import {EmptyState} from '../../shared/ui/feedback/EmptyState';

type RenderErrorViewProps = {onRecover: () => void};

export const RenderErrorView = ({onRecover}: RenderErrorViewProps): ReactElement => {
  const {t} = useTranslation('more');
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      style={{backgroundColor: colors.background}}
      contentContainerStyle={[styles.page, {paddingTop: insets.top, paddingBottom: insets.bottom}]}>
      <EmptyState
        icon={LifeBuoy}
        title={t('recovery.title')}
        message={t('recovery.message')}
        action={{title: t('recovery.action'), onPress: onRecover}}
      />
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  page: {flexGrow: 1},
});
