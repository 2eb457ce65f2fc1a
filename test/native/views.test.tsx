import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {clearData, setAccessToken, setTelemetryEnabled} from '@rnmapbox/maps';
import {act, render, renderHook, screen, waitFor} from '@testing-library/react-native';
import {AppState, PixelRatio, Platform} from 'react-native';

import {createDateTimePicker} from '../../src/native/views/dateTime/dateTimePicker';
import {createMapView} from '../../src/native/views/map/createMapView';
import {clearMapCache} from '../../src/native/views/map/mapbox';
import {BarcodeScanner} from '../../src/native/views/scanner/BarcodeScanner';
import {useScannerOutput as useAndroidScannerOutput} from '../../src/native/views/scanner/useScannerOutput.android';
import {WebContent} from '../../src/native/views/WebContent';

jest.mock('@rnmapbox/maps', () => ({
  Camera: 'MapCamera',
  CircleLayer: 'CircleLayer',
  MapView: 'MapView',
  ShapeSource: 'ShapeSource',
  SymbolLayer: 'SymbolLayer',
  clearData: jest.fn(),
  setAccessToken: jest.fn(),
  setTelemetryEnabled: jest.fn(),
}));
jest.mock('react-native-reanimated', () => ({useReducedMotion: () => false}));
jest.mock('react-native-webview', () => ({WebView: 'WebView'}));
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  isScannedCode: object => 'value' in object,
  useObjectOutput: options => options,
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: options => options,
}));
jest.mock('react-native-localize', () => ({getTimeZone: () => 'Pacific/Auckland'}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));
jest.mock('../../src/native/specs/NativeSystemServices', () => ({}));

const getProps = (type: string) => screen.UNSAFE_getByType(type).props;

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

describe('clearMapCache', () => {
  it("clears Mapbox's data", async () => {
    await clearMapCache('pk.token');

    expect(clearData).toHaveBeenCalled();
  });

  it('calls no Mapbox code without a token', async () => {
    await clearMapCache(undefined);

    expect(clearData).not.toHaveBeenCalled();
  });
});

describe('MapView', () => {
  const PROPS = {
    center: {lat: 52.5, lon: 13.4},
    zoomLevel: 12,
    markers: [{id: 'ph1', label: 'Stadt-Apotheke', color: '#487400', lat: 52.53, lon: 13.38}],
    isInteractive: true,
    colorScheme: 'light' as const,
    onSelectMarker: jest.fn(),
    onLoad: jest.fn(),
    onLoadError: jest.fn(),
  };

  const setCamera = jest.fn();

  const renderMap = async () => {
    const MapView = createMapView('pk.token');
    render(<MapView {...PROPS} />, {createNodeMock: () => ({setCamera})});
    await waitFor(() => getProps('MapView'));
    return MapView;
  };

  it.each([undefined, '', 'sk.secret'])('calls no Mapbox code with the token %p', async token => {
    const MapView = createMapView(token);

    render(<MapView {...PROPS} />);

    await waitFor(() => expect(PROPS.onLoadError).toHaveBeenCalled());
    expect(screen.toJSON()).toBeNull();
    expect(setTelemetryEnabled).not.toHaveBeenCalled();
  });

  it('sets the token and turns telemetry off before it mounts the map', async () => {
    const steps: unknown[] = [];
    setAccessToken.mockImplementationOnce(async token => steps.push(await token));
    setTelemetryEnabled.mockImplementationOnce(isEnabled =>
      steps.push({isEnabled, tree: screen.toJSON()}),
    );

    await renderMap();

    expect(steps).toEqual(['pk.token', {isEnabled: false, tree: null}]);
  });

  it('passes each marker with its colour to a clustered source, longitude first', async () => {
    await renderMap();

    expect(getProps('ShapeSource')).toMatchObject({
      cluster: true,
      shape: {
        features: [{properties: {color: '#487400'}, geometry: {coordinates: [13.38, 52.53]}}],
      },
    });
  });

  it('reports the id of a pressed marker', async () => {
    await renderMap();
    const {onPress, shape} = getProps('ShapeSource');

    await onPress({features: shape.features});

    expect(PROPS.onSelectMarker).toHaveBeenCalledWith('ph1');
  });

  it.each([
    {os: 'android', size: 132},
    {os: 'ios', size: 44},
  ])('passes a hitbox of $size on $os at a pixel ratio of 3', async ({os, size}) => {
    jest.replaceProperty(Platform, 'OS', os);
    jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

    await renderMap();

    expect(getProps('ShapeSource').hitbox).toEqual({width: size, height: size});
  });

  it('sets the camera again on Android when the first style has loaded', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await renderMap();

    getProps('MapView').onDidFinishLoadingStyle();

    expect(setCamera.mock.calls).toMatchObject([[{centerCoordinate: [13.4, 52.5], zoomLevel: 12}]]);
  });

  it('keeps the camera on Android when a second style loads', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await renderMap();
    getProps('MapView').onDidFinishLoadingStyle();
    setCamera.mockClear();

    getProps('MapView').onDidFinishLoadingStyle();

    expect(setCamera).not.toHaveBeenCalled();
  });

  it('does not move the camera when the centre keeps its value', async () => {
    const MapView = await renderMap();
    const {centerCoordinate} = getProps('MapCamera');

    screen.rerender(<MapView {...PROPS} center={{...PROPS.center}} />);

    expect(getProps('MapCamera').centerCoordinate).toBe(centerCoordinate);
  });
});

