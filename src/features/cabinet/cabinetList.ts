import {groupItems} from '@apobell/contract/groupItems';
import {foldText} from '@apobell/contract/textFolding';

import type {LocalDate} from '../../shared/datetime/localDate';
import {joinTexts} from '../../shared/text/joinTexts';
import {listSearchTerms} from '../products/productSummary';
import type {StoredPack} from './cabinetRepository';
import {type ExpiryStatus, getExpiryStatus} from './packExpiry';

export type CabinetListItem =
  {kind: 'heading'; status: ExpiryStatus; packs: StoredPack[]} | {kind: 'pack'; pack: StoredPack};

export const groupPacksByStatus = (
  packs: StoredPack[],
  today: LocalDate,
): Map<ExpiryStatus, StoredPack[]> =>
  groupItems(packs, ({useByDate}) => getExpiryStatus(useByDate, today));

export const listCabinetItems = (packs: StoredPack[], today: LocalDate): CabinetListItem[] =>
  [...groupPacksByStatus(packs, today)].flatMap(([status, statusPacks]) => [
    {kind: 'heading' as const, status, packs: statusPacks},
    ...statusPacks.map(pack => ({kind: 'pack' as const, pack})),
  ]);

/** Folds the texts once, so that a key press only compares. */
export const createPackSearch = (packs: StoredPack[]): ((query: string) => StoredPack[]) => {
  const entries = packs.map(pack => {
    const {name, substanceNames, description, medicationName, profileName} = pack;
    return {
      pack,
      text: foldText(
        joinTexts([name, substanceNames, description, medicationName, profileName], ' '),
      ),
      // Apart from `text`, so that the 400 of "ibu 400" does not match inside a PZN.
      codes: foldText(joinTexts([pack.productCode, pack.productId, pack.batch], '\n')),
    };
  });
  return query => {
    const terms = listSearchTerms(query);
    const code = foldText(query).replace(/^\s*pzn[\s:-]*|\s/g, '');
    return entries
      .filter(({text, codes}) => terms.every(term => text.includes(term)) || codes.includes(code))
      .map(({pack}) => pack);
  };
};
