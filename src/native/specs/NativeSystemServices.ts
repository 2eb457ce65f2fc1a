import {type TurboModule, TurboModuleRegistry} from 'react-native';

// The app's own native module. React Native's codegen requires an interface named `Spec`.
export interface Spec extends TurboModule {
  /** Includes the time that the phone has slept, which `performance.now` omits on both platforms. */
  getUptimeMs(): number;
  clearCaches(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SystemServices');
