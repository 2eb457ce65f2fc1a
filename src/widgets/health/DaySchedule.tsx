import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Agenda, ListedMeasurement} from '../../features/health/agenda';
import {type DoseSlot, getSlotId, groupIntoSlots} from '../../features/medications/today/doseSlots';
import type {ListedDose} from '../../features/medications/today/doseStatus';
import {useProfiles} from '../../features/profiles/useProfiles';
import {SectionHeading} from '../../shared/ui/layout/SectionHeading';
import {DoseActions} from '../medications/today/DoseActions';
import {DoseGroup} from '../medications/today/DoseGroup';
import type {SharedRowProps} from '../medications/today/DoseRow';
import {MeasurementRow} from './MeasurementRow';

type DayScheduleProps = {
  agenda: Agenda;
  showsPerson: boolean;
  onOpenMedication: (medicationId: string) => void;
  onOpenMeasurement: (measurement: ListedMeasurement) => void;
};

/** A day's doses and measurements by time, after the doses that are open from earlier days. */
export const DaySchedule = ({
  agenda: {date, slots, openDoses},
  showsPerson,
  onOpenMedication,
  onOpenMeasurement,
}: DayScheduleProps): ReactElement => {
  const {t} = useTranslation('today');
  const profileNames = Object.fromEntries(useProfiles().map(({id, name}) => [id, name]));
  const earlierDoses = openDoses.filter(dose => dose.date < date);

  const renderSlot = (
    slot: DoseSlot<ListedDose>,
    measurements: ListedMeasurement[],
    sharedProps: SharedRowProps,
  ): ReactNode => (
    <DoseGroup
      key={getSlotId(slot)}
      slot={slot}
      shownDate={date}
      personName={profileNames[slot.profileId]}
      showsPerson={showsPerson}
      {...sharedProps}>
      {measurements.map(measurement => (
        <MeasurementRow
          key={measurement.diaryType}
          measurement={measurement}
          personName={profileNames[slot.profileId]}
          onPress={() => onOpenMeasurement(measurement)}
        />
      ))}
    </DoseGroup>
  );

  return (
    <DoseActions
      doses={[...earlierDoses, ...slots.flatMap(slot => slot.doses)]}
      onOpenMedication={onOpenMedication}>
      {sharedProps => (
        <>
          {earlierDoses.length > 0 && (
            <>
              <SectionHeading title={t('earlierDoses')} />
              {groupIntoSlots(earlierDoses).map(slot => renderSlot(slot, [], sharedProps))}
              <SectionHeading title={t('today')} />
            </>
          )}
          {slots.map(slot => renderSlot(slot, slot.measurements, sharedProps))}
        </>
      )}
    </DoseActions>
  );
};
