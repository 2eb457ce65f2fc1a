import type {PharmacySearchResponse} from '@apobell/contract/pharmacies';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {RemoteQuery} from '../../features/core/api/useRemoteQuery';
import {useIsDemoData} from '../../features/pharmacies/useIsDemoData';
import type {PlaceInput} from '../../features/pharmacies/usePlaceInput';
import type {PositionControls} from '../../features/pharmacies/usePosition';
import {EmptyState} from '../../shared/ui/feedback/EmptyState';
import {RemoteContent} from '../remote/RemoteContent';
import {LocalityChooser} from './LocalityChooser';
import {usePositionAction} from './usePositionAction';

type SearchPromptProps = {
  query: RemoteQuery<PharmacySearchResponse>;
  placeInput: PlaceInput;
  positionControls: PositionControls;
};

/** Renders every state in which there is no area to list pharmacies for. */
export const SearchPrompt = ({
  query,
  placeInput,
  positionControls,
}: SearchPromptProps): ReactElement => {
  const {t} = useTranslation('pharmacies');
  const positionAction = usePositionAction(positionControls);
  const isDemo = useIsDemoData();
  const {kind} = positionControls.position;
  const isIdle = !query.data && !query.failure && !query.isFetching;

  if (placeInput.isIncomplete) {
    return (
      <EmptyState
        icon={Search}
        title={t('search.incomplete.title')}
        message={t('search.incomplete.message')}
      />
    );
  }
  if (isIdle && !placeInput.target && (kind === 'denied' || kind === 'unavailable')) {
    return (
      <EmptyState
        icon={LocateOff}
        title={t(`position.${kind}.title`)}
        message={t(`position.${kind}.message`)}
        action={positionAction}
      />
    );
  }
  return (
    <RemoteContent query={query}>
      {({localities, suggestions = []}) =>
        localities.length + suggestions.length > 0 ? (
          <LocalityChooser
            localities={[...localities, ...suggestions]}
            isSheetOpen={placeInput.isSubmitted}
            onChoose={placeInput.chooseLocality}
            onCloseSheet={() => placeInput.setIsSubmitted(false)}
          />
        ) : (
          <EmptyState
            icon={SearchX}
            title={t('search.noMatch.title')}
            message={t(isDemo ? 'search.noMatch.demoMessage' : 'search.noMatch.message')}
          />
        )
      }
    </RemoteContent>
  );
};
