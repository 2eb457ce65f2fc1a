import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {CONTROL_HEIGHT, SPACING} from '../../theme/metrics';
import {AppText} from '../AppText';
import {IconButton} from '../buttons/IconButton';

/** The header does not scroll, so a larger title would take the content's height. */
const MAX_TITLE_SCALE = 1.3;
const MAX_PAGE_TITLE_SCALE = 1.15;

export type ScreenHeaderProps = {
  title: string;
  /** A tab root has a page title and no back button. */
  isTabRoot?: boolean;
  headerActions?: ReactNode;
};

export const ScreenHeader = ({
  title,
  isTabRoot = false,
  headerActions,
}: ScreenHeaderProps): ReactElement => {
  const {t} = useTranslation('common');
  const navigation = useNavigation();
  return (
    <View style={[styles.header, isTabRoot && styles.tabRootHeader]}>
      {!isTabRoot && (
        <IconButton
          icon={ChevronLeft}
          color="textPrimary"
          label={t('back')}
          onPress={() => navigation.goBack()}
        />
      )}
      <AppText
        role="heading"
        variant={isTabRoot ? 'pageTitle' : 'navigationTitle'}
        maxFontSizeMultiplier={isTabRoot ? MAX_PAGE_TITLE_SCALE : MAX_TITLE_SCALE}
        style={styles.title}>
        {title}
      </AppText>
      {headerActions}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: CONTROL_HEIGHT,
    paddingRight: SPACING.gutter,
  },
  tabRootHeader: {minHeight: 60, paddingLeft: SPACING.card},
  // The title takes its width first, so that a flexible action shrinks before a word breaks.
  title: {marginRight: 'auto', paddingRight: SPACING.chip, paddingVertical: SPACING.tight},
});
