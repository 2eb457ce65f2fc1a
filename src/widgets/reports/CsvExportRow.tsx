import Table from 'lucide-react-native/icons/table';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {type CsvSection, formatSectionTitle} from '../../features/reports/reportScope';
import {OptionSheet} from '../../shared/ui/overlays/OptionSheet';
import {ActionRow} from '../../shared/ui/rows/ActionRow';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {SectionAvatar} from './SectionAvatar';

type CsvExportRowProps = {sections: CsvSection[]; onSelect: (section: CsvSection) => void};

export const CsvExportRow = ({sections, onSelect}: CsvExportRowProps): ReactElement => {
  const {t, i18n} = useTranslation('reports');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <ActionRow
          icon={Table}
          title={t('csv.title')}
          subtitle={t('csv.subtitle')}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      <OptionSheet
        title={t('csv.sheetTitle')}
        options={sections.map(section => ({
          value: section,
          title: formatSectionTitle(section, i18n),
          leading: <SectionAvatar section={section} />,
        }))}
        isOpen={isSheetOpen}
        onSelect={onSelect}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
};
