import type {ReactElement, ReactNode} from 'react';

import type {Profile} from '../../features/profiles/profileRepository';
import {OptionSheet} from '../../shared/ui/overlays/OptionSheet';
import {ProfileAvatar} from './ProfileAvatar';

type ProfileSheetProps = {
  title: string;
  profiles: Profile[];
  selectedProfileId?: string;
  isOpen: boolean;
  onSelect: (profileId: string) => void;
  onClose: () => void;
  children?: ReactNode;
};

export const ProfileSheet = ({
  profiles,
  selectedProfileId,
  ...sheetProps
}: ProfileSheetProps): ReactElement => (
  <OptionSheet
    options={profiles.map(profile => ({
      value: profile.id,
      title: profile.name,
      leading: <ProfileAvatar profile={profile} />,
    }))}
    selectedValue={selectedProfileId}
    {...sheetProps}
  />
);
