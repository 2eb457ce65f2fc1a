import type {ReactElement} from 'react';

import type {Device, DeviceState} from '../../standIns/device';
import {useDeviceState} from './useDeviceState';

type DeviceCheckboxProps = {device: Device; name: keyof DeviceState; label: string};

export const DeviceCheckbox = ({device, name, label}: DeviceCheckboxProps): ReactElement => (
  <label>
    {label}
    <input
      type="checkbox"
      checked={Boolean(useDeviceState(device)[name])}
      onChange={({target}) => device.updateState({[name]: target.checked})}
    />
  </label>
);
