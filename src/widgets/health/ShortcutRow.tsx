import type {LucideIcon} from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Hue} from '../../shared/theme/hues';
import {SPACING} from '../../shared/theme/metrics';
import {Avatar} from '../../shared/ui/Avatar';
import {InlineEmptyState} from '../../shared/ui/feedback/InlineEmptyState';
import {Gutter} from '../../shared/ui/layout/Gutter';
import {ActionRow} from '../../shared/ui/rows/ActionRow';

type ShortcutRowProps = {
  title: string;
  summary?: string;
  icon: LucideIcon;
  hue: Hue;
  /** Moves `summary` into an empty state with this button. */
  addAction?: {label: string; onPress: () => void} | false;
  onPress: () => void;
};

export const ShortcutRow = ({
  title,
  summary,
  icon,
  hue,
  addAction,
  onPress,
}: ShortcutRowProps): ReactElement => {
  const {t} = useTranslation('common');
  return (
    <View>
      <ActionRow
        title={title}
        subtitle={addAction ? undefined : summary}
        leading={<Avatar icon={icon} hue={hue} shape="square" size={44} />}
        onPress={onPress}
      />
      {addAction && summary !== undefined && (
        <Gutter style={styles.emptyState}>
          <InlineEmptyState
            icon={Plus}
            message={summary}
            action={{title: t('add'), ...addAction}}
          />
        </Gutter>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  emptyState: {paddingBottom: SPACING.gutter},
});
