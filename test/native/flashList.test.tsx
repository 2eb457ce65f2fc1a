// Covers patches/@shopify+flash-list.
import {FlashList} from '@shopify/flash-list';
import {RenderStackManager} from '@shopify/flash-list/dist/recyclerview/RenderStackManager';
import {act, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';

const createItems = (count: number) => Array.from({length: count}, (_, index) => `Entry ${index}`);

const buildList = (items: string[]) => (
  <FlashList
    data={items}
    keyExtractor={item => item}
    renderItem={({item}) => <Text>{item}</Text>}
    CellRendererComponent="Cell"
  />
);

afterEach(() => jest.restoreAllMocks());

it('ignores the late layout event of a row that has been removed', () => {
  render(buildList(createItems(3)));
  const {onLayout} = screen.UNSAFE_getAllByType('Cell').at(-1).props;
  screen.rerender(buildList(createItems(2)));

  act(() => onLayout({nativeEvent: {layout: {width: 400, height: 100}}}));

  expect(screen.getAllByText(/^Entry/)).toHaveLength(2);
});

it('skips a recycled row whose index is past the end of the data', () => {
  render(buildList(createItems(3)));
  // Whether a stale row survives the synchronisation depends on scrolling and measured heights.
  jest.spyOn(RenderStackManager.prototype, 'sync').mockImplementation(() => {});

  screen.rerender(buildList(createItems(2)));

  expect(screen.getAllByText(/^Entry/)).toHaveLength(2);
});
