import type {UseMutateFunction} from '@tanstack/react-query';
import {createContext, useContext, useMemo} from 'react';

import {usePersonalMutation} from '../storage/usePersonalMutation';
import {parseSetting, type Setting, type StoredSettings, writeSetting} from './settingsRepository';

export const StoredSettingsContext = createContext<StoredSettings>({});

export const useSetting = <Value>(setting: Setting<Value>): Value => {
  const json = useContext(StoredSettingsContext)[setting.name];
  return useMemo(() => parseSetting(setting, json), [setting, json]);
};

export const useSaveSetting = <Value>(
  setting: Setting<Value>,
): UseMutateFunction<void, Error, Value> =>
  usePersonalMutation(({database}, value: Value) =>
    database.runTransaction(transaction => writeSetting(transaction, setting, value)),
  ).mutate;
