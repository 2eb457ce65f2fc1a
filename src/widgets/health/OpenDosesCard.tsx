import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {getSlotId, groupIntoSlots} from '../../features/medications/today/doseSlots';
import {
  getGroupStatus,
  isPending,
  type ListedDose,
} from '../../features/medications/today/doseStatus';
import type {Profile} from '../../features/profiles/profileRepository';
import type {LocalDate} from '../../shared/datetime/localDate';
import {SPACING} from '../../shared/theme/metrics';
import {Badge} from '../../shared/ui/Badge';
import {WrapRow} from '../../shared/ui/layout/WrapRow';
import {Sheet} from '../../shared/ui/overlays/Sheet';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {DoseGroup} from '../medications/today/DoseGroup';
import {DoseRow, type SharedRowProps} from '../medications/today/DoseRow';
import {PersonHeading} from '../medications/today/PersonHeading';
import {STATUS_STYLES} from '../medications/today/StatusLabel';
import {OpenDoseSummary} from './OpenDoseSummary';

/** More doses of today share one row, which opens a sheet. Earlier ones always have their own. */
const MAX_ROW_COUNT = 2;

type OpenDosesCardProps = SharedRowProps & {
  profile: Profile;
  doses: ListedDose[];
  today: LocalDate;
};

/** One person's open doses. */
export const OpenDosesCard = ({
  profile,
  doses,
  today,
  ...sharedProps
}: OpenDosesCardProps): ReactElement => {
  const {t} = useTranslation('health', {keyPrefix: 'open'});
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const todayDoses = doses.filter(({date}) => date === today);
  const isSummarised = todayDoses.length > MAX_ROW_COUNT;
  const pendingCount = doses.filter(isPending).length;
  const {color, tint} = STATUS_STYLES[pendingCount > 0 ? getGroupStatus(doses) : 'taken'];
  const rowProps = {...sharedProps, personName: profile.name, shownDate: today};

  return (
    <>
      <RowGroup>
        <WrapRow style={styles.header}>
          <PersonHeading profile={profile} />
          <View>
            <Badge
              text={pendingCount > 0 ? t('title', {count: pendingCount}) : t('none')}
              color={color}
              fill={tint}
            />
          </View>
        </WrapRow>
        {doses
          .filter(({date}) => date !== today || !isSummarised)
          .map(dose => (
            <DoseRow key={dose.id} dose={dose} showsTime {...rowProps} />
          ))}
        {isSummarised && (
          <OpenDoseSummary
            doses={todayDoses}
            personName={profile.name}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </RowGroup>
      <Sheet
        title={t('sheetTitle', {person: profile.name})}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}>
        <View style={styles.groups}>
          {groupIntoSlots(todayDoses).map(slot => (
            <DoseGroup key={getSlotId(slot)} slot={slot} showsPerson={false} {...rowProps} />
          ))}
        </View>
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  header: {
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.row,
    paddingTop: SPACING.gutter,
    paddingBottom: SPACING.chip,
  },
  groups: {gap: SPACING.gutter, marginHorizontal: -SPACING.gutter},
});
