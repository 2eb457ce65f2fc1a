import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {groupByDisease} from '../../features/vaccinations/diseases';
import type {Vaccination} from '../../features/vaccinations/vaccination';
import {SegmentedTabs} from '../../shared/ui/buttons/SegmentedTabs';
import {Gutter} from '../../shared/ui/layout/Gutter';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {DiseaseCard} from './DiseaseCard';
import {VaccinationRow} from './VaccinationRow';

const GROUPINGS = ['byDate', 'byDisease'] as const;

type VaccinationHistoryProps = {
  vaccinations: Vaccination[];
  onSelect: (vaccinationId: string) => void;
};

export const VaccinationHistory = ({
  vaccinations,
  onSelect,
}: VaccinationHistoryProps): ReactElement => {
  const {t} = useTranslation('vaccinations');
  const [grouping, setGrouping] = useState<(typeof GROUPINGS)[number]>('byDate');
  return (
    <>
      <Gutter>
        <SegmentedTabs
          options={GROUPINGS.map(value => ({value, title: t(`history.${value}`)}))}
          value={grouping}
          onChange={setGrouping}
        />
      </Gutter>
      {grouping === 'byDate' ? (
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
      )}
    </>
  );
};
