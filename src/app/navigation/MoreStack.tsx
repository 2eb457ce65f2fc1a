import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';

import type {MoreStackParams} from '../../features/navigation/routes';
import {AppLockSettingsScreen} from '../../screens/appLock/AppLockSettingsScreen';
import {BackupInformationScreen} from '../../screens/backup/BackupInformationScreen';
import {AboutScreen} from '../../screens/legal/AboutScreen';
import {DataSourcesScreen} from '../../screens/legal/DataSourcesScreen';
import {LegalNoticeScreen} from '../../screens/legal/LegalNoticeScreen';
import {LicencesScreen} from '../../screens/legal/LicencesScreen';
import {LicenceTextScreen} from '../../screens/legal/LicenceTextScreen';
import {PrivacyScreen} from '../../screens/legal/PrivacyScreen';
import {TermsScreen} from '../../screens/legal/TermsScreen';
import {ProfilesScreen} from '../../screens/profiles/ProfilesScreen';
import {MoreScreen} from '../../screens/settings/MoreScreen';
import {STACK_OPTIONS} from './stackOptions';

const Stack = createNativeStackNavigator<MoreStackParams>();

export const MoreStack = (): ReactElement => (
  <Stack.Navigator screenOptions={STACK_OPTIONS}>
    <Stack.Screen name="More" getComponent={() => MoreScreen} />
    <Stack.Screen name="Profiles" getComponent={() => ProfilesScreen} />
    <Stack.Screen name="AppLockSettings" getComponent={() => AppLockSettingsScreen} />
    <Stack.Screen name="BackupInformation" getComponent={() => BackupInformationScreen} />
    <Stack.Screen name="About" getComponent={() => AboutScreen} />
    <Stack.Screen name="LegalNotice" getComponent={() => LegalNoticeScreen} />
    <Stack.Screen name="Terms" getComponent={() => TermsScreen} />
    <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
    <Stack.Screen name="DataSources" getComponent={() => DataSourcesScreen} />
    <Stack.Screen name="Licences" getComponent={() => LicencesScreen} />
    <Stack.Screen name="LicenceText" getComponent={() => LicenceTextScreen} />
  </Stack.Navigator>
);
