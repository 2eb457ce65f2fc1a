import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';

import type {HealthStackParams} from '../../features/navigation/routes';
import {DiariesScreen} from '../../screens/diaries/DiariesScreen';
import {DiaryChartScreen} from '../../screens/diaries/DiaryChartScreen';
import {MyHealthScreen} from '../../screens/health/MyHealthScreen';
import {MedicationDetailScreen} from '../../screens/medications/MedicationDetailScreen';
import {MedicationListScreen} from '../../screens/medications/MedicationListScreen';
import {TodayScreen} from '../../screens/medications/TodayScreen';
import {PillBoxScreen} from '../../screens/pillBox/PillBoxScreen';
import {VaccinationsScreen} from '../../screens/vaccinations/VaccinationsScreen';
import {STACK_OPTIONS} from './stackOptions';

const Stack = createNativeStackNavigator<HealthStackParams>();

export const HealthStack = (): ReactElement => (
  <Stack.Navigator screenOptions={STACK_OPTIONS}>
    <Stack.Screen name="MyHealth" getComponent={() => MyHealthScreen} />
    <Stack.Screen name="Today" getComponent={() => TodayScreen} />
    <Stack.Screen name="MedicationList" getComponent={() => MedicationListScreen} />
    <Stack.Screen name="MedicationDetail" getComponent={() => MedicationDetailScreen} />
    <Stack.Screen name="PillBox" getComponent={() => PillBoxScreen} />
    <Stack.Screen name="Vaccinations" getComponent={() => VaccinationsScreen} />
    <Stack.Screen name="Diaries" getComponent={() => DiariesScreen} />
    <Stack.Screen name="DiaryChart" getComponent={() => DiaryChartScreen} />
  </Stack.Navigator>
);
