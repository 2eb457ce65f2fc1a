import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useProfiles} from '../../features/profiles/useProfiles';
import {ActionRow} from '../../shared/ui/rows/ActionRow';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {RowLayout} from '../../shared/ui/rows/RowLayout';
import {ProfileAvatar} from './ProfileAvatar';
import {ProfileSheet} from './ProfileSheet';

type OwnerRowProps = {profileId: string; onChange?: (profileId: string) => void};

/** Names the person whose record a form edits. With `onChange`, another profile can be chosen. */
export const OwnerRow = ({profileId, onChange}: OwnerRowProps): ReactElement | null => {
  const {t} = useTranslation('profiles', {keyPrefix: 'owner'});
  const profiles = useProfiles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const owner = profiles.find(({id}) => id === profileId);
  if (!owner) {
    return null;
  }
  const content = {
    title: t('title', {name: owner.name}),
    leading: <ProfileAvatar profile={owner} />,
  };
  return (
    <>
      <RowGroup>
        {onChange && profiles.length > 1 ? (
          <ActionRow
            {...content}
            label={t('changeLabel', {name: owner.name})}
            onPress={() => setIsSheetOpen(true)}
          />
        ) : (
          <RowLayout {...content} />
        )}
      </RowGroup>
      <ProfileSheet
        title={t('sheetTitle')}
        profiles={profiles}
        selectedProfileId={owner.id}
        isOpen={isSheetOpen}
        onSelect={selectedId => onChange?.(selectedId)}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
};
