import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';

import {joinTexts} from '../../shared/text/joinTexts';
import type {Hue} from '../../shared/theme/hues';
import {RADIUS, SPACING} from '../../shared/theme/metrics';
import {useTheme} from '../../shared/theme/ThemeContext';
import {AppText} from '../../shared/ui/AppText';
import {Avatar} from '../../shared/ui/Avatar';
import {Touchable} from '../../shared/ui/buttons/Touchable';

/** Two tiles share a line on any phone, and large text gives each its own. */
const MIN_TILE_WIDTH = 150;

type ShortcutTileProps = {
  title: string;
  summary?: string;
  /** Highlights `summary`, which must then say what to attend to. */
  needsAttention?: boolean;
  icon: LucideIcon;
  hue: Hue;
  onPress: () => void;
};

export const ShortcutTile = ({
  title,
  summary,
  needsAttention = false,
  icon,
  hue,
  onPress,
}: ShortcutTileProps): ReactElement => {
  const {colors} = useTheme();
  const {fontScale} = useWindowDimensions();
  return (
    <Touchable
      aria-label={joinTexts([title, summary], ', ')}
      onPress={onPress}
      style={[
        styles.tile,
        {flexBasis: MIN_TILE_WIDTH * fontScale, backgroundColor: colors.surface},
      ]}>
      <Avatar icon={icon} hue={hue} shape="square" size={40} />
      <AppText variant="rowTitle" style={styles.title}>
        {title}
      </AppText>
      <AppText
        variant={needsAttention ? 'chip' : 'metadata'}
        color={needsAttention ? 'warning' : 'textSecondary'}>
        {summary}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    gap: 2,
    maxWidth: '100%',
    padding: SPACING.card,
    paddingLeft: SPACING.row,
    borderRadius: RADIUS.card,
  },
  title: {marginTop: 6},
});
