import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {DailyOverview} from '../../../features/medications/today/dailyOverview';
import {useAsNeededTimeline} from '../../../features/medications/today/useAsNeededTimeline';
import {useProfiles} from '../../../features/profiles/useProfiles';
import {SectionHeading} from '../../../shared/ui/layout/SectionHeading';
import {AsNeededCard} from './AsNeededCard';
import {AsNeededEntryRow} from './AsNeededEntryRow';

type AsNeededSectionProps = {
  overview: DailyOverview;
  /** Shows only the people who have a dose in their timeline. */
  isCompact?: boolean;
};

export const AsNeededSection = ({
  overview,
  isCompact = false,
}: AsNeededSectionProps): ReactElement => {
  const {t} = useTranslation('today');
  const timeline = useAsNeededTimeline(overview);
  const cards = useProfiles()
    .map(profile => ({
      profile,
      entries: timeline.entries.filter(({medication}) => medication.profileId === profile.id),
      medications: overview.asNeededMedications.filter(
        ({medication}) => medication.profileId === profile.id,
      ),
    }))
    .filter(
      ({entries, medications}) => entries.length > 0 || (!isCompact && medications.length > 0),
    );

  return (
    <>
      {cards.length > 0 && <SectionHeading title={t('asNeeded.title')} />}
      {cards.map(({profile, entries, medications}) => (
        <AsNeededCard
          key={profile.id}
          profile={profile}
          date={overview.date}
          medications={medications}
          isCompact={isCompact}
          timelineRows={entries.map((entry, index) => (
            <AsNeededEntryRow
              key={entry.log.id}
              entry={entry}
              entryNumber={entries.length - index}
              shownDate={overview.date}
              personName={profile.name}
              onUndo={() => timeline.undoDose(entry.log)}
              onRestore={() => timeline.restoreDose(entry.log)}
            />
          ))}
        />
      ))}
    </>
  );
};
