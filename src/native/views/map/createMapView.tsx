import {type ComponentType, type ReactElement, useEffect, useEffectEvent, useState} from 'react';

import type {MapViewProps} from '../../../shared/dependencies/views';
import {configureMapbox} from './mapbox';
import {MapboxMap} from './MapboxMap';

/** Mapbox is configured when the first map is shown, so the app does not contact it before. */
export const createMapView = (accessToken: string | undefined): ComponentType<MapViewProps> => {
  let configuration: Promise<void> | undefined;

  const MapView = (props: MapViewProps): ReactElement | null => {
    const [isConfigured, setIsConfigured] = useState(false);
    const reportError = useEffectEvent(() => props.onLoadError());

    useEffect(() => {
      configuration ??= configureMapbox(accessToken);
      configuration.then(
        () => setIsConfigured(true),
        () => reportError(),
      );
    }, []);

    return isConfigured ? <MapboxMap {...props} /> : null;
  };
  return MapView;
};
