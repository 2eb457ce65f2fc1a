import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui/layout/Screen';

export const ProfileEditScreen = (): ReactElement => <Screen title="ProfileEdit">{null}</Screen>;
