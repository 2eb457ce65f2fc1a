import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {formatDose} from '../../../features/medications/doseFormat';
import type {DueDose} from '../../../features/medications/intakes/dueDoses';
import type {IntakeState} from '../../../features/medications/timeline/timeline';
import {AppText} from '../../../shared/ui/AppText';
import {Button} from '../../../shared/ui/buttons/Button';
import {SwitchRow} from '../../../shared/ui/rows/SwitchRow';

type DoseActionsProps = {
  dose: DueDose;
  personName: string;
  onMark: (state: IntakeState | null) => void;
  onChangeReminder: (isOn: boolean) => void;
  onOpenMedication: () => void;
};

export const DoseActions = ({
  dose,
  personName,
  onMark,
  onChangeReminder,
  onOpenMedication,
}: DoseActionsProps): ReactElement => {
  const {t} = useTranslation('today');
  const {t: translateMedication} = useTranslation('medications');
  const {time, log} = dose;
  return (
    <>
      <AppText variant="value" color="textSecondary" isCentered>
        {[personName, t('slot.time', {time}), formatDose(dose, translateMedication)].join(' · ')}
      </AppText>
      {log && (
        <AppText
          variant="rowTitle"
          color={log.state === 'taken' ? 'success' : 'textSecondary'}
          isCentered>
          {t(`states.${log.state}`)}
        </AppText>
      )}
      <SwitchRow
        title={t('dose.reminder', {time})}
        subtitle={t('dose.reminderHint')}
        isOn={dose.reminderOn}
        onChange={onChangeReminder}
      />
      {log?.state !== 'taken' && (
        <Button title={t('dose.taken')} icon={Check} onPress={() => onMark('taken')} />
      )}
      {log?.state !== 'skipped' && (
        <Button title={t('dose.skipped')} variant="secondary" onPress={() => onMark('skipped')} />
      )}
      {log && <Button title={t('dose.undo')} variant="tinted" onPress={() => onMark(null)} />}
      <Button title={t('dose.details')} variant="link" onPress={onOpenMedication} />
    </>
  );
};
