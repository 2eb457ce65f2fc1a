import type {OpeningInterval} from '@apobell/contract/pharmacies';

import type {PharmacyHours} from '../../../server/src/pharmacies/pharmacyWriter';

const WORKDAYS = [1, 2, 3, 4, 5];
const SATURDAY = [6];

const buildIntervals = (weekdays: number[], from: string, to: string): OpeningInterval[] =>
  weekdays.map(weekday => ({weekday, from, to}));

const buildHours = (...intervalLists: OpeningInterval[][]): PharmacyHours => ({
  openingHours: intervalLists.flat().sort((first, second) => first.weekday - second.weekday),
  holidayHours: [],
});

const WEIGHTED_HOURS: [weight: number, hours: PharmacyHours][] = [
  [
    12,
    buildHours(
      buildIntervals(WORKDAYS, '08:00', '18:00'),
      buildIntervals(SATURDAY, '08:30', '13:00'),
    ),
  ],
  [
    12,
    buildHours(
      buildIntervals(WORKDAYS, '08:30', '18:30'),
      buildIntervals(SATURDAY, '09:00', '14:00'),
    ),
  ],
  [
    7,
    buildHours(
      buildIntervals(WORKDAYS, '08:00', '12:30'),
      buildIntervals([1, 2, 4, 5], '14:30', '18:00'),
      buildIntervals(SATURDAY, '08:30', '12:30'),
    ),
  ],
  [3, buildHours(buildIntervals([...WORKDAYS, ...SATURDAY], '09:00', '20:00'))],
  [3, {openingHours: null, holidayHours: []}],
  [
    2,
    {
      ...buildHours(buildIntervals(WORKDAYS, '08:00', '18:30')),
      openingHoursNote: 'Apr-Okt Sa 09:00-13:00',
    },
  ],
  [
    1,
    {
      ...buildHours(
        buildIntervals([...WORKDAYS, ...SATURDAY], '07:00', '21:00'),
        buildIntervals([7], '10:00', '18:00'),
      ),
      holidayHours: [{from: '10:00', to: '18:00'}],
    },
  ],
];

/** Typical hours, each repeated according to how common it is. */
export const DEMO_HOURS = WEIGHTED_HOURS.flatMap(([weight, hours]) =>
  Array<PharmacyHours>(weight).fill(hours),
);
