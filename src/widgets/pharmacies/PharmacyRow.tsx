import Phone from 'lucide-react-native/icons/phone';
import Star from 'lucide-react-native/icons/star';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {useExternalLinks} from '../../features/links/useExternalLinks';
import {isRosterValidAt} from '../../features/pharmacies/dutyPeriods';
import {
  formatAddress,
  formatDistance,
  formatStatus,
  formatStatusNote,
  getDistinctiveName,
} from '../../features/pharmacies/pharmacyFormat';
import type {PharmacyEntry} from '../../features/pharmacies/pharmacyList';
import {useFormatContext} from '../../features/pharmacies/useFormatContext';
import {SPACING} from '../../shared/theme/metrics';
import {REGULAR_WIDTH} from '../../shared/theme/useScaledWidth';
import {AppText} from '../../shared/ui/AppText';
import {Avatar} from '../../shared/ui/Avatar';
import {IconButton} from '../../shared/ui/buttons/IconButton';
import {Touchable} from '../../shared/ui/buttons/Touchable';
import {Decoration} from '../../shared/ui/layout/Decoration';
import {PharmacyStatusLine} from './PharmacyStatusLine';

type PharmacyRowProps = {entry: PharmacyEntry; onOpen: (entry: PharmacyEntry) => void};

export const PharmacyRow = ({entry, onOpen}: PharmacyRowProps): ReactElement => {
  const context = useFormatContext();
  const {dialNumber} = useExternalLinks();
  const {t} = context;
  const {pharmacy, status, distanceKm, isFavourite, snapshot, laterTime} = entry;
  const {id, name, phone} = pharmacy;
  const caption = [
    entry.isSearched && t('list.searched'),
    entry.isNearest && t('list.nearest'),
    isFavourite && t('favourite.title'),
    entry.isFirstToOpen && t('list.firstToOpen'),
  ]
    .filter(Boolean)
    .join(' · ');
  const address = formatAddress({...pharmacy, postcode: null}, t);
  const distance =
    distanceKm === undefined || entry.isSearched
      ? undefined
      : formatDistance(pharmacy, distanceKm, context);
  // The list's own notice covers the rows of its response.
  const isDutyKnown =
    !snapshot || isRosterValidAt(snapshot.dutyRosterValidUntil, laterTime ?? context.currentTime);
  const note = formatStatusNote(status, isDutyKnown, {...context, laterTime});

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={[name, caption, formatStatus(status, t), note, distance, address]
          .filter(Boolean)
          .join(', ')}
        onPress={() => onOpen(entry)}
        style={styles.summary}>
        <Decoration minScaledWidth={REGULAR_WIDTH}>
          <Avatar
            name={getDistinctiveName(pharmacy)}
            icon={isFavourite ? Star : undefined}
            recordId={id}
            size={44}
          />
        </Decoration>
        <View style={styles.texts}>
          {caption !== '' && (
            <AppText variant="chip" color="accent">
              {caption}
            </AppText>
          )}
          <AppText variant="rowTitle">{name}</AppText>
          <AppText variant="metadata" color="textSecondary">
            {distance !== undefined && <AppText variant="chip">{distance} · </AppText>}
            {address}
          </AppText>
          <PharmacyStatusLine status={status} note={note} />
        </View>
      </Touchable>
      {phone !== null && (
        <IconButton
          icon={Phone}
          label={t('list.call', {name, address})}
          color="accent"
          background="accentTint"
          onPress={() => dialNumber(phone)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tight,
    paddingHorizontal: SPACING.gutter,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.chip,
    paddingVertical: SPACING.gutter,
  },
  texts: {flex: 1, gap: 2, paddingLeft: SPACING.tight},
});