describe('BarcodeScanner', () => {
  it('reports the codes that have a value on iOS', () => {
    const onScan = jest.fn();
    render(<BarcodeScanner isActive isTorchOn={false} onScan={onScan} onError={jest.fn()} />);

    getProps('Camera').outputs[0].onObjectsScanned([{value: undefined}, {value: '-12345678'}]);

    expect(onScan.mock.calls).toEqual([['-12345678']]);
  });

  it.each([undefined, 'Unknown encoding'])(
    'decodes the bytes as Latin-1 on Android when rawValue is %p',
    rawValue => {
      const onScan = jest.fn();
      const {result} = renderHook(() => useAndroidScannerOutput({onScan, onError: jest.fn()}));

      result.current.onBarcodeScanned([
        {rawValue, rawBytes: Uint8Array.of(0x4a, 0xf6, 0x72, 0x67).buffer},
      ]);

      expect(onScan.mock.calls).toEqual([['Jörg']]);
    },
  );

  it.each([
    {maxZoom: 10, expectedZoom: 2},
    {maxZoom: 1.5, expectedZoom: 1.5},
  ])(
    'starts at a zoom of $expectedZoom when the maximum is $maxZoom',
    ({maxZoom, expectedZoom}) => {
      const controller = {maxZoom, setZoom: jest.fn(async () => {}), setTorchMode: async () => {}};
      render(<BarcodeScanner isActive isTorchOn={false} onScan={jest.fn()} onError={jest.fn()} />, {
        createNodeMock: () => ({controller}),
      });

      act(() => getProps('Camera').onStarted());

      expect(controller.setZoom.mock.calls).toEqual([[expectedZoom]]);
    },
  );
});

describe('WebContent', () => {
  const onOpenLink = jest.fn();

  const renderWebView = (mode: 'document' | 'videoPlayer', baseUrl?: string) => {
    render(
      <WebContent html="" label="Leaflet" mode={mode} baseUrl={baseUrl} onOpenLink={onOpenLink} />,
    );
    return getProps('WebView');
  };

  it('shows a document without scripts or cookies', () => {
    expect(renderWebView('document')).toMatchObject({
      javaScriptEnabled: false,
      thirdPartyCookiesEnabled: false,
      incognito: true,
    });
  });

  it('hands a link to the app and does not follow it', () => {
    const {onShouldStartLoadWithRequest} = renderWebView('document');

    expect(onShouldStartLoadWithRequest({url: 'https://example.com/'})).toBe(false);
    expect(onOpenLink).toHaveBeenCalledWith('https://example.com/');
  });

  it.each([
    {mode: 'document', url: 'about:blank#dosage', isTopFrame: true, expected: true},
    {mode: 'document', url: 'https://video.example/1', isTopFrame: false, expected: false},
    {mode: 'videoPlayer', url: 'https://app.example/', isTopFrame: true, expected: true},
    {mode: 'videoPlayer', url: 'https://video.example/1', isTopFrame: false, expected: true},
  ] as const)(
    'answers $expected for $url in a $mode, and opens no link',
    ({mode, expected, ...request}) => {
      const {onShouldStartLoadWithRequest} = renderWebView(mode, 'https://app.example');

      expect(onShouldStartLoadWithRequest(request)).toBe(expected);
      expect(onOpenLink).not.toHaveBeenCalled();
    },
  );
});

describe('dateTimePicker', () => {
  const createPicker = (os: string) => {
    jest.replaceProperty(Platform, 'OS', os);
    return createDateTimePicker();
  };

  it.each([
    {mode: 'date', value: '2027-01-11'},
    {mode: 'time', value: '02:30'},
  ])('returns the $mode $value when it is confirmed unchanged', async options => {
    DateTimePickerAndroid.open.mockImplementation(({value, onValueChange}) =>
      onValueChange({}, value),
    );

    expect(await createPicker('android').openDialog(options)).toBe(options.value);
  });

  it('returns null when the dialog is dismissed', async () => {
    DateTimePickerAndroid.open.mockImplementation(({onDismiss}) => onDismiss());

    expect(await createPicker('android').openDialog({mode: 'time', value: '08:00'})).toBeNull();
  });

  it('dismisses an open dialog when the app returns to the foreground', () => {
    DateTimePickerAndroid.open.mockImplementation(() => {});
    createPicker('android').openDialog({mode: 'date', value: '2027-01-11'});
    const [, emitState] = AppState.addEventListener.mock.lastCall;

    emitState('active');

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });

  it("reports a date from the iOS picker in the phone's time zone", () => {
    const {View} = createPicker('ios');
    const onChange = jest.fn();
    render(<View mode="date" value="2027-01-11" language="de" onChange={onChange} />);

    getProps('DateTimePicker').onValueChange({}, new Date('2027-01-20T12:00:00+13:00'));

    expect(onChange).toHaveBeenCalledWith('2027-01-20');
  });
});
