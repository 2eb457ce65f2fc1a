import type {TFunction} from 'i18next';

import {hasSchedule} from '../medications/regimen/regimen';
import type {PlanImport, PlanReview, PlanRowReview} from './planReview';
import {isUnanswered} from './rowQuestions';
import type {RowNotice} from './rowReview';

export const listUnscheduledRows = ({rows}: PlanReview): PlanRowReview[] =>
  rows.filter(
    ({medication, questions}) => !hasSchedule(medication.regimen) && !questions.some(isUnanswered),
  );

/** Names each pair once, and only if this plan adds or changes one of the two. */
const describeOverlaps = ({rows}: PlanReview, t: TFunction<'medicationPlans'>): string[] => {
  const texts = rows
    .filter(({change}) => change !== 'unchanged')
    .flatMap(({medication, overlaps}) =>
      overlaps.map(overlap => {
        const [name, otherName] = [medication.name, overlap.name].sort();
        return t('overlap.pair', {name, otherName, substances: overlap.substances.join(', ')});
      }),
    );
  return [...new Set(texts)];
};

/** The save button is pinned, so it can be pressed before these were in view. */
export const describeConsequences = (
  {plan, profile}: PlanImport,
  review: PlanReview,
  t: TFunction<'medicationPlans'>,
): string[] => {
  const {rows, omissions, warnings} = review;
  const hasAddedRows = rows.some(({change}) => change === 'added');
  const filterRows = (notice: RowNotice): PlanRowReview[] =>
    rows.filter(({notices}) => notices.includes(notice));
  const groups = [
    ['ended', omissions.filter(({isContinued}) => !isContinued)],
    ['stopped', filterRows('scheduleStopped')],
    ['inactive', [...filterRows('paused'), ...filterRows('ended')]],
    ['frequencyChanged', filterRows('frequencyChanged')],
    ['stockCleared', filterRows('stockCleared')],
    ['continued', omissions.filter(({isContinued}) => isContinued && hasAddedRows)],
  ] as const;
  return [
    ...warnings.map(warning =>
      t(`warnings.${warning}`, {patient: plan.patient.fullName, profile: profile.name}),
    ),
    ...describeOverlaps(review, t),
    ...groups
      .filter(([, items]) => items.length > 0)
      .map(([kind, items]) =>
        t(`confirmation.${kind}`, {names: items.map(item => item.medication.name).join(', ')}),
      ),
  ];
};
