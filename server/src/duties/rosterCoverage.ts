import {groupItems} from '@apobell/contract/groupItems';

/** A further chamber area is covered from this share of the main area's duties per pharmacy. */
const MIN_AREA_DENSITY_SHARE = 1 / 4;
/** A day is covered from this share of the duties on the area's typical day. */
const MIN_DAY_SHARE = 1 / 3;
/** An area is covered whole when the districts with duties hold this share of its pharmacies. */
const MIN_WHOLE_AREA_SHARE = 3 / 4;
/** A roster that covers most of the 17 chamber areas is national, and no area's neighbour. */
const MIN_NATIONAL_AREA_COUNT = 9;
/** Less than any complete roster has per night, and more than a correction of single rows. */
const MIN_DUTIES_PER_PHARMACY = 1 / 100;

export type District = {chamberArea: string; district: string; pharmacyCount: number};

/** `day` is `YYYY-MM-DD`. */
type DistrictDay = {chamberArea: string; district: string; day: string};

/** The number of night duties that a roster lists for one district and day. */
export type DutyCount = DistrictDay & {dutyCount: number};

export type RosterCoverage = {
  /** The chamber area with the most duties, or null for a roster without night duties. */
  mainArea: string | null;
  /** True when the roster covers only some districts of an area, or nothing. */
  isExcerpt: boolean;
  /** Without `isComplete`, a day replaces the stored duties but does not extend the validity. */
  districtDays: (DistrictDay & {isOwnChamber: boolean; isComplete: boolean})[];
};

type Area = {chamberArea: string; counts: DutyCount[]; districts: District[]};

const sumDuties = (counts: DutyCount[]): number =>
  counts.reduce((sum, {dutyCount}) => sum + dutyCount, 0);

const sumPharmacies = (districts: District[]): number =>
  districts.reduce((sum, {pharmacyCount}) => sum + pharmacyCount, 0);

const getDensity = ({counts, districts}: Area): number =>
  sumDuties(counts) / sumPharmacies(districts);

const listCoveredDays = ({counts}: Area): string[] => {
  const days = Array.from(
    groupItems(counts, count => count.day),
    ([day, group]) => ({
      day,
      dutyCount: sumDuties(group),
    }),
  );
  // The median over duties, unlike that over days, is not lowered by many stray rows.
  const dayCountsByDuty = days
    .flatMap(({dutyCount}) => Array<number>(dutyCount).fill(dutyCount))
    .sort((first, second) => first - second);
  const typicalCount = dayCountsByDuty[Math.floor(dayCountsByDuty.length / 2)];
  return days
    .filter(({dutyCount}) => dutyCount >= MIN_DAY_SHARE * typicalCount)
    .map(({day}) => day);
};

const isWholeArea = ({counts, districts}: Area): boolean => {
  const listedNames = new Set(counts.map(({district}) => district));
  const listedDistricts = districts.filter(({district}) => listedNames.has(district));
  return sumPharmacies(listedDistricts) >= MIN_WHOLE_AREA_SHARE * sumPharmacies(districts);
};

const listDistrictDays = (area: Area): DistrictDay[] => {
  const {chamberArea, counts, districts} = area;
  const days = listCoveredDays(area);
  if (isWholeArea(area)) {
    return districts.flatMap(({district}) => days.map(day => ({chamberArea, district, day})));
  }
  return [...groupItems(counts, count => count.district)].flatMap(([district, group]) => {
    const listedDays = group.map(({day}) => day).sort();
    return days
      .filter(day => listedDays[0] <= day && day <= listedDays[listedDays.length - 1])
      .map(day => ({chamberArea, district, day}));
  });
};

const hasEnoughDuties = ({counts, districts}: Area, districtDays: DistrictDay[]): boolean => {
  const daysByDistrict = groupItems(districtDays, ({district}) => district);
  const pharmacyNightCount = districts.reduce(
    (sum, {district, pharmacyCount}) =>
      sum + pharmacyCount * (daysByDistrict.get(district)?.length ?? 0),
    0,
  );
  return sumDuties(counts) >= MIN_DUTIES_PER_PHARMACY * pharmacyNightCount;
};

/**
 * Returns the districts and days for which a roster lists all duties. No format states them, and
 * a row across the border or with a mistyped date must not extend them.
 */
export const inferCoverage = (counts: DutyCount[], districts: District[]): RosterCoverage => {
  const areas = Array.from(
    groupItems(counts, count => count.chamberArea),
    ([chamberArea, group]) => ({
      chamberArea,
      counts: group,
      districts: districts.filter(district => district.chamberArea === chamberArea),
    }),
  ).sort((first, second) => sumDuties(second.counts) - sumDuties(first.counts));
  const [mainArea] = areas;
  if (!mainArea) {
    return {mainArea: null, isExcerpt: true, districtDays: []};
  }
  const coveredAreas = areas.filter(
    area => getDensity(area) >= MIN_AREA_DENSITY_SHARE * getDensity(mainArea),
  );
  const isNational = coveredAreas.length >= MIN_NATIONAL_AREA_COUNT;
  return {
    mainArea: mainArea.chamberArea,
    isExcerpt: !coveredAreas.every(isWholeArea),
    districtDays: coveredAreas.flatMap(area => {
      const districtDays = listDistrictDays(area);
      const isOwnChamber = isNational || area === mainArea;
      const isComplete = hasEnoughDuties(area, districtDays);
      return districtDays.map(districtDay => ({...districtDay, isOwnChamber, isComplete}));
    }),
  };
};
