import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useActiveProfile} from '../../features/profiles/useProfiles';
import {createCsvFile, createPdfFile} from '../../features/reports/reportFiles';
import {exceedsPdfLimit, MAX_PDF_ENTRY_COUNT} from '../../features/reports/reportOverview';
import {type PeriodChoice, resolveReportPeriod} from '../../features/reports/reportPeriod';
import {
  isCsvSection,
  REPORT_SECTIONS,
  type ReportSection,
} from '../../features/reports/reportScope';
import {useFileShare} from '../../features/reports/useFileShare';
import {useReportOverview} from '../../features/reports/useReportOverview';
import {useVaccineCatalogue} from '../../features/vaccinations/useVaccineCatalogue';
import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {Button} from '../../shared/ui/buttons/Button';
import {EmptyState} from '../../shared/ui/feedback/EmptyState';
import {QueryContent} from '../../shared/ui/feedback/QueryContent';
import {useShowToast} from '../../shared/ui/feedback/ToastProvider';
import {Footnote} from '../../shared/ui/layout/Footnote';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {SectionHeading} from '../../shared/ui/layout/SectionHeading';
import {ProfileSwitcher} from '../../widgets/profiles/ProfileSwitcher';
import {CsvExportRow} from '../../widgets/reports/CsvExportRow';
import {MedicationSheetRow} from '../../widgets/reports/MedicationSheetRow';
import {PeriodCard} from '../../widgets/reports/PeriodCard';
import {SectionSwitches} from '../../widgets/reports/SectionSwitches';

const DEFAULT_DAY_COUNT = 30;

export const ReportScreen = (): ReactElement => {
  const {t, i18n} = useTranslation('reports');
  const profile = useActiveProfile();
  const clockReading = useCurrentTime();
  const {today} = clockReading;
  const {recommendations} = useVaccineCatalogue();
  const showToast = useShowToast();
  const fileShare = useFileShare();
  const [periodChoice, setPeriodChoice] = useState<PeriodChoice>(DEFAULT_DAY_COUNT);
  const [excludedSections, setExcludedSections] = useState<ReportSection[]>([]);
  const overview = useReportOverview(profile.id, periodChoice, today);
  const period = resolveReportPeriod(periodChoice, overview.data?.earliestDate ?? today, today);
  const recordCounts = overview.data?.recordCounts ?? {};
  const sections = REPORT_SECTIONS.filter(section => recordCounts[section]);
  const csvSections = sections.filter(isCsvSection);
  const scope = {profile, period, clockReading, i18n};

  const sharePdf = (): void => {
    const selectedSections = sections.filter(section => !excludedSections.includes(section));
    if (selectedSections.length === 0) {
      showToast(t('noSection'), 'warning');
    } else if (exceedsPdfLimit(selectedSections, recordCounts)) {
      showToast(t('tooManyEntries', {maxCount: MAX_PDF_ENTRY_COUNT}), 'warning');
    } else {
      fileShare.mutate(services =>
        createPdfFile(services, scope, selectedSections, recommendations),
      );
    }
  };

  return (
    <ScrollScreen
      title={t('title')}
      headerActions={<ProfileSwitcher />}
      footer={
        sections.length > 0 && (
          <Button
            title={t(fileShare.isPending ? 'creatingFile' : 'sharePdf')}
            icon={Share}
            isBusy={fileShare.isPending}
            isDisabled={overview.isPlaceholderData}
            onPress={sharePdf}
          />
        )
      }>
      <QueryContent query={overview}>
        {() => (
          <>
            <PeriodCard
              period={period}
              choice={periodChoice}
              today={today}
              onChange={setPeriodChoice}
            />
            {sections.length === 0 ? (
              <EmptyState
                icon={FileText}
                title={t('empty.title')}
                message={t('empty.message', {name: profile.name})}
              />
            ) : (
              <>
                <SectionHeading title={t('content')} />
                <SectionSwitches
                  sections={sections}
                  excludedSections={excludedSections}
                  recordCounts={recordCounts}
                  onChange={setExcludedSections}
                />
                {sections.includes('medications') && <MedicationSheetRow />}
                {csvSections.length > 0 && (
                  <CsvExportRow
                    sections={csvSections}
                    onSelect={section =>
                      fileShare.mutate(services => createCsvFile(services, scope, section))
                    }
                  />
                )}
                <Footnote text={t('privacy')} />
              </>
            )}
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
};
