import type {TFunction} from 'i18next';

import type {DayStatus} from '../../features/medications/intakes/dayStatus';
import type {CalendarMarker} from '../../shared/ui/calendar/MarkerSymbol';

export type DayMarkerKind = DayStatus | 'asNeeded';

/** `unmarked` and `planned` share a shape: today lies between them. */
const DAY_MARKERS: Record<DayMarkerKind, Omit<CalendarMarker, 'label'>> = {
  complete: {shape: 'disc', color: 'success', tint: 'successTint'},
  partial: {shape: 'halfDisc', color: 'accent', tint: 'accentTint'},
  unmarked: {shape: 'ring', color: 'warning', tint: 'warningTint'},
  skipped: {shape: 'diamond', color: 'textSecondary', tint: 'surfaceMuted'},
  planned: {shape: 'ring', color: 'controlBorder'},
  asNeeded: {shape: 'disc', color: 'chartSecondary', tint: 'surfaceMuted'},
};

export const DAY_MARKER_KINDS = Object.keys(DAY_MARKERS) as DayMarkerKind[];

export const getDayMarker = (kind: DayMarkerKind, t: TFunction<'today'>): CalendarMarker => ({
  ...DAY_MARKERS[kind],
  label: t(`days.${kind}`),
});
