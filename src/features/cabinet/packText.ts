import {parsePzn} from '@apobell/contract/productCodes';
import type {TFunction} from 'i18next';

import type {LocalDate} from '../../shared/datetime/localDate';
import {joinTexts} from '../../shared/text/joinTexts';
import {groupPacksByStatus} from './cabinetList';
import type {StoredPack} from './cabinetRepository';
import {formatExpiryDate} from './expiryInput';

type Translate = TFunction<'cabinet'>;

export type CabinetSummary = {text: string; needsAttention: boolean};

/** Until its name is known, a pack is listed by its medication or its code. */
export const formatPackName = (pack: StoredPack, t: Translate): string => {
  const code = pack.productCode ?? '';
  return pack.name ?? pack.medicationName ?? t(parsePzn(code) ? 'pack.pzn' : 'pack.gtin', {code});
};

export const formatUseByDate = ({useByDate}: StoredPack, today: LocalDate, t: Translate): string =>
  useByDate === null
    ? t('pack.noDate')
    : t(useByDate < today ? 'pack.expired' : 'pack.until', {date: formatExpiryDate(useByDate)});

export const formatPackDetails = (pack: StoredPack, t: Translate): string =>
  joinTexts(
    [
      pack.name === null && t(pack.isLookupPending ? 'pack.namePending' : 'pack.nameMissing'),
      pack.description,
      pack.openedDate && t('pack.opened'),
      pack.profileName && t('pack.owner', {name: pack.profileName}),
    ],
    ' · ',
  );

export const summarisePacks = (
  packs: StoredPack[],
  today: LocalDate,
  t: Translate,
): CabinetSummary => {
  const groups = groupPacksByStatus(packs, today);
  const statusTexts = (['expired', 'expiresSoon'] as const).flatMap(status => {
    const count = groups.get(status)?.length;
    return count ? t(`summary.${status}`, {count}) : [];
  });
  const totalText = packs.length > 0 ? t('packCount', {count: packs.length}) : t('summary.empty');
  return {
    text: joinTexts([totalText, statusTexts[0]], ' · '),
    needsAttention: groups.has('expired'),
  };
};

/** Names the date of the pack that lasts longest. `packs` is sorted by date, and not empty. */
export const formatAvailability = (packs: StoredPack[], today: LocalDate, t: Translate): string => {
  const dates = packs.flatMap(({useByDate}) => useByDate ?? []);
  const lastDate = dates.at(-1);
  if (lastDate !== undefined && lastDate >= today) {
    return t('atHome.until', {date: formatExpiryDate(lastDate)});
  }
  return t(dates.length < packs.length ? 'atHome.noDate' : 'atHome.expired');
};
