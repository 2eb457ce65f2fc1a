import type {DiseaseCode} from '@apobell/contract/vaccines';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import Syringe from 'lucide-react-native/icons/syringe';
import {Fragment, type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  OVERVIEW_STATUSES,
  type OverviewRow,
} from '../../features/vaccinations/calendar/calendarComparison';
import {formatCalendarRow} from '../../features/vaccinations/catalogueText';
import {useVaccinationOverview} from '../../features/vaccinations/useVaccinationOverview';
import type {VaccinationReminder} from '../../features/vaccinations/vaccination';
import type {VaccinationRecords} from '../../features/vaccinations/vaccinationRepository';
import type {VaccinationEditParams} from '../../features/vaccinations/vaccinationRouteParams';
import type {LocalDate} from '../../shared/datetime/localDate';
import {Footnote} from '../../shared/ui/layout/Footnote';
import {SectionHeading} from '../../shared/ui/layout/SectionHeading';
import {ActionSheet} from '../../shared/ui/overlays/ActionSheet';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {OverviewDiseaseRow} from './OverviewDiseaseRow';
import {ReminderDateSheet} from './ReminderDateSheet';

type VaccinationOverviewProps = {
  profileId: string;
  birthDate: LocalDate;
  records: VaccinationRecords;
  onOpenForm: (params: VaccinationEditParams) => void;
  onOpenInfo: (diseaseCode: DiseaseCode) => void;
};

export const VaccinationOverview = ({
  profileId,
  birthDate,
  records,
  onOpenForm,
  onOpenInfo,
}: VaccinationOverviewProps): ReactElement => {
  const {t, i18n} = useTranslation('vaccinations');
  const {rows, findReminder, draftReminder, getFormParams} = useVaccinationOverview(
    profileId,
    birthDate,
    records,
  );
  const [selectedRow, setSelectedRow] = useState<OverviewRow>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [editedReminder, setEditedReminder] = useState<VaccinationReminder | null>(null);
  const statuses = OVERVIEW_STATUSES.filter(status => rows.some(row => row.status === status));

  const selectRow = (row: OverviewRow): void => {
    setSelectedRow(row);
    setIsSheetOpen(true);
  };

  return (
    <>
      <Footnote text={t('overview.explanation')} />
      {statuses.map(status => (
        <Fragment key={status}>
          <SectionHeading title={t(`overview.sections.${status}`)} />
          <RowGroup>
            {rows
              .filter(row => row.status === status)
              .map(row => (
                <OverviewDiseaseRow
                  key={row.code}
                  row={row}
                  reminderDate={findReminder(row)?.dueDate}
                  onPress={() => selectRow(row)}
                />
              ))}
          </RowGroup>
        </Fragment>
      ))}
      {selectedRow && (
        <ActionSheet
          title={t(`diseases.${selectedRow.code}`)}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
          actions={[
            {
              icon: Syringe,
              title: t('overview.recordDose'),
              onPress: () => onOpenForm(getFormParams(selectedRow)),
            },
            {
              icon: Bell,
              title: t(findReminder(selectedRow) ? 'reminders.changeDate' : 'reminders.set'),
              onPress: () =>
                setEditedReminder(findReminder(selectedRow) ?? draftReminder(selectedRow)),
            },
            {
              icon: BookOpen,
              title: t('info.recommendation'),
              subtitle:
                selectedRow.nextDose &&
                formatCalendarRow(selectedRow.nextDose.row, t, i18n.language),
              onPress: () => onOpenInfo(selectedRow.code),
            },
          ]}
        />
      )}
      <ReminderDateSheet reminder={editedReminder} onClose={() => setEditedReminder(null)} />
    </>
  );
};
