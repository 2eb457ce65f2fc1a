import {usePackNameLookup} from '../features/cabinet/usePackNameLookup';

/** A component of its own, so that its query does not render the navigators. */
export const CabinetEffects = (): null => {
  usePackNameLookup();
  return null;
};
