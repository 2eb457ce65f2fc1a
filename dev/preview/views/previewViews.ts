import {TextInput} from 'react-native';

import type {Views} from '../../../src/shared/dependencies/views';
import {PreviewDateTimePicker} from './PreviewDateTimePicker';
import {PreviewGradient} from './PreviewGradient';
import {PreviewMap} from './PreviewMap';
import {PreviewScanner} from './PreviewScanner';
import {PreviewWebContent} from './PreviewWebContent';

export const PREVIEW_VIEWS: Views = {
  MapView: PreviewMap,
  BarcodeScanner: PreviewScanner,
  WebContent: PreviewWebContent,
  LinearGradient: PreviewGradient,
  SheetTextInput: TextInput,
  dateTimePicker: {presentation: 'inline', View: PreviewDateTimePicker},
};
