import {type ReactElement, useState} from 'react';

import type {DueDose} from '../../../features/medications/intakes/dueDoses';
import type {DoseSlot} from '../../../features/medications/today/dailyOverview';
import type {MarkDoses} from '../../../features/medications/today/useMarkDoses';
import {useNotificationPermission} from '../../../features/reminderSetup/useNotificationPermission';
import {useCurrentTime} from '../../../shared/datetime/useCurrentTime';
import {Sheet} from '../../../shared/ui/overlays/Sheet';
import {DoseActions} from './DoseActions';
import {DoseGroup} from './DoseGroup';

type DoseScheduleProps = {
  slots: DoseSlot[];
  profileNames: Record<string, string>;
  showsPerson: boolean;
  onMark: MarkDoses;
  onChangeReminder: (change: {dose: DueDose; isOn: boolean}) => void;
  onOpenMedication: (medicationId: string) => void;
};

export const DoseSchedule = ({
  slots,
  profileNames,
  showsPerson,
  onMark,
  onChangeReminder,
  onOpenMedication,
}: DoseScheduleProps): ReactElement => {
  const {currentTime} = useCurrentTime();
  const permission = useNotificationPermission();
  const [selection, setSelection] = useState({doseId: '', isSheetOpen: false});
  const dose = slots.flatMap(slot => slot.doses).find(({id}) => id === selection.doseId);
  const closeSheet = (): void => setSelection({...selection, isSheetOpen: false});

  return (
    <>
      {slots.map(slot => (
        <DoseGroup
          key={`${slot.time} ${slot.profileId}`}
          slot={slot}
          personName={profileNames[slot.profileId]}
          showsPerson={showsPerson}
          isPastDue={slot.doses[0].dueAt <= currentTime}
          areNotificationsBlocked={
            permission !== undefined && permission.notifications !== 'granted'
          }
          onMark={onMark}
          onOpenDose={({id}) => setSelection({doseId: id, isSheetOpen: true})}
        />
      ))}
      {dose && (
        <Sheet title={dose.medication.name} isOpen={selection.isSheetOpen} onClose={closeSheet}>
          <DoseActions
            dose={dose}
            personName={profileNames[dose.profileId]}
            onMark={state => {
              closeSheet();
              onMark([dose], state);
            }}
            onChangeReminder={isOn => onChangeReminder({dose, isOn})}
            onOpenMedication={() => onOpenMedication(dose.medicationId)}
          />
        </Sheet>
      )}
    </>
  );
};
