import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useGlucoseUnit} from '../../features/diaries/diaryHooks';
import {
  assignRoles,
  type ImportPreview,
  type ImportRequest,
} from '../../features/diaryImport/importPreview';
import {Banner} from '../../shared/ui/feedback/Banner';
import {QueryContent} from '../../shared/ui/feedback/QueryContent';
import {Footnote} from '../../shared/ui/layout/Footnote';
import {Gutter} from '../../shared/ui/layout/Gutter';
import {ImportChoices} from './ImportChoices';
import {PreviewList} from './PreviewList';
import {SectionCard} from './SectionCard';

type ImportReviewProps = {preview: ImportPreview; onChange: (request: ImportRequest) => void};

export const ImportReview = ({preview, onChange}: ImportReviewProps): ReactElement => {
  const {t} = useTranslation('diaryImport');
  const {request, otherRowCount} = preview;
  const unitQuery = useGlucoseUnit(request.diary.profileId);
  return (
    <>
      {request.file.sections.map((section, index) => (
        <SectionCard
          key={index}
          section={section}
          onChangeRoles={roles => onChange(assignRoles(request, index, roles))}
        />
      ))}
      <ImportChoices preview={preview} onChange={onChange} />
      {preview.lacksTime && (
        <Gutter>
          <Banner message={t('missingTime')} />
        </Gutter>
      )}
      {otherRowCount > 0 && <Footnote text={t('otherRows', {count: otherRowCount})} />}
      <QueryContent query={unitQuery}>
        {glucoseUnit => <PreviewList preview={preview} glucoseUnit={glucoseUnit} />}
      </QueryContent>
    </>
  );
};
