import {type ReactElement, type ReactNode, useState} from 'react';

import type {ListedDose} from '../../../features/medications/today/doseStatus';
import {useMarkDoses} from '../../../features/medications/today/useMarkDoses';
import {useNotificationPermission} from '../../../features/reminderSetup/useNotificationPermission';
import type {SharedRowProps} from './DoseRow';
import {DoseSheet} from './DoseSheet';

type DoseActionsProps = {
  doses: ListedDose[];
  onOpenMedication: (medicationId: string) => void;
  children: (sharedProps: SharedRowProps) => ReactNode;
};

/** Gives the rows of `doses` their shared props, and holds the one sheet that they share. */
export const DoseActions = ({
  doses,
  onOpenMedication,
  children,
}: DoseActionsProps): ReactElement => {
  const markDoses = useMarkDoses();
  const permission = useNotificationPermission();
  const [selection, setSelection] = useState({doseId: '', isSheetOpen: false});
  const dose = doses.find(({id}) => id === selection.doseId);
  const closeSheet = (): void => setSelection({...selection, isSheetOpen: false});
  // Otherwise the sheet would reopen by itself if its dose returned to the list.
  if (!dose && selection.isSheetOpen) {
    closeSheet();
  }

  return (
    <>
      {children({
        areNotificationsBlocked: permission !== undefined && permission.notifications !== 'granted',
        onMark: markDoses,
        onOpenDose: ({id}) => setSelection({doseId: id, isSheetOpen: true}),
      })}
      {dose && (
        <DoseSheet
          dose={dose}
          isOpen={selection.isSheetOpen}
          onMark={markDoses}
          onOpenMedication={onOpenMedication}
          onClose={closeSheet}
        />
      )}
    </>
  );
};
