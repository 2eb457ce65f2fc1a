import type {ReactElement} from 'react';

import type {PhaseKindName, PhaseOf} from '../../../features/medications/regimen/phase';
import {IntakeTimeFields} from './IntakeTimeFields';
import {AsNeededFields} from './kinds/AsNeededFields';
import {CycleFields} from './kinds/CycleFields';
import {IntervalFields} from './kinds/IntervalFields';
import {MonthlyFields} from './kinds/MonthlyFields';
import {WeekdaysFields} from './kinds/WeekdaysFields';
import type {PhaseFieldsProps} from './phaseFieldsProps';

const FIELDS_BY_KIND: {
  [Name in PhaseKindName]: (props: PhaseFieldsProps<PhaseOf<Name>>) => ReactElement;
} = {
  daily: IntakeTimeFields,
  weekdays: WeekdaysFields,
  interval: IntervalFields,
  monthly: MonthlyFields,
  cycle: CycleFields,
  asNeeded: AsNeededFields,
};

type PhaseKindFieldsProps<Name extends PhaseKindName> = PhaseFieldsProps<PhaseOf<Name>> & {
  kind: Name;
};

export const PhaseKindFields = <Name extends PhaseKindName>({
  kind,
  ...fieldsProps
}: PhaseKindFieldsProps<Name>): ReactElement => {
  const Fields: (props: PhaseFieldsProps<PhaseOf<Name>>) => ReactElement = FIELDS_BY_KIND[kind];
  return <Fields {...fieldsProps} />;
};
