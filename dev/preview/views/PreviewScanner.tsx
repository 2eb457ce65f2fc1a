import {type CSSProperties, type ReactElement, useState} from 'react';
import {prepareZXingModule} from 'zxing-wasm/reader';
import zxingWasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

import type {BarcodeScannerProps} from '../../../src/shared/dependencies/views';
import {COLORS} from '../../../src/shared/theme/colors';
import {chooseFile} from '../browserFiles';
import {decodeBarcodeImage} from './barcodeImage';

// By default the library downloads its WebAssembly module from a CDN.
prepareZXingModule({overrides: {locateFile: () => zxingWasmUrl}});

export const PreviewScanner = ({
  isActive,
  isTorchOn,
  onScan,
}: BarcodeScannerProps): ReactElement => {
  const [text, setText] = useState('');
  const [isImageUnreadable, setIsImageUnreadable] = useState(false);

  const scanImage = async (): Promise<void> => {
    const file = await chooseFile();
    if (!file) {
      return;
    }
    const decodedText = await decodeBarcodeImage(file.content).catch(() => null);
    setIsImageUnreadable(!decodedText);
    if (decodedText) {
      onScan(decodedText);
    }
  };

  return (
    <form
      style={{...FORM_STYLE, background: isTorchOn ? COLORS.dark.iconDecorative : 'none'}}
      onSubmit={event => {
        event.preventDefault();
        // The separator of a DataMatrix cannot be typed.
        onScan(text.replaceAll('<GS>', '\x1D'));
        setText('');
      }}>
      <span role="status">{isImageUnreadable ? 'No code in that image' : 'Simulated camera'}</span>
      <input
        required
        aria-label="Barcode text"
        placeholder="Barcode text"
        disabled={!isActive}
        value={text}
        style={CONTROL_STYLE}
        onChange={({target}) => setText(target.value)}
      />
      <button disabled={!isActive} style={CONTROL_STYLE}>
        Scan text
      </button>
      <button type="button" disabled={!isActive} style={CONTROL_STYLE} onClick={scanImage}>
        Scan image
      </button>
    </form>
  );
};

const FORM_STYLE: CSSProperties = {
  flex: 1,
  display: 'grid',
  placeContent: 'center',
  gap: 6,
  color: COLORS.dark.textPrimary,
  font: '12px Inter-Medium',
  textAlign: 'center',
};

const CONTROL_STYLE: CSSProperties = {
  boxSizing: 'border-box',
  width: 148,
  height: 34,
  border: 'none',
  borderRadius: 17,
  color: 'inherit',
  background: COLORS.dark.surfaceMuted,
  font: 'inherit',
  textAlign: 'center',
};
