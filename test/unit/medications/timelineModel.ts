// An independent model of one medication. It imports nothing from the app, keeps no versions or
// pauses, and writes out every dose of `MODEL_RANGE`. Times are `YYYY-MM-DDTHH:mm` text.
import moment from 'moment-timezone';

export const MODEL_RANGE = {startDate: '2026-12-01', endDate: '2027-03-31'};

/** Extends beyond `MODEL_RANGE`, so that every change has a next dose to check. */
const DAYS = Array.from({length: 240}, (_, index) => {
  const day = moment.utc(MODEL_RANGE.startDate).add(index, 'days');
  return {
    index,
    date: day.format('YYYY-MM-DD'),
    weekday: day.isoWeekday(),
    dayOfMonth: day.date(),
    monthLength: day.daysInMonth(),
  };
});

const listDayDoses = (phase, firstDay, day) => {
  const elapsedDays = day.index - firstDay.index;
  const isIntakeDay = {
    daily: true,
    weekdays: true,
    interval: elapsedDays % phase.intervalDays === 0,
    cycle: elapsedDays % (phase.intakeDays + phase.breakDays) < phase.intakeDays,
    monthly: day.dayOfMonth === Math.min(firstDay.dayOfMonth, day.monthLength),
  }[phase.kind];
  return isIntakeDay
    ? phase.intakeTimes.filter(({weekday = day.weekday}) => weekday === day.weekday)
    : [];
};

const measureShortestGap = (phase, firstDay) => {
  const intakeDays = DAYS.slice(firstDay.index).filter(
    day => listDayDoses(phase, firstDay, day).length > 0,
  );
  return Math.min(...intakeDays.slice(1).map((day, index) => day.index - intakeDays[index].index));
};

const expandRegimen = ({phases, startDate, startTime, endDate, doseUnit: unit}) => {
  let firstDay = DAYS.find(({date}) => date === startDate);
  return phases.flatMap(phase => {
    const nextFirstDay = phase.dayCount ? DAYS[firstDay.index + phase.dayCount] : DAYS.at(-1);
    const [startsAt, endsAt] = [firstDay, nextFirstDay].map(({date}) => `${date}T${startTime}`);
    const gapDays = measureShortestGap(phase, firstDay);
    const doses = DAYS.filter(({date}) => date <= (endDate ?? date)).flatMap(day =>
      listDayDoses(phase, firstDay, day).map(({time, amount}) => ({
        time: `${day.date}T${time}`,
        dayIndex: day.index,
        amount,
        unit,
        gapDays,
      })),
    );
    firstDay = nextFirstDay;
    return doses.filter(({time}) => startsAt <= time && time < endsAt);
  });
};

/** Returns the doses after a change that takes over behind `lastFormerTime`. Marked ones stay. */
const spliceDoses = (formerDoses, newDoses, lastFormerTime) => {
  const keptDoses = formerDoses.filter(({time, state}) => time <= lastFormerTime || state);
  const keptTimes = new Set(keptDoses.map(({time}) => time));
  const addedDoses = newDoses.filter(({time}) => time > lastFormerTime && !keptTimes.has(time));
  return [...keptDoses, ...addedDoses].sort((first, second) =>
    first.time.localeCompare(second.time),
  );
};

/** No day exceeds both regimens or is emptied, and no two intake days are closer than in both. */
const isSafeSplice = (formerDoses, newDoses, doses, now) => {
  const intakes = doses.filter(({state, isHidden, time}) =>
    state ? state === 'taken' : !isHidden || time > now,
  );
  const keepsDay = ({index}) => {
    const [former, next, all, taken] = [formerDoses, newDoses, doses, intakes].map(list =>
      list.filter(({dayIndex}) => dayIndex === index),
    );
    const hasOneUnit = new Set([...former, ...next].map(({unit}) => unit)).size <= 1;
    const sumDoses = list => list.reduce((sum, {amount}) => sum + (hasOneUnit ? amount : 1), 0);
    const isEmptied = all.length === 0 && former.length > 0 && next.length > 0;
    return !isEmptied && sumDoses(taken) <= Math.max(sumDoses(former), sumDoses(next));
  };
  const keepsGap = (dose, index) => {
    const previous = intakes[index];
    const gapDays = dose.dayIndex - previous.dayIndex;
    return (
      gapDays === 0 ||
      gapDays >= Math.min(dose.gapDays, previous.gapDays) ||
      newDoses.includes(dose) === newDoses.includes(previous)
    );
  };
  return (
    intakes.slice(1).every(keepsGap) &&
    DAYS.filter(({date}) => date >= now.slice(0, 10)).every(keepsDay)
  );
};

/** Returns `date amount unit` for each dose that a plan row's attributes prescribe on `dates`. */
export const describePlanDoses = ({m, v, h, wo, du}, dates) =>
  DAYS.filter(({date, weekday}) => dates.includes(date) && weekday === (wo ?? weekday)).flatMap(
    ({date}) =>
      [m, v, h]
        .filter(Boolean)
        .map(
          amount => `${date} ${amount === '1/2' ? 0.5 : amount} ${du === 'v' ? 'mg' : 'tablet'}`,
        ),
  );

/** Each action takes the phone's `{currentTime, timeZone}`. */
export const createTimelineModel = initialRegimen => {
  let doses = expandRegimen(initialRegimen);
  let lastEdit = {regimen: initialRegimen, savedAt: 0};
  /** In order of entry: from `time` on, doses are hidden or not. */
  const pauseSwitches = [];

  const getMinute = ({currentTime, timeZone}) =>
    moment.tz(currentTime, timeZone).format('YYYY-MM-DDTHH:mm');
  const applyPauses = () => {
    for (const dose of doses) {
      dose.isHidden = pauseSwitches.findLast(({time}) => time < dose.time)?.isPaused;
    }
  };

  return {
    /** Without `startsNow`, tries every start in turn and takes the first safe one. */
    editRegimen: (regimen, startsNow, clock) => {
      const {currentTime} = clock;
      if (
        JSON.stringify(regimen) === JSON.stringify(lastEdit.regimen) &&
        lastEdit.savedAt <= currentTime
      ) {
        return;
      }
      const now = getMinute(clock);
      const newDoses = expandRegimen(regimen);
      const lastFormerTime = [now, ...[...doses, ...newDoses].map(({time}) => time)]
        .filter(time => time >= now)
        .sort()
        .find(
          time =>
            startsNow || isSafeSplice(doses, newDoses, spliceDoses(doses, newDoses, time), now),
        );
      doses = spliceDoses(doses, newDoses, lastFormerTime);
      lastEdit = {regimen, savedAt: currentTime};
      applyPauses();
    },
    setPaused: (isPaused, clock) => {
      pauseSwitches.push({isPaused, time: getMinute(clock)});
      applyPauses();
    },
    markDose: (time, state) => {
      doses.find(dose => dose.time === time).state = state;
    },
    describeDoses: () =>
      doses
        .filter(({time}) => time.slice(0, 10) <= MODEL_RANGE.endDate)
        .map(
          ({time, amount, unit, state, isHidden}) =>
            `${time} ${amount} ${unit} ${state ?? (isHidden ? 'hidden' : 'due')}`,
        ),
  };
};
