import {groupUpcomingItems, planReminders} from '../../../src/features/reminders/reminderPlanner';
import {addDays} from '../../../src/shared/datetime/localDate';

const NOW = {currentTime: new Date('2027-01-11T00:00Z'), timeZone: 'UTC'};
const SIX_TIMES = ['06:00', '08:00', '12:00', '16:00', '20:00', '22:00'];

const buildItems = (kind, startDate, dayCount, times = ['09:00']) =>
  Array.from({length: dayCount}, (_, index) => addDays(startDate, index)).flatMap(date =>
    times.map(time => ({kind, dueAt: new Date(`${date}T${time}Z`)})),
  );

const INTAKES = buildItems('intake', '2027-01-11', 15, SIX_TIMES);

const planNotifications = (...itemLists) =>
  planReminders({
    upcoming: groupUpcomingItems(itemLists.flat(), NOW),
    late: [],
    capacity: 64,
    now: NOW,
  }).notifications;

const listDates = (notifications, kind) =>
  notifications
    .filter(entry => entry.kind === kind)
    .map(({dueAt}) => dueAt.toISOString().slice(0, 10));

it('plans 16 distant refills while intakes exceed the capacity', () => {
  const notifications = planNotifications(INTAKES, buildItems('refill', '2027-03-01', 16));

  expect(listDates(notifications, 'refill')).toHaveLength(16);
  expect(listDates(notifications, 'overflow')).toEqual([]);
});

it('gives one-time reminders the slots that intakes leave free', () => {
  const notifications = planNotifications(
    buildItems('intake', '2027-01-11', 15),
    buildItems('refill', '2027-03-01', 40),
  );

  expect(listDates(notifications, 'refill')).toHaveLength(40);
});

describe('30 refills from 1 March and a vaccination in ten years, while intakes exceed the capacity', () => {
  const notifications = planNotifications(
    INTAKES,
    buildItems('refill', '2027-03-01', 30),
    buildItems('vaccination', '2037-01-11', 1),
  );

  it('plans the vaccination', () => {
    expect(listDates(notifications, 'vaccination')).toEqual(['2037-01-11']);
  });

  it('asks to open the app a day before the first refill without a slot', () => {
    expect(listDates(notifications, 'refill').at(-1)).toBe('2027-03-15');
    expect(listDates(notifications, 'overflow')).toEqual(['2027-03-15']);
  });

  it('fills the capacity exactly', () => {
    expect(notifications).toHaveLength(64);
  });
});
