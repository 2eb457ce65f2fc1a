import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';

import type {TabParams} from '../../features/navigation/routes';
import {HealthStack} from './HealthStack';
import {MedicinesStack} from './MedicinesStack';
import {MoreStack} from './MoreStack';
import {NewsStack} from './NewsStack';
import {PharmaciesStack} from './PharmaciesStack';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

type TabsProps = {initialTab: keyof TabParams};

export const Tabs = ({initialTab}: TabsProps): ReactElement => (
  <Tab.Navigator
    initialRouteName={initialTab}
    screenOptions={{headerShown: false}}
    tabBar={props => <TabBar {...props} />}>
    <Tab.Screen name="PharmaciesTab" component={PharmaciesStack} />
    <Tab.Screen name="MedicinesTab" component={MedicinesStack} />
    <Tab.Screen name="HealthTab" component={HealthStack} />
    <Tab.Screen name="NewsTab" component={NewsStack} />
    <Tab.Screen name="MoreTab" component={MoreStack} />
  </Tab.Navigator>
);
