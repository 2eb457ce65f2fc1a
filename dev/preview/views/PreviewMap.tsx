import {
  type CSSProperties,
  type PointerEvent,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useId,
  useRef,
  useState,
} from 'react';

import type {Coordinates} from '../../../src/shared/dependencies/deviceServices';
import type {MapViewProps} from '../../../src/shared/dependencies/views';
import {COLORS} from '../../../src/shared/theme/colors';

/** Mapbox's tile size, so that a zoom level shows the same area as on the phone. */
const TILE_SIZE = 512;
const EQUATOR_KM = 40_075;
const GRID_SIZE = 64;
const DRAG_THRESHOLD = 4;

type Point = {x: number; y: number};

/** Returns Web Mercator coordinates as fractions of the world's width. */
const projectCoordinates = ({lat, lon}: Coordinates): Point => ({
  x: lon / 360,
  y: -Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI),
});

/** Draws markers at their true relative positions on a grid. It loads no tiles. */
export const PreviewMap = ({
  center: {lat, lon},
  zoomLevel,
  markers,
  selectedMarkerId,
  userPosition,
  isInteractive,
  colorScheme,
  onSelectMarker,
  onLoad,
}: MapViewProps): ReactElement => {
  const colors = COLORS[colorScheme];
  const gridId = useId();
  const [camera, setCamera] = useState({...projectCoordinates({lat, lon}), zoomLevel});
  const drag = useRef({pointer: {x: 0, y: 0}, camera, hasMoved: false});
  const reportLoad = useEffectEvent(onLoad);
  useEffect(() => reportLoad(), []);
  useEffect(() => setCamera({...projectCoordinates({lat, lon}), zoomLevel}), [lat, lon, zoomLevel]);

  const worldSize = TILE_SIZE * 2 ** camera.zoomLevel;
  const gridKm = (GRID_SIZE / worldSize) * EQUATOR_KM * Math.cos((lat * Math.PI) / 180);
  const getTranslation = (coordinates: Coordinates): string => {
    const {x, y} = projectCoordinates(coordinates);
    return `translate(${(x - camera.x) * worldSize} ${(y - camera.y) * worldSize})`;
  };
  const changeZoom = (levelChange: number): void =>
    setCamera(current => ({
      ...current,
      zoomLevel: Math.min(18, Math.max(4, current.zoomLevel + levelChange)),
    }));
  const startDrag = ({clientX, clientY}: PointerEvent): void => {
    drag.current = {pointer: {x: clientX, y: clientY}, camera, hasMoved: false};
  };
  const continueDrag = ({buttons, clientX, clientY}: PointerEvent): void => {
    const start = drag.current;
    const offset = {x: clientX - start.pointer.x, y: clientY - start.pointer.y};
    if (buttons === 1 && (start.hasMoved || Math.hypot(offset.x, offset.y) > DRAG_THRESHOLD)) {
      start.hasMoved = true;
      setCamera({
        ...camera,
        x: start.camera.x - offset.x / worldSize,
        y: start.camera.y - offset.y / worldSize,
      });
    }
  };
  const selectMarker = (id: string | null): void => {
    if (!drag.current.hasMoved) {
      onSelectMarker?.(id);
    }
  };

  const zoomButtonStyle: CSSProperties = {
    width: 44,
    height: 44,
    border: 'none',
    borderRadius: 22,
    font: '22px Inter-Regular',
    cursor: 'pointer',
    color: colors.textPrimary,
    background: colors.surface,
    boxShadow: `0 1px 6px ${colors.backdrop}30`,
  };
  const markersInPaintOrder = [
    ...markers.filter(marker => marker.id !== selectedMarkerId).reverse(),
    ...markers.filter(marker => marker.id === selectedMarkerId),
  ];

  return (
    <div
      style={{
        position: 'absolute',
        inset: 0,
        userSelect: 'none',
        pointerEvents: isInteractive ? 'auto' : 'none',
      }}>
      <svg
        width="100%"
        height="100%"
        aria-hidden={!isInteractive}
        style={{background: colors.surfaceMuted, cursor: 'grab', touchAction: 'none'}}
        onPointerDown={startDrag}
        onPointerMove={continueDrag}
        onWheel={event => changeZoom(-event.deltaY / 300)}>
        <pattern
          id={gridId}
          width={GRID_SIZE}
          height={GRID_SIZE}
          patternUnits="userSpaceOnUse"
          patternTransform={getTranslation({lat, lon})}>
          <rect
            x={3}
            y={3}
            width={GRID_SIZE - 6}
            height={GRID_SIZE - 6}
            rx={10}
            fill={colors.surfaceStrong}
          />
        </pattern>
        <rect
          width="100%"
          height="100%"
          fill={`url(#${gridId})`}
          onClick={() => selectMarker(null)}
        />
        <svg x="50%" y="50%" overflow="visible">
          {userPosition && (
            <g transform={getTranslation(userPosition)} fill={colors.accentGraphic}>
              <circle r={20} opacity={0.2} />
              <circle r={7} stroke={colors.textOnGradient} strokeWidth={2.5} />
            </g>
          )}
          {markersInPaintOrder.map(marker => (
            <g
              key={marker.id}
              role="button"
              aria-label={marker.label}
              cursor="pointer"
              transform={`${getTranslation(marker)} scale(${marker.id === selectedMarkerId ? 1.6 : 1})`}
              onClick={() => selectMarker(marker.id)}>
              <circle r={11} fill={marker.color} stroke={colors.surface} strokeWidth={2} />
              <path
                d="M-4 0h8M0-4v8"
                stroke={colors.surface}
                strokeWidth={2.5}
                strokeLinecap="round"
              />
            </g>
          ))}
        </svg>
        <text
          x={20}
          y="100%"
          dy={-12}
          fill={colors.textSecondary}
          style={{font: '11px Inter-Medium'}}>
          Preview map · 1 square = {Number(gridKm.toPrecision(2))} km
        </text>
      </svg>
      {isInteractive && (
        <div style={{position: 'absolute', top: 12, right: 12, display: 'grid', gap: 8}}>
          <button aria-label="Zoom in" style={zoomButtonStyle} onClick={() => changeZoom(1)}>
            +
          </button>
          <button aria-label="Zoom out" style={zoomButtonStyle} onClick={() => changeZoom(-1)}>
            −
          </button>
        </div>
      )}
    </div>
  );
};
