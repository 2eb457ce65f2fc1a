import type {LucideIcon} from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {Hue} from '../../shared/theme/hues';
import {SPACING} from '../../shared/theme/metrics';
import {Avatar} from '../../shared/ui/Avatar';
import {InlineEmptyState} from '../../shared/ui/feedback/InlineEmptyState';
import {Card} from '../../shared/ui/layout/Card';
import {Gutter} from '../../shared/ui/layout/Gutter';
import {ActionRow} from '../../shared/ui/rows/ActionRow';

type ShortcutCardProps = {
  title: string;
  summary?: string;
  icon: LucideIcon;
  hue: Hue;
  /** Set while the list behind the card has no records. */
  emptyState?: {message: string; label: string; onAdd: () => void} | false;
  onPress: () => void;
};

export const ShortcutCard = ({
  title,
  summary,
  icon,
  hue,
  emptyState,
  onPress,
}: ShortcutCardProps): ReactElement => {
  const {t} = useTranslation('common');
  return (
    <Card style={styles.card}>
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
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: 0, padding: 0},
  emptyState: {paddingBottom: SPACING.gutter},
});
