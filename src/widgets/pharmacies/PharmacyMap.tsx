import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {formatStatus} from '../../features/pharmacies/pharmacyFormat';
import type {PharmacyEntry} from '../../features/pharmacies/pharmacyList';
import {useDependencies} from '../../shared/dependencies/DependenciesContext';
import type {MapViewProps} from '../../shared/dependencies/views';
import {useTheme} from '../../shared/theme/ThemeContext';
import {STATUS_STYLES} from './statusStyles';

type PharmacyMapProps = Omit<MapViewProps, 'markers' | 'colorScheme'> & {entries: PharmacyEntry[]};

/** Draws `entries` as markers in the colour of their status. */
export const PharmacyMap = ({entries, ...mapProps}: PharmacyMapProps): ReactElement => {
  const {t} = useTranslation('pharmacies');
  const {MapView} = useDependencies();
  const {colors, colorScheme} = useTheme();
  const markers = useMemo(
    () =>
      entries.map(({pharmacy: {id, name, lat, lon}, status}) => ({
        id,
        lat,
        lon,
        label: `${name}, ${formatStatus(status, t)}`,
        color: colors[STATUS_STYLES[status.kind].marker],
      })),
    [entries, colors, t],
  );
  return <MapView {...mapProps} markers={markers} colorScheme={colorScheme} />;
};
