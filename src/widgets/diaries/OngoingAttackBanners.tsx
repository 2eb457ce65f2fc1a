import Timer from 'lucide-react-native/icons/timer';
import type {ReactNode} from 'react';

import {useOngoingAttacks} from '../../features/diaries/diaryHooks';
import type {DiaryEntryParams} from '../../features/diaries/diaryRouteParams';
import {formatRecordedAt} from '../../features/diaries/diaryText';
import {useDiaryTextOptions} from '../../features/diaries/useDiaryTextOptions';
import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {Banner} from '../../shared/ui/feedback/Banner';
import {Gutter} from '../../shared/ui/layout/Gutter';

type OngoingAttackBannersProps = {
  profileId: string;
  onOpenEntry: (params: DiaryEntryParams) => void;
};

export const OngoingAttackBanners = ({
  profileId,
  onOpenEntry,
}: OngoingAttackBannersProps): ReactNode => {
  const options = useDiaryTextOptions();
  const {t} = options;
  const {today} = useCurrentTime();
  return useOngoingAttacks(profileId).data?.map(({id, type, recordedAt}) => {
    const start = t('ongoing.start', {time: formatRecordedAt(recordedAt, today, options)});
    return (
      <Gutter key={id}>
        <Banner
          icon={Timer}
          title={t('ongoing.title')}
          message={start}
          action={{
            title: t('ongoing.action'),
            label: `${t('ongoing.action')}, ${start}`,
            onPress: () => onOpenEntry({type, entryId: id}),
          }}
        />
      </Gutter>
    );
  });
};
