import {Camera, CircleLayer, MapView, ShapeSource} from '@rnmapbox/maps';
import {type ComponentRef, type ReactElement, useMemo, useRef, useState} from 'react';
import {Platform, StyleSheet} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import type {MapViewProps} from '../../../shared/dependencies/views';
import {COLORS} from '../../../shared/theme/colors';
import {MarkerLayers} from './MarkerLayers';

const STYLE_URLS = {
  light: 'mapbox://styles/mapbox/streets-v12',
  dark: 'mapbox://styles/mapbox/dark-v11',
};

// Place names match the road signs and the pharmacies' addresses. The styles default to English.
const LABEL_LOCALE = {locale: 'de'};

const CAMERA_ANIMATION_MS = 400;

export const MapboxMap = ({
  center,
  zoomLevel,
  markers,
  selectedMarkerId,
  userPosition,
  isInteractive,
  colorScheme,
  onSelectMarker,
  onLoad,
  onLoadError,
}: MapViewProps): ReactElement => {
  const colors = COLORS[colorScheme];
  const cameraRef = useRef<ComponentRef<typeof Camera>>(null);
  const animationDuration = useReducedMotion() ? 0 : CAMERA_ANIMATION_MS;
  // `Camera` moves whenever the array's identity changes, which would undo the user's panning.
  const centerCoordinate = useMemo(() => [center.lon, center.lat], [center.lon, center.lat]);
  const [initialCamera] = useState({centerCoordinate, zoomLevel});
  const hasLoadedStyleRef = useRef(false);

  // On Android, a camera set before the first style has loaded can end at latitude 0
  // (rnmapbox/maps#4273). A later style is a change of theme, which keeps the user's panning.
  const restoreOpeningCamera = (): void => {
    if (Platform.OS === 'android' && !hasLoadedStyleRef.current) {
      hasLoadedStyleRef.current = true;
      cameraRef.current?.setCamera({centerCoordinate, zoomLevel, animationMode: 'none'});
    }
  };

  return (
    <MapView
      style={styles.map}
      styleURL={STYLE_URLS[colorScheme]}
      localizeLabels={LABEL_LOCALE}
      // Android cannot clip or scroll a SurfaceView, and a static map is inside a scrolling card.
      surfaceView={isInteractive}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      onPress={() => onSelectMarker?.(null)}
      onDidFinishLoadingStyle={restoreOpeningCamera}
      onDidFinishLoadingMap={onLoad}
      onMapLoadingError={onLoadError}>
      <Camera
        ref={cameraRef}
        defaultSettings={initialCamera}
        centerCoordinate={centerCoordinate}
        zoomLevel={zoomLevel}
        animationDuration={animationDuration}
      />
      {userPosition && (
        <ShapeSource
          id="userPosition"
          shape={{type: 'Point', coordinates: [userPosition.lon, userPosition.lat]}}>
          <CircleLayer
            id="userPositionDot"
            style={{
              circleRadius: 6,
              circleColor: colors.accentGraphic,
              circleStrokeWidth: 10,
              circleStrokeColor: colors.accentGraphic,
              circleStrokeOpacity: 0.25,
            }}
          />
        </ShapeSource>
      )}
      <MarkerLayers
        markers={markers}
        selectedMarkerId={selectedMarkerId}
        colors={colors}
        onSelectMarker={onSelectMarker}
        onExpandCluster={camera => cameraRef.current?.setCamera({...camera, animationDuration})}
      />
    </MapView>
  );
};

const styles = StyleSheet.create({
  map: {flex: 1},
});
