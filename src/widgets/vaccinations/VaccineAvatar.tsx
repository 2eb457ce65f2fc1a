import type {ReactElement} from 'react';

import {Avatar} from '../../shared/ui/Avatar';

type VaccineAvatarProps = {name: string; size?: number};

/** Derived from the name, so a vaccine looks the same in the catalogue and in every record. */
export const VaccineAvatar = ({name, size}: VaccineAvatarProps): ReactElement => (
  <Avatar name={name.replace(/-/g, '')} recordId={name} size={size} />
);
