import {PortalProvider} from '@gorhom/portal';
import {render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';

import {OverlayPortal} from '../../../src/shared/ui/overlays/OverlayPortal';

const Overlays = ({names}) => (
  <PortalProvider>
    {names.map(name => (
      <OverlayPortal key={name}>
        <Text>{name}</Text>
      </OverlayPortal>
    ))}
  </PortalProvider>
);

it('keeps an overlay mounted when an earlier one is removed', () => {
  render(<Overlays names={['Sheet', 'Dialog']} />);
  const dialog = screen.getByText('Dialog');

  screen.rerender(<Overlays names={['Dialog']} />);

  expect(dialog).toBeOnTheScreen();
});
