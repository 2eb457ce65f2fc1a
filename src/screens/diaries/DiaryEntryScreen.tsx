import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui/layout/Screen';

export const DiaryEntryScreen = (): ReactElement => <Screen title="DiaryEntry">{null}</Screen>;
