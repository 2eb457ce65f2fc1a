import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {DiaryEntry, DiaryType} from '../../features/diaries/diaryEntry';
import {describeDiaryEntry, formatRecordedAt} from '../../features/diaries/diaryText';
import type {GlucoseUnit} from '../../features/diaries/glucoseUnit';
import {useDiaryTextOptions} from '../../features/diaries/useDiaryTextOptions';
import type {LocalDate} from '../../shared/datetime/localDate';
import {SPACING} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {IconButton} from '../../shared/ui/buttons/IconButton';
import {Touchable} from '../../shared/ui/buttons/Touchable';
import {Card} from '../../shared/ui/layout/Card';
import {Decoration} from '../../shared/ui/layout/Decoration';
import {DiaryAvatar} from './DiaryAvatar';

type DiaryCardProps = {
  type: DiaryType;
  latestEntry?: DiaryEntry;
  glucoseUnit: GlucoseUnit;
  today: LocalDate;
  onOpen: () => void;
  onAddEntry: () => void;
};

export const DiaryCard = ({
  type,
  latestEntry,
  glucoseUnit,
  today,
  onOpen,
  onAddEntry,
}: DiaryCardProps): ReactElement => {
  const options = useDiaryTextOptions(glucoseUnit);
  const {t} = options;
  const name = t(`types.${type}`);
  const latest = latestEntry && {
    ...describeDiaryEntry(latestEntry, options),
    time: formatRecordedAt(latestEntry.recordedAt, today, options),
  };

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${name}, ${latest ? `${latest.spokenValue}, ${latest.time}` : t('noEntry')}`}
        onPress={onOpen}
        style={styles.summary}>
        <Decoration>
          <DiaryAvatar type={type} />
        </Decoration>
        <View style={styles.texts}>
          <AppText variant={latest ? 'button' : 'rowTitle'}>{name}</AppText>
          {latest && <AppText variant="navigationTitle">{latest.value}</AppText>}
          <AppText variant="metadata" color="textSecondary">
            {latest?.time ?? t('noEntry')}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon={Plus}
        label={t('addEntryTo', {diary: name})}
        color="accent"
        background="accentTint"
        onPress={onAddEntry}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tight,
    padding: 0,
    paddingRight: SPACING.card,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',

    alignItems: 'center',
    gap: SPACING.gutter,
    paddingLeft: SPACING.row,
    paddingVertical: SPACING.row,
  },
  texts: {flex: 1, gap: 2},
});
