import {type ReactElement, useMemo} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';

import type {DailyOverview} from '../../features/medications/today/dailyOverview';
import {type DoseSlot, listNextSlots} from '../../features/medications/today/doseSlots';
import {useProfiles} from '../../features/profiles/useProfiles';
import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {SPACING} from '../../shared/theme/metrics';
import {NextDoseCard} from './NextDoseCard';

/** How much narrower a card is when another follows, so that the edge of that one shows. */
const PEEK_WIDTH = 28;

type NextDoseRowProps = {overview: DailyOverview; onOpenSlot: (slot: DoseSlot) => void};

/** Each person's next dose, in a row that extends over the gutter of its parent. */
export const NextDoseRow = ({overview, onOpenSlot}: NextDoseRowProps): ReactElement | null => {
  const profiles = useProfiles();
  const now = useCurrentTime();
  const {width} = useWindowDimensions();
  const slots = useMemo(() => listNextSlots(overview, now), [overview, now]);
  if (slots.length === 0) {
    return null;
  }
  const cardWidth = width - 2 * SPACING.gutter - (slots.length > 1 ? PEEK_WIDTH : 0);

  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      decelerationRate="fast"
      snapToInterval={cardWidth + SPACING.chip}
      style={styles.row}
      contentContainerStyle={styles.cards}>
      {slots.map(slot => (
        <NextDoseCard
          key={slot.profileId}
          slot={slot}
          personName={
            profiles.length > 1 ? profiles.find(({id}) => id === slot.profileId)?.name : undefined
          }
          width={cardWidth}
          onPress={() => onOpenSlot(slot)}
        />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  row: {marginHorizontal: -SPACING.gutter},
  cards: {gap: SPACING.chip, paddingHorizontal: SPACING.gutter},
});
