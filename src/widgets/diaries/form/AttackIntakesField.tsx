import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {get, useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {containsIntake, resolveIntakes} from '../../../features/diaries/attackIntakes';
import type {AttackIntake} from '../../../features/diaries/definitions/migraineFields';
import {useAttackMedications} from '../../../features/diaries/diaryHooks';
import type {DiaryFormSubject} from '../../../features/diaries/form/useDiaryEntryForm';
import {useWallClockTime} from '../../../features/diaries/useWallClockTime';
import {createRecordId} from '../../../shared/identifiers/recordId';
import {Chip} from '../../../shared/ui/buttons/Chip';
import {AttackIntakeRow} from './AttackIntakeRow';
import {ChoiceGroup} from './ChoiceGroup';
import type {FieldControlProps} from './fieldProps';

type AttackIntakesFieldProps = FieldControlProps & {subject: DiaryFormSubject};

export const AttackIntakesField = ({
  control,
  name,
  label,
  subject: {diary, entry},
}: AttackIntakesFieldProps): ReactElement => {
  const {t} = useTranslation(['diaries', 'common']);
  const currentTime = useWallClockTime();
  const [recordedAt, isOngoing] = useWatch({control, name: ['recordedAt', 'readings.0.isOngoing']});
  const {field, formState} = useController({control, name});
  const intakes: AttackIntake[] = field.value;
  const storedIntakes = entry?.type === 'migraine' ? entry.intakes : [];
  const query = useAttackMedications({profileId: diary.profileId, recordedAt, id: entry?.id});
  const {medications = [], loggedDoses = []} = query.data ?? {};
  const resolvedIntakes = resolveIntakes(
    {recordedAt, isOngoing, intakes},
    loggedDoses,
    currentTime,
  );

  const addIntake = (medicationId: string, medicationName: string): void => {
    const intake: AttackIntake = {
      id: createRecordId(),
      medicationId,
      name: medicationName,
      takenAt: null,
      effect: null,
      logId: null,
    };
    field.onChange([...intakes, intake]);
  };

  return (
    <>
      <ChoiceGroup
        label={label}
        role="group"
        hint={query.data && medications.length === 0 ? t('intakes.noMedications') : undefined}
        error={query.isError ? t('common:loadFailed.title') : undefined}>
        {medications.map(medication => (
          <Chip
            key={medication.id}
            variant="neutral"
            icon={Plus}
            title={medication.name}
            aria-label={t('intakes.add', {name: medication.name})}
            onPress={() => addIntake(medication.id, medication.name)}
          />
        ))}
      </ChoiceGroup>
      {resolvedIntakes.map((resolvedIntake, index) => {
        const {intake} = resolvedIntake;
        return (
          <AttackIntakeRow
            key={intake.id}
            {...resolvedIntake}
            number={index + 1}
            usualDose={
              containsIntake(storedIntakes, intake)
                ? undefined
                : medications.find(({id}) => id === intake.medicationId)
            }
            error={get(formState.errors, `${name}.${index}.takenAt.message`)}
            onChange={changes =>
              field.onChange(
                intakes.map(other => (other === intake ? {...intake, ...changes} : other)),
              )
            }
            onRemove={() => field.onChange(intakes.filter(other => other !== intake))}
          />
        );
      })}
    </>
  );
};
