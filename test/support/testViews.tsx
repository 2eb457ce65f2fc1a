import {TextInput, View} from 'react-native';

const createProbeView = testID => props => <View testID={testID} {...props} />;

const DateTimeInput = ({label, value, onChange, ...limits}) => (
  <TextInput aria-label={label} value={value} onChangeText={onChange} {...limits} />
);

/** Native views expose their props: `fireEvent(screen.getByTestId('scanner'), 'scan', text)`. */
export const TEST_VIEWS = {
  MapView: createProbeView('map'),
  BarcodeScanner: createProbeView('scanner'),
  WebContent: createProbeView('webContent'),
  LinearGradient: View,
  SheetTextInput: TextInput,
  dateTimePicker: {presentation: 'inline', View: DateTimeInput},
};
