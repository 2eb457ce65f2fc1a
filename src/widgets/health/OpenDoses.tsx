import {groupItems} from '@apobell/contract/groupItems';
import type {ReactElement} from 'react';

import type {Agenda} from '../../features/health/agenda';
import {useActiveProfile, useProfiles} from '../../features/profiles/useProfiles';
import {DoseActions} from '../medications/today/DoseActions';
import {OpenDosesCard} from './OpenDosesCard';

type OpenDosesProps = {agenda: Agenda; onOpenMedication: (medicationId: string) => void};

/** A card for each person who has an open dose, the active profile first. */
export const OpenDoses = ({
  agenda: {date, openDoses, slots},
  onOpenMedication,
}: OpenDosesProps): ReactElement => {
  const activeProfile = useActiveProfile();
  const otherProfiles = useProfiles().filter(({id}) => id !== activeProfile.id);
  const dosesByProfile = groupItems(openDoses, ({profileId}) => profileId);
  return (
    <DoseActions
      doses={[...openDoses, ...slots.flatMap(slot => slot.doses)]}
      onOpenMedication={onOpenMedication}>
      {sharedProps =>
        [activeProfile, ...otherProfiles].map(profile => {
          const doses = dosesByProfile.get(profile.id);
          return (
            doses && (
              <OpenDosesCard
                key={profile.id}
                profile={profile}
                doses={doses}
                today={date}
                {...sharedProps}
              />
            )
          );
        })
      }
    </DoseActions>
  );
};
