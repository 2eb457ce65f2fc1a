import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';

import type {MedicinesStackParams} from '../../features/navigation/routes';
import {MedicinesScreen} from '../../screens/products/MedicinesScreen';
import {STACK_OPTIONS} from './stackOptions';

const Stack = createNativeStackNavigator<MedicinesStackParams>();

export const MedicinesStack = (): ReactElement => (
  <Stack.Navigator screenOptions={STACK_OPTIONS}>
    <Stack.Screen name="Medicines" getComponent={() => MedicinesScreen} />
  </Stack.Navigator>
);
