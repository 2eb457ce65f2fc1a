import type {VaccineCatalogue} from '@apobell/contract/vaccineCatalogue';

const getSourceDate = ({recommendations}: VaccineCatalogue): string =>
  recommendations[0]?.source.date ?? '';

const mergeByCode = <Item extends {code: string}>(
  bundledItems: Item[],
  servedItems: Item[],
  isServedNewer: boolean,
): Item[] => {
  const itemsByCode = new Map(bundledItems.map(item => [item.code, item]));
  for (const item of servedItems) {
    if (isServedNewer || !itemsByCode.has(item.code)) {
      itemsByCode.set(item.code, item);
    }
  }
  return [...itemsByCode.values()];
};

/** The server adds records, and replaces bundled ones only if its source date is later. */
export const mergeCatalogues = (
  bundled: VaccineCatalogue,
  served: VaccineCatalogue,
): VaccineCatalogue => {
  const isServedNewer = getSourceDate(served) > getSourceDate(bundled);
  return {
    vaccines: mergeByCode(bundled.vaccines, served.vaccines, isServedNewer).sort((first, second) =>
      first.name.toLowerCase() < second.name.toLowerCase() ? -1 : 1,
    ),
    recommendations: mergeByCode(bundled.recommendations, served.recommendations, isServedNewer),
  };
};
