import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useImports, useUndoImport} from '../../features/diaryImport/importHooks';
import {Banner} from '../../shared/ui/feedback/Banner';
import {Gutter} from '../../shared/ui/layout/Gutter';

type SavedImportBannerProps = {profileId: string; importId: string; onUndone: () => void};

export const SavedImportBanner = ({
  profileId,
  importId,
  onUndone,
}: SavedImportBannerProps): ReactElement | undefined => {
  const {t} = useTranslation('diaryImport');
  const undoImport = useUndoImport(onUndone);
  const storedImport = useImports(profileId).data?.find(({id}) => id === importId);
  return (
    storedImport && (
      <Gutter>
        <Banner
          tone="success"
          message={t('saved', {count: storedImport.entryCount})}
          action={{title: t('undo.action'), onPress: () => undoImport(storedImport)}}
        />
      </Gutter>
    )
  );
};
