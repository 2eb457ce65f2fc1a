import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {GlucoseUnit} from '../../features/diaries/glucoseUnit';
import {type ImportPreview, ROW_GROUPS} from '../../features/diaryImport/importPreview';
import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {Button} from '../../shared/ui/buttons/Button';
import {SegmentedTabs} from '../../shared/ui/buttons/SegmentedTabs';
import {useAnnouncement} from '../../shared/ui/feedback/useAnnouncement';
import {Footnote} from '../../shared/ui/layout/Footnote';
import {Gutter} from '../../shared/ui/layout/Gutter';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {PreviewRow} from './PreviewRow';

const PAGE_SIZE = 25;

type RowGroupName = (typeof ROW_GROUPS)[number];

type PreviewListProps = {preview: ImportPreview; glucoseUnit: GlucoseUnit};

export const PreviewList = ({preview, glucoseUnit}: PreviewListProps): ReactElement | null => {
  const {t} = useTranslation('diaryImport');
  const {today} = useCurrentTime();
  const groups = ROW_GROUPS.filter(name => preview[name].length > 0);
  const [selection, setSelection] = useState<{group: RowGroupName; rowCount: number}>({
    group: 'accepted',
    rowCount: PAGE_SIZE,
  });
  const {rowCount} = selection;
  const group = groups.find(name => name === selection.group) ?? groups.at(0);
  const tabs = groups.map(name => ({
    value: name,
    title: t(`groups.${name}`, {rowCount: preview[name].length}),
  }));
  useAnnouncement(tabs.map(tab => tab.title).join(', '));
  if (!group) {
    return null;
  }
  const rows = preview[group];

  return (
    <>
      <Gutter>
        <SegmentedTabs
          options={tabs}
          value={group}
          onChange={name => setSelection({group: name, rowCount: PAGE_SIZE})}
        />
      </Gutter>
      <Footnote text={t(`hints.${group}`)} />
      <RowGroup>
        {rows.slice(0, rowCount).map((row, index) => (
          <PreviewRow key={index} row={row} glucoseUnit={glucoseUnit} today={today} />
        ))}
      </RowGroup>
      {rows.length > rowCount && (
        <Button
          variant="link"
          title={t('showMore')}
          onPress={() => setSelection({group, rowCount: rowCount + PAGE_SIZE})}
        />
      )}
    </>
  );
};
