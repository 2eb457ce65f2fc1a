import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {PlanMedication} from '../../features/medicationPlans/medicationPlan';
import {
  formatPlanDosage,
  formatPlanWeekday,
  formatSubstances,
} from '../../features/medicationPlans/planWording';
import {joinTexts} from '../../shared/text/joinTexts';
import {type LabelledLine, LabelledLines} from './LabelledLines';

type PlanWordingProps = {row: PlanMedication};

/** Every field of a row, as the plan words it. */
export const PlanWording = ({row}: PlanWordingProps): ReactElement => {
  const {t, i18n} = useTranslation('medicationPlans');
  const identity = [row.name, formatSubstances(row), row.form, row.pzn && `PZN ${row.pzn}`];
  const lines: LabelledLine[] = [
    [t(`wording.${row.kind}`), joinTexts(identity, ' · ')],
    [t('wording.weekday'), formatPlanWeekday(row, i18n.language)],
    [t('wording.dosage'), formatPlanDosage(row)],
    [t('wording.instructions'), joinTexts([row.instructions, row.additionalText], '\n')],
    [t('wording.reason'), row.reason],
  ];
  return <LabelledLines lines={lines} />;
};
