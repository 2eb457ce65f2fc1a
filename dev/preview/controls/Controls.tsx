import type {ReactElement} from 'react';

import {getServices} from '../../../src/features/core/services/services';
import {eraseDevice} from '../persistentDevice';
import type {Preview} from '../preview';
import {loadSampleFamily} from '../sampleFamily';
import {ClockControls} from './ClockControls';
import {DeviceCheckbox} from './DeviceCheckbox';
import {DeviceSelect} from './DeviceSelect';
import {NotificationControls} from './NotificationControls';
import {useDeviceState} from './useDeviceState';

const POSITIONS = {
  Berlin: {lat: 52.5321, lon: 13.3846},
  München: {lat: 48.1374, lon: 11.5755},
  Hamburg: {lat: 53.5507, lon: 9.993},
  'Klocksin (village)': {lat: 53.6333, lon: 12.55},
  'No signal': null,
};

export const Controls = ({preview}: {preview: Preview}): ReactElement => {
  const {device, startApp} = preview;
  const {openedUrls, announcements} = useDeviceState(device);
  return (
    <>
      <ClockControls preview={preview} />
      <section>
        <h2>Position and connectivity</h2>
        <DeviceSelect device={device} name="position" label="Position" options={POSITIONS} />
        <DeviceCheckbox device={device} name="isConnected" label="Online" />
      </section>
      <section>
        <h2>Permissions</h2>
        <DeviceCheckbox device={device} name="isLocationAllowed" label="Location" />
        <DeviceCheckbox device={device} name="isCameraAllowed" label="Camera" />
        <DeviceSelect
          device={device}
          name="notificationPermission"
          label="Notifications"
          options={{'Not asked': 'undetermined', Allowed: 'granted', Refused: 'denied'}}
        />
        <DeviceCheckbox device={device} name="areExactAlarmsAllowed" label="Exact alarms" />
        <DeviceCheckbox device={device} name="isBatteryOptimised" label="Battery restrictions" />
      </section>
      <section>
        <h2>Phone</h2>
        <DeviceSelect
          device={device}
          name="languageCode"
          label="Language"
          options={{Deutsch: 'de', English: 'en'}}
          onChange={startApp}
        />
        <DeviceSelect
          device={device}
          name="lifecycleState"
          label="App state"
          options={{Foreground: 'active', 'App switcher': 'inactive', Background: 'background'}}
        />
        <DeviceSelect
          device={device}
          name="authenticationAvailability"
          label="Screen lock"
          options={{
            Biometrics: 'available',
            'PIN only (Android 7 to 10)': 'unsupportedLock',
            None: 'noLock',
          }}
        />
        <DeviceSelect
          device={device}
          name="authenticationResult"
          label="Unlock prompt"
          options={{Succeeds: 'succeeded', 'Is cancelled': 'cancelled', Fails: 'failed'}}
        />
        <div className="buttons">
          <button onClick={() => startApp()}>Restart app</button>
          <button onClick={eraseDevice}>Reinstall app</button>
          <button onClick={() => loadSampleFamily(getServices(preview.getStandIns()))}>
            Load sample family
          </button>
        </div>
      </section>
      <section>
        <h2>Output</h2>
        <label>
          Last opened link <output>{openedUrls.at(-1) ?? 'None'}</output>
        </label>
        <label>
          Last announcement <output>{announcements.at(-1) ?? 'None'}</output>
        </label>
      </section>
      <NotificationControls preview={preview} />
    </>
  );
};
