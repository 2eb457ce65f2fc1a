import User from 'lucide-react-native/icons/user';
import type {ReactElement} from 'react';

import type {Profile} from '../../features/profiles/profileRepository';
import {Avatar} from '../../shared/ui/Avatar';

type ProfileAvatarProps = {profile: Pick<Profile, 'name' | 'color'>; size?: number};

export const ProfileAvatar = ({profile, size = 36}: ProfileAvatarProps): ReactElement => (
  <Avatar
    name={profile.name}
    icon={profile.name.trim() === '' ? User : undefined}
    hue={profile.color}
    shape="circle"
    size={size}
  />
);
