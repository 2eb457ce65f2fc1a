import type {ComponentType, ReactNode} from 'react';
import type {StyleProp, TextInputProps, ViewStyle} from 'react-native';

import type {ColorScheme} from '../theme/colors';
import type {Coordinates} from './deviceServices';

export type MapMarker = Coordinates & {id: string; label: string; color: string};

export type MapViewProps = {
  /** The camera moves whenever `center` or `zoomLevel` changes in value. */
  center: Coordinates;
  zoomLevel: number;
  markers: MapMarker[];
  selectedMarkerId?: string;
  userPosition?: Coordinates;
  isInteractive: boolean;
  colorScheme: ColorScheme;
  /** Receives null for a tap beside the markers. */
  onSelectMarker?: (id: string | null) => void;
  onLoad: () => void;
  /**
   * Called when there is no access token and, on iOS only, when tiles fail to load, so callers
   * need a timeout. May repeat, also after `onLoad`.
   */
  onLoadError: () => void;
};

export type BarcodeScannerProps = {
  isActive: boolean;
  isTorchOn: boolean;
  /** Repeats while a code is in view. Medication plans and pack codes are Latin-1. */
  onScan: (text: string) => void;
  onError: () => void;
};

export type WebContentProps = {
  /** A complete HTML document. */
  html: string;
  baseUrl?: string;
  label: string;
  /** Scripts run only in a video player. */
  mode: 'document' | 'videoPlayer';
  /** Receives each navigation that leaves the document; the view itself never follows one. */
  onOpenLink: (url: string) => void;
};

export type DateTimePickerOptions = {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, with no time zone. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
};

export type InlineDateTimePickerProps = DateTimePickerOptions & {
  label: string;
  language: string;
  colorScheme: ColorScheme;
  onChange: (value: string) => void;
};

/** Android presents its own dialog; the iOS picker is a view that the app shows in a sheet. */
export type DateTimePicker =
  | {presentation: 'dialog'; openDialog: (options: DateTimePickerOptions) => Promise<string | null>}
  | {presentation: 'inline'; View: ComponentType<InlineDateTimePickerProps>};

export type LinearGradientProps = {
  colors: string[];
  /** Fractions of the view's width and height. */
  start: {x: number; y: number};
  end: {x: number; y: number};
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

export type Views = {
  MapView: ComponentType<MapViewProps>;
  BarcodeScanner: ComponentType<BarcodeScannerProps>;
  WebContent: ComponentType<WebContentProps>;
  LinearGradient: ComponentType<LinearGradientProps>;
  /** A text input that lifts its sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps>;
  dateTimePicker: DateTimePicker;
};
