// Covers patches/@shopify+flash-list.
import {FlashList} from '@shopify/flash-list';
import {act, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';

const createItems = (count: number) => Array.from({length: count}, (_, index) => `Entry ${index}`);

const buildList = (items: string[], drawDistance?: number) => (
  <FlashList
    data={items}
    drawDistance={drawDistance}
    keyExtractor={item => item}
    renderItem={({item}) => <Text>{item}</Text>}
    CellRendererComponent="Cell"
  />
);

jest.useFakeTimers();

it('ignores the late layout event of a row that has been removed', () => {
  render(buildList(createItems(3)));
  const {onLayout} = screen.UNSAFE_getAllByType('Cell').at(-1).props;
  screen.rerender(buildList(createItems(2)));

  act(() => onLayout({nativeEvent: {layout: {width: 400, height: 100}}}));

  expect(screen.getAllByText(/^Entry/)).toHaveLength(2);
});

it('skips a recycled row whose index is past the end of the data', () => {
  const items = createItems(30);
  render(buildList(items, 3000));
  act(() => jest.runOnlyPendingTimers());
  // The rows below the screen now stay mounted for recycling.
  screen.rerender(buildList(items, 0));
  // With the same array and visible range, the list truncates its layouts but keeps those rows.
  items.pop();

  screen.rerender(buildList(items, 0));

  expect(screen.getAllByText(/^Entry/)).toHaveLength(29);
});
