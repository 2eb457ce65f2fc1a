import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';

import type {RootStackParams} from '../../features/navigation/routes';
import {BackupRestoreScreen} from '../../screens/backup/BackupRestoreScreen';
import {StartFailureScreen} from '../../screens/startup/StartFailureScreen';
import {STACK_OPTIONS} from './stackOptions';

const Stack = createNativeStackNavigator<RootStackParams>();

type StartFailureStackProps = {onRetry: () => void};

/** The routes that work without a readable personal database. */
export const StartFailureStack = ({onRetry}: StartFailureStackProps): ReactElement => (
  <NavigationContainer>
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="StartFailure">
        {props => <StartFailureScreen {...props} onRetry={onRetry} />}
      </Stack.Screen>
      <Stack.Screen name="BackupRestore" getComponent={() => BackupRestoreScreen} />
    </Stack.Navigator>
  </NavigationContainer>
);
