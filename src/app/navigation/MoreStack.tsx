import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';

import type {MoreStackParams} from '../../features/navigation/routes';
import {AboutScreen} from '../../screens/more/AboutScreen';
import {AppLockSettingsScreen} from '../../screens/more/AppLockSettingsScreen';
import {BackupInformationScreen} from '../../screens/more/BackupInformationScreen';
import {DataSourcesScreen} from '../../screens/more/DataSourcesScreen';
import {LicencesScreen} from '../../screens/more/LicencesScreen';
import {LicenceTextScreen} from '../../screens/more/LicenceTextScreen';
import {MoreScreen} from '../../screens/more/MoreScreen';
import {PrivacyScreen} from '../../screens/more/PrivacyScreen';
import {TermsScreen} from '../../screens/more/TermsScreen';
import {ProfilesScreen} from '../../screens/profiles/ProfilesScreen';
import {STACK_OPTIONS} from './stackOptions';

const Stack = createNativeStackNavigator<MoreStackParams>();

export const MoreStack = (): ReactElement => (
  <Stack.Navigator screenOptions={STACK_OPTIONS}>
    <Stack.Screen name="More" getComponent={() => MoreScreen} />
    <Stack.Screen name="Profiles" getComponent={() => ProfilesScreen} />
    <Stack.Screen name="AppLockSettings" getComponent={() => AppLockSettingsScreen} />
    <Stack.Screen name="BackupInformation" getComponent={() => BackupInformationScreen} />
    <Stack.Screen name="About" getComponent={() => AboutScreen} />
    <Stack.Screen name="Terms" getComponent={() => TermsScreen} />
    <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
    <Stack.Screen name="DataSources" getComponent={() => DataSourcesScreen} />
    <Stack.Screen name="Licences" getComponent={() => LicencesScreen} />
    <Stack.Screen name="LicenceText" getComponent={() => LicenceTextScreen} />
  </Stack.Navigator>
);
