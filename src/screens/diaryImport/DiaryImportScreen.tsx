import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {IMPORT_LIMITS} from '../../features/diaryImport/importFile';
import {useSaveImport} from '../../features/diaryImport/importHooks';
import type {ImportResult} from '../../features/diaryImport/importRepository';
import {useImportPreview} from '../../features/diaryImport/useImportPreview';
import type {RootScreenProps} from '../../features/navigation/routes';
import {useActiveProfile} from '../../features/profiles/useProfiles';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/buttons/Button';
import {Banner} from '../../shared/ui/feedback/Banner';
import {Card} from '../../shared/ui/layout/Card';
import {Gutter} from '../../shared/ui/layout/Gutter';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {ActionRow} from '../../shared/ui/rows/ActionRow';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {RowLayout} from '../../shared/ui/rows/RowLayout';
import {DiaryAvatar} from '../../widgets/diaries/DiaryAvatar';
import {ImportHistory} from '../../widgets/diaryImport/ImportHistory';
import {ImportReview} from '../../widgets/diaryImport/ImportReview';

export const DiaryImportScreen = ({
  navigation,
  route,
}: RootScreenProps<'DiaryImport'>): ReactElement => {
  const {type} = route.params;
  const {t} = useTranslation(['diaryImport', 'diaries']);
  // A notification can change the active profile while the screen is open.
  const [profile] = useState(useActiveProfile());
  const {preview, fileNumber, errorMessage, isLoading, chooseFile, changeRequest} =
    useImportPreview({profileId: profile.id, type});
  const saving = useSaveImport();

  const showResult = (result: ImportResult | null): void =>
    navigation.popTo('Tabs', {
      screen: 'HealthTab',
      params: {screen: 'DiaryChart', params: result ?? {type}, pop: true},
    });

  const emptyPreviewKey = preview?.duplicate.length ? 'nothingNew' : 'nothingAccepted';
  const mainAction = preview?.accepted.length
    ? {
        title: t('submit', {count: preview.accepted.length}),
        onPress: () => saving.mutate(preview, {onSuccess: showResult}),
      }
    : {
        title: t(preview ? emptyPreviewKey : 'chooseFile'),
        isDisabled: preview !== null,
        onPress: chooseFile,
      };

  return (
    <ScrollScreen
      title={t('title')}
      footer={<Button {...mainAction} isBusy={isLoading || saving.isBusy} />}>
      <RowGroup>
        <RowLayout
          leading={<DiaryAvatar type={type} />}
          title={t(`diaries:types.${type}`)}
          subtitle={t('owner', {name: profile.name})}
        />
        {preview && (
          <ActionRow
            icon={FileSpreadsheet}
            title={preview.request.file.name}
            subtitle={t('chooseOtherFile')}
            onPress={chooseFile}
          />
        )}
      </RowGroup>
      {errorMessage !== null && (
        <Gutter>
          <Banner tone="danger" title={t('fileErrorTitle')} message={errorMessage} />
        </Gutter>
      )}
      {preview ? (
        <ImportReview key={fileNumber} preview={preview} onChange={changeRequest} />
      ) : (
        <>
          <Card>
            <AppText variant="rowTitle">{t('introduction.title')}</AppText>
            <AppText>{t('introduction.message')}</AppText>
            <AppText variant="metadata" color="textSecondary">
              {t('introduction.limit', IMPORT_LIMITS)}
            </AppText>
          </Card>
          <ImportHistory profileId={profile.id} />
        </>
      )}
    </ScrollScreen>
  );
};
