import type {ReactNode} from 'react';

import {groupByDisease} from '../../features/vaccinations/diseases';
import type {Vaccination} from '../../features/vaccinations/vaccination';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {DiseaseCard} from './DiseaseCard';
import {VaccinationRow} from './VaccinationRow';

type VaccinationHistoryProps = {
  vaccinations: Vaccination[];
  grouping: 'byDate' | 'byDisease';
  onSelect: (vaccinationId: string) => void;
};

export const VaccinationHistory = ({
  vaccinations,
  grouping,
  onSelect,
}: VaccinationHistoryProps): ReactNode =>
  grouping === 'byDate' ? (
    <RowGroup>
      {vaccinations.map(vaccination => (
        <VaccinationRow
          key={vaccination.id}
          vaccination={vaccination}
          onPress={() => onSelect(vaccination.id)}
        />
      ))}
    </RowGroup>
  ) : (
    groupByDisease(vaccinations).map(group => (
      <DiseaseCard key={group.code} group={group} onSelect={onSelect} />
    ))
  );
