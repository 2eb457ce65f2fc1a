import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {formatUnit} from '../../../features/medications/doseFormat';
import {DOSE_UNITS} from '../../../features/medications/medication';
import {PHASE_KIND_NAMES, type PhaseKindName} from '../../../features/medications/regimen/phase';
import {
  removePhase,
  replacePhase,
  setPhaseKind,
} from '../../../features/medications/regimen/regimenEdits';
import type {RegimenDraft} from '../../../features/medications/regimen/useRegimenDraft';
import {formatDate} from '../../../shared/datetime/dateFormat';
import type {LocalDate} from '../../../shared/datetime/localDate';
import {useCurrentTime} from '../../../shared/datetime/useCurrentTime';
import {SPACING} from '../../../shared/theme/metrics';
import {ChoiceChip} from '../../../shared/ui/buttons/ChoiceChip';
import {FieldRow} from '../../../shared/ui/fields/FieldRow';
import {PickerField} from '../../../shared/ui/fields/PickerField';
import {Card} from '../../../shared/ui/layout/Card';
import {SectionHeading} from '../../../shared/ui/layout/SectionHeading';
import {DurationField} from './DurationField';
import {PhaseKindFields} from './PhaseKindFields';

type PhaseCardProps = {
  draft: RegimenDraft;
  /** Index 0 also stands for the phase that a regimen without a schedule does not have yet. */
  phaseIndex: number;
  /** Undefined while the regimen is invalid. */
  firstDate?: LocalDate;
};

export const PhaseCard = ({draft, phaseIndex, firstDate}: PhaseCardProps): ReactElement => {
  const {t, i18n} = useTranslation('medications');
  const {today} = useCurrentTime();
  const {regimen, errors, setRegimen} = draft;
  // An imported unit with its own text stays selectable.
  const [units] = useState(() => [...new Set([...DOSE_UNITS, regimen.doseUnit])]);
  const phase = regimen.phases.at(phaseIndex);
  const isStep = phase !== undefined && regimen.phases.length > 1;
  const number = phaseIndex + 1;
  const kindOptions = PHASE_KIND_NAMES.map(value => ({value, title: t(`regimen.kinds.${value}`)}));
  const selectKind = (name: PhaseKindName): void =>
    setRegimen(setPhaseKind(regimen, phaseIndex, name));
  const stepTitle = firstDate
    ? t('regimen.stepFrom', {number, date: formatDate(firstDate, 'dayAndMonth', i18n.language)})
    : t('regimen.step', {number});

  return (
    <>
      {isStep ? (
        <SectionHeading
          title={stepTitle}
          action={{
            title: t('regimen.remove'),
            label: t('regimen.removeStep', {number}),
            onPress: () => setRegimen(removePhase(regimen, phaseIndex, today)),
          }}
        />
      ) : (
        <SectionHeading title={t('regimen.kind')} />
      )}
      <Card>
        {isStep ? (
          <FieldRow>
            <PickerField
              label={t('regimen.kind')}
              options={kindOptions}
              value={phase.kind}
              onChange={selectKind}
            />
            <DurationField draft={draft} phaseIndex={phaseIndex} />
          </FieldRow>
        ) : (
          <View role="radiogroup">
            <FieldRow minFieldWidth={160}>
              {kindOptions.map(({value, title}) => (
                <ChoiceChip
                  key={value}
                  role="radio"
                  title={title}
                  isChecked={phase?.kind === value}
                  style={styles.chip}
                  onPress={() => selectKind(value)}
                />
              ))}
            </FieldRow>
          </View>
        )}
        {phase && phaseIndex === 0 && (
          <PickerField
            label={t('regimen.unit')}
            options={units.map(unit => ({value: unit, title: formatUnit(unit, 1, t)}))}
            value={regimen.doseUnit}
            onChange={doseUnit => setRegimen({...regimen, doseUnit})}
          />
        )}
        {phase && (
          <PhaseKindFields
            kind={phase.kind}
            phase={phase}
            unit={regimen.doseUnit}
            getError={path => errors[`phases.${phaseIndex}.${path}`]}
            onChange={editedPhase => setRegimen(replacePhase(regimen, phaseIndex, editedPhase))}
          />
        )}
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  chip: {paddingHorizontal: SPACING.chip},
});
