import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui/layout/Screen';

export const TermsScreen = (): ReactElement => <Screen title="Terms">{null}</Screen>;
