import {CircleLayer, ShapeSource, SymbolLayer} from '@rnmapbox/maps';
import {type ReactElement, useMemo, useRef} from 'react';
import {PixelRatio, Platform} from 'react-native';

import type {MapMarker} from '../../../shared/dependencies/views';
import type {Colors} from '../../../shared/theme/colors';
import {MIN_TARGET_SIZE} from '../../../shared/theme/metrics';

const IS_CLUSTER = ['has', 'point_count'] as const;
const IS_MARKER = ['!', IS_CLUSTER] as const;

// @rnmapbox/maps 10.3.5 reads the hitbox as physical pixels on Android (rnmapbox/maps#4285).
const getHitbox = (): {width: number; height: number} => {
  const size = MIN_TARGET_SIZE * (Platform.OS === 'android' ? PixelRatio.get() : 1);
  return {width: size, height: size};
};

const toFeatureCollection = (markers: MapMarker[]): GeoJSON.FeatureCollection => ({
  type: 'FeatureCollection',
  features: markers.map(({id, label, color, lat, lon}) => ({
    type: 'Feature',
    properties: {id, label, color},
    geometry: {type: 'Point', coordinates: [lon, lat]},
  })),
});

type MarkerLayersProps = {
  markers: MapMarker[];
  selectedMarkerId?: string;
  colors: Colors;
  onSelectMarker?: (id: string) => void;
  onExpandCluster: (camera: {centerCoordinate: number[]; zoomLevel: number}) => void;
};

export const MarkerLayers = ({
  markers,
  selectedMarkerId = '',
  colors,
  onSelectMarker,
  onExpandCluster,
}: MarkerLayersProps): ReactElement => {
  const sourceRef = useRef<ShapeSource>(null);
  const shape = useMemo(() => toFeatureCollection(markers), [markers]);
  const outline = {circleStrokeWidth: 3, circleStrokeColor: colors.surface};

  const selectFeature = async (feature: GeoJSON.Feature): Promise<void> => {
    if (!feature.properties?.cluster) {
      onSelectMarker?.(feature.properties?.id);
    } else if (sourceRef.current && feature.geometry.type === 'Point') {
      const zoomLevel = await sourceRef.current.getClusterExpansionZoom(feature);
      onExpandCluster({centerCoordinate: feature.geometry.coordinates, zoomLevel});
    }
  };

  return (
    <ShapeSource
      ref={sourceRef}
      id="markers"
      shape={shape}
      cluster
      clusterRadius={36}
      clusterMaxZoomLevel={14}
      hitbox={getHitbox()}
      onPress={({features}) => selectFeature(features[0])}>
      <CircleLayer
        id="clusterCircles"
        filter={IS_CLUSTER}
        style={{...outline, circleRadius: 18, circleColor: colors.textPrimary}}
      />
      <SymbolLayer
        id="clusterCounts"
        filter={IS_CLUSTER}
        style={{
          textField: ['get', 'point_count_abbreviated'],
          textSize: 14,
          textColor: colors.surface,
          textAllowOverlap: true,
        }}
      />
      <CircleLayer
        id="markerCircles"
        filter={IS_MARKER}
        style={{
          ...outline,
          circleRadius: ['case', ['==', ['get', 'id'], selectedMarkerId], 15, 10],
          circleColor: ['get', 'color'],
        }}
      />
      <SymbolLayer
        id="markerLabels"
        filter={IS_MARKER}
        style={{
          textField: ['get', 'label'],
          textSize: 12,
          textAnchor: 'top',
          textOffset: [0, 1.6],
          textColor: colors.textPrimary,
          textHaloColor: colors.surface,
          textHaloWidth: 1.5,
        }}
      />
    </ShapeSource>
  );
};
