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
  /** Set while the list behind the row has no records. */
  emptyState?: {message: string; label: string; onAdd: () => void} | false;
  onPress: () => void;
};

export const ShortcutRow = ({
  title,
  summary,
  icon,
  hue,
  emptyState,
  onPress,
}: ShortcutRowProps): ReactElement => {
  const {t} = useTranslation('common');
  return (
    <View>
      <ActionRow
        title={title}
        subtitle={emptyState ? undefined : summary}
        leading={<Avatar icon={icon} hue={hue} shape="square" size={44} />}
        onPress={onPress}
      />
      {emptyState && (
        <Gutter style={styles.emptyState}>
          <InlineEmptyState
            icon={Plus}
            message={emptyState.message}
            action={{title: t('add'), label: emptyState.label, onPress: emptyState.onAdd}}
          />
        </Gutter>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  emptyState: {paddingBottom: SPACING.gutter},
});
