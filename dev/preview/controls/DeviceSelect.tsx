import type {ReactElement} from 'react';

import type {Device, DeviceState} from '../../standIns/device';
import {useDeviceState} from './useDeviceState';

type DeviceSelectProps<Name extends keyof DeviceState> = {
  device: Device;
  name: Name;
  label: string;
  /** The values by title. */
  options: Record<string, DeviceState[Name]>;
  onChange?: () => void;
};

export const DeviceSelect = <Name extends keyof DeviceState>({
  device,
  name,
  label,
  options,
  onChange,
}: DeviceSelectProps<Name>): ReactElement => {
  const valueJson = JSON.stringify(useDeviceState(device)[name]);
  const titles = Object.keys(options);
  return (
    <label>
      {label}
      <select
        value={titles.find(title => JSON.stringify(options[title]) === valueJson)}
        onChange={({target}) => {
          device.updateState({[name]: options[target.value]});
          onChange?.();
        }}>
        {titles.map(title => (
          <option key={title}>{title}</option>
        ))}
      </select>
    </label>
  );
};
