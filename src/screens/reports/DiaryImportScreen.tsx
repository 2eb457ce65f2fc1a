import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {readGlucoseUnit} from '../../features/diaries/diaryRepository';
import {type ImportPreview, saveImport} from '../../features/diaryImport/importPreview';
import {useImportPreview} from '../../features/diaryImport/useImportPreview';
import type {RootScreenProps} from '../../features/navigation/routes';
import {useActiveProfile} from '../../features/profiles/useProfiles';
import {usePersonalMutation} from '../../features/storage/usePersonalMutation';
import {usePersonalQuery} from '../../features/storage/usePersonalQuery';
import {Button} from '../../shared/ui/buttons/Button';
import {Banner} from '../../shared/ui/feedback/Banner';
import {QueryContent} from '../../shared/ui/feedback/QueryContent';
import {useShowToast} from '../../shared/ui/feedback/ToastProvider';
import {Footnote} from '../../shared/ui/layout/Footnote';
import {Gutter} from '../../shared/ui/layout/Gutter';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {ActionRow} from '../../shared/ui/rows/ActionRow';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {RowLayout} from '../../shared/ui/rows/RowLayout';
import {DiaryAvatar} from '../../widgets/diaries/DiaryAvatar';
import {DefaultContextCard} from '../../widgets/diaryImport/DefaultContextCard';
import {ImportExample} from '../../widgets/diaryImport/ImportExample';
import {PreviewList} from '../../widgets/diaryImport/PreviewList';

export const DiaryImportScreen = ({
  navigation,
  route,
}: RootScreenProps<'DiaryImport'>): ReactElement => {
  const {type} = route.params;
  const {t} = useTranslation(['reports', 'diaries']);
  const profile = useActiveProfile();
  const showToast = useShowToast();
  const unitQuery = usePersonalQuery(['importGlucoseUnit', profile.id], reader =>
    readGlucoseUnit(reader, profile.id),
  );
  const {preview, errorMessage, isLoading, chooseFile, chooseDefaultContext} = useImportPreview({
    profileId: profile.id,
    type,
  });
  const saveMutation = usePersonalMutation(({database}, input: ImportPreview) =>
    saveImport(database, input),
  );

  const finishImport = (count: number): void => {
    showToast(t('import.saved', {count}));
    navigation.goBack();
  };

  const ignoredHeaders = preview?.file.table.ignoredHeaders ?? [];
  const mainAction = preview?.accepted.length
    ? {
        title: t('import.submit', {count: preview.accepted.length}),
        onPress: () => saveMutation.mutate(preview, {onSuccess: finishImport}),
      }
    : {title: t('import.chooseFile'), onPress: chooseFile};

  return (
    <ScrollScreen
      title={t('import.title')}
      footer={<Button {...mainAction} isBusy={isLoading || saveMutation.isPending} />}>
      <RowGroup>
        <RowLayout
          leading={<DiaryAvatar type={type} />}
          title={t(`diaries:types.${type}`)}
          subtitle={t('import.owner', {name: profile.name})}
        />
        {preview && (
          <ActionRow
            icon={FileSpreadsheet}
            title={preview.file.name}
            subtitle={t('import.chooseOtherFile')}
            onPress={chooseFile}
          />
        )}
      </RowGroup>
      {errorMessage !== null && (
        <Gutter>
          <Banner tone="danger" title={t('import.fileErrorTitle')} message={errorMessage} />
        </Gutter>
      )}
      {!preview && errorMessage === null && <Footnote text={t('import.introduction')} />}
      {ignoredHeaders.length > 0 && (
        <Gutter>
          <Banner
            tone="warning"
            message={t('import.ignoredColumns', {
              count: ignoredHeaders.length,
              names: ignoredHeaders.join(', '),
            })}
          />
        </Gutter>
      )}
      {preview?.needsDefaultContext && (
        <DefaultContextCard value={preview.defaultContext} onChange={chooseDefaultContext} />
      )}
      <QueryContent query={unitQuery}>
        {glucoseUnit =>
          preview ? (
            <PreviewList key={preview.id} preview={preview} glucoseUnit={glucoseUnit} />
          ) : (
            <ImportExample type={type} glucoseUnit={glucoseUnit} />
          )
        }
      </QueryContent>
    </ScrollScreen>
  );
};
