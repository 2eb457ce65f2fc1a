import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useGlucoseUnit} from '../../features/diaries/diaryHooks';
import {useImportPreview} from '../../features/diaryImport/useImportPreview';
import {useSaveImport} from '../../features/diaryImport/useSaveImport';
import type {RootScreenProps} from '../../features/navigation/routes';
import {useActiveProfile} from '../../features/profiles/useProfiles';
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
  const unitQuery = useGlucoseUnit(profile.id);
  const {preview, errorMessage, isLoading, chooseFile, chooseDefaultContext} = useImportPreview({
    profileId: profile.id,
    type,
  });
  const saveMutation = useSaveImport();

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
