import type {Locality} from '@apobell/contract/pharmacies';

import {joinTexts} from '../../shared/text/joinTexts';

/** Returns `17194 Klocksin`, `Schwabing, München` or `Berlin Kreuzberg`. */
export const formatLocalityName = ({name, postcode, town}: Locality): string => {
  if (town && !name.includes(town)) {
    return `${name}, ${town}`;
  }
  return postcode && !town ? `${postcode} ${name}` : name;
};

/** Tells namesakes apart. The district of a town that forms one by itself is left out. */
export const formatLocalityRegion = ({street, postcode, town, district}: Locality): string =>
  [street, joinTexts([postcode, town], ' '), !(town && district.includes(town)) && district]
    .filter(Boolean)
    .join(' · ');
