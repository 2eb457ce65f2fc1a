import type {DiseaseCode} from '@apobell/contract/vaccines';
import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {CalendarEntry} from '../../features/vaccinations/calendar/calendarByAge';
import {
  formatCalendarAge,
  formatCalendarDose,
  selectTranslation,
} from '../../features/vaccinations/catalogueText';
import {formatDiseaseNames} from '../../features/vaccinations/diseases';
import {joinTexts} from '../../shared/text/joinTexts';
import {SectionHeading} from '../../shared/ui/layout/SectionHeading';
import {ActionRow} from '../../shared/ui/rows/ActionRow';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {VaccineAvatar} from './VaccineAvatar';

type CalendarAgeSectionsProps = {
  ageGroups: CalendarEntry[][];
  onOpenInfo: (diseaseCodes: DiseaseCode[]) => void;
};

export const CalendarAgeSections = ({
  ageGroups,
  onOpenInfo,
}: CalendarAgeSectionsProps): ReactElement[] => {
  const {t, i18n} = useTranslation('vaccinations');
  return ageGroups.map(entries => {
    const ageText = formatCalendarAge(entries[0].row, t);
    return (
      <Fragment key={ageText}>
        <SectionHeading title={ageText} />
        <RowGroup>
          {entries.map(({row, diseaseCodes}) => {
            const title = formatDiseaseNames(diseaseCodes, t);
            const details = [
              row.kind !== 'catchUp' && formatCalendarDose(row, t),
              row.note && selectTranslation(row.note, i18n.language),
            ];
            return (
              <ActionRow
                key={title}
                leading={<VaccineAvatar name={t(`diseases.${diseaseCodes[0]}`)} size={36} />}
                title={title}
                subtitle={joinTexts(details, '\n')}
                label={joinTexts([ageText, title, ...details], ', ')}
                onPress={() => onOpenInfo(diseaseCodes)}
              />
            );
          })}
        </RowGroup>
      </Fragment>
    );
  });
};
