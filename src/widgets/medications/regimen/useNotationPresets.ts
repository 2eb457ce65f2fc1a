import {useSetting} from '../../../features/core/settings/useSetting';
import {DAY_PERIODS} from '../../../features/medicationPlans/medicationPlan';
import {PERIOD_TIMES_SETTING} from '../../../features/medicationPlans/periodTimes';
import type {Regimen} from '../../../features/medications/regimen/regimen';
import {applyNotation, DOSE_NOTATIONS} from '../../../features/medications/regimen/regimenPresets';
import type {Preset} from './PresetChips';

/** The notation uses the same clock times as a scanned medication plan. */
export const useNotationPresets = (regimen: Regimen): Preset[] => {
  const times = useSetting(PERIOD_TIMES_SETTING);
  const periodTimes = DAY_PERIODS.map(period => times[period]);
  return DOSE_NOTATIONS.map(title => ({
    title,
    regimen: applyNotation(regimen, title, periodTimes),
  }));
};
