import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {RecordCounts} from '../../features/reports/reportOverview';
import {
  formatSectionTitle,
  isDiarySection,
  type ReportSection,
} from '../../features/reports/reportScope';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {SwitchRow} from '../../shared/ui/rows/SwitchRow';
import {SectionAvatar} from './SectionAvatar';

type SectionSwitchesProps = {
  sections: ReportSection[];
  excludedSections: ReportSection[];
  recordCounts: RecordCounts;
  onChange: (excludedSections: ReportSection[]) => void;
};

export const SectionSwitches = ({
  sections,
  excludedSections,
  recordCounts,
  onChange,
}: SectionSwitchesProps): ReactElement => {
  const {t, i18n} = useTranslation('reports');
  return (
    <RowGroup>
      {sections.map(section => (
        <SwitchRow
          key={section}
          leading={<SectionAvatar section={section} />}
          title={formatSectionTitle(section, i18n)}
          subtitle={t(`counts.${isDiarySection(section) ? 'entries' : section}`, {
            count: recordCounts[section] ?? 0,
          })}
          isOn={!excludedSections.includes(section)}
          onChange={isOn =>
            onChange(
              isOn
                ? excludedSections.filter(other => other !== section)
                : [...excludedSections, section],
            )
          }
        />
      ))}
    </RowGroup>
  );
};
