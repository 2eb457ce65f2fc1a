import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui/layout/Screen';

export const ProfilesScreen = (): ReactElement => <Screen title="Profiles">{null}</Screen>;
