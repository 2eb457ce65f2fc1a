import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {formatRecordedAt} from '../../features/diaries/diaryText';
import {useDiaryTextOptions} from '../../features/diaries/useDiaryTextOptions';
import {useImports, useUndoImport} from '../../features/diaryImport/importHooks';
import type {StoredImport} from '../../features/diaryImport/importRepository';
import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {IconButton} from '../../shared/ui/buttons/IconButton';
import {QueryContent} from '../../shared/ui/feedback/QueryContent';
import {SectionHeading} from '../../shared/ui/layout/SectionHeading';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {RowLayout} from '../../shared/ui/rows/RowLayout';

type ImportHistoryProps = {profileId: string};

export const ImportHistory = ({profileId}: ImportHistoryProps): ReactElement => {
  const {t} = useTranslation('diaryImport');
  const options = useDiaryTextOptions();
  const {today} = useCurrentTime();
  const query = useImports(profileId);
  const undoImport = useUndoImport();

  const renderImport = (storedImport: StoredImport): ReactElement => {
    const {id, fileName, importedAt, entryCount} = storedImport;
    const time = formatRecordedAt(importedAt, today, options);
    return (
      <RowLayout
        key={id}
        icon={FileSpreadsheet}
        title={fileName}
        subtitle={`${time} · ${t('entryCount', {count: entryCount})}`}
        trailing={
          <IconButton
            icon={Undo2}
            color="accent"
            background="accentTint"
            label={`${t('undo.action')}: ${fileName}, ${time}`}
            onPress={() => undoImport(storedImport)}
          />
        }
      />
    );
  };

  return (
    <QueryContent query={query}>
      {imports =>
        imports.length > 0 && (
          <>
            <SectionHeading title={t('history')} />
            <RowGroup>{imports.map(renderImport)}</RowGroup>
          </>
        )
      }
    </QueryContent>
  );
};
