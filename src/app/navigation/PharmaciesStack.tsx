import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';

import type {PharmaciesStackParams} from '../../features/navigation/routes';
import {PharmaciesScreen} from '../../screens/pharmacies/PharmaciesScreen';
import {PharmacyDetailScreen} from '../../screens/pharmacies/PharmacyDetailScreen';
import {STACK_OPTIONS} from './stackOptions';

const Stack = createNativeStackNavigator<PharmaciesStackParams>();

export const PharmaciesStack = (): ReactElement => (
  <Stack.Navigator screenOptions={STACK_OPTIONS}>
    <Stack.Screen name="Pharmacies" getComponent={() => PharmaciesScreen} />
    <Stack.Screen name="PharmacyDetail" getComponent={() => PharmacyDetailScreen} />
  </Stack.Navigator>
);
