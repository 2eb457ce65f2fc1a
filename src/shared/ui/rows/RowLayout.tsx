import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {joinTexts} from '../../text/joinTexts';
import {SPACING} from '../../theme/metrics';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Decoration} from '../layout/Decoration';

export type RowContent = {
  title: string;
  /** A grey label above the title, which then reads as its value. */
  caption?: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** An avatar or image in the icon's position. */
  leading?: ReactNode;
  /** Like `leading`, but it carries meaning and therefore stays at large text. */
  indicator?: ReactNode;
};

export const getRowLabel = ({caption, title, subtitle}: RowContent): string =>
  joinTexts([caption, title, subtitle], ', ');

type RowLayoutProps = RowContent & {trailing?: ReactNode; isCompact?: boolean};

export const RowLayout = ({
  title,
  caption,
  subtitle,
  icon,
  leading,
  indicator,
  trailing,
  isCompact = false,
}: RowLayoutProps): ReactElement => (
  <View style={[styles.row, isCompact && styles.compactRow]}>
    {indicator}
    <Decoration>{icon ? <Icon icon={icon} /> : leading}</Decoration>
    <View style={styles.texts}>
      {Boolean(caption) && <AppText color="textSecondary">{caption}</AppText>}
      <AppText variant={caption ? 'value' : 'rowTitle'}>{title}</AppText>
      {Boolean(subtitle) && (
        <AppText variant="metadata" color="textSecondary">
          {subtitle}
        </AppText>
      )}
    </View>
    {trailing}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gutter,
    minHeight: 76,
    paddingHorizontal: SPACING.row,
    paddingVertical: SPACING.card,
  },
  compactRow: {minHeight: 56, paddingHorizontal: SPACING.chip, paddingVertical: SPACING.chip},
  texts: {flex: 1, gap: 2},
});
