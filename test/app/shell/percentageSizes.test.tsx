// Unlike a browser, Yoga resolves a percentage `minWidth` before the row's padding, and an absolute
// view's percentage after it. The preview therefore cannot show this fault.
import {render, screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';

import {StatisticPill} from '../../../src/shared/ui/StatisticPill';
import {buildWeightEntry, seedDiaryEntries} from '../../support/diaryBuilders';
import {renderApp} from '../../support/renderApp';
import {pressButton, pressTab} from '../../support/userActions';

const isHostView = node => typeof node.type === 'string';

const getStyle = node => StyleSheet.flatten(node.props.style) ?? {};

const getHostParent = ({parent}) => (isHostView(parent) ? parent : getHostParent(parent));

/** Lists the padding properties of the parent of each view whose `property` is `value`. */
const listParentPaddings = (property, value) =>
  screen.UNSAFE_root.findAll(node => isHostView(node) && getStyle(node)[property] === value).map(
    view => Object.keys(getStyle(getHostParent(view))).filter(name => name.startsWith('padding')),
  );

it("puts the chart's two buttons in a row without padding", async () => {
  await renderApp({seedRecords: services => seedDiaryEntries(services, [buildWeightEntry()])});
  await pressTab('My Health');
  await pressButton(/^Diaries/);
  await pressButton(/^Weight,/);
  await screen.findByLabelText('Daily reminder');

  expect(listParentPaddings('minWidth', '48%')).toEqual([[], []]);
});

it("puts a pill's progress fill in a view without padding", () => {
  render(<StatisticPill label="Taken" value="75%" progress={0.75} />);

  expect(listParentPaddings('width', '75%')).toEqual([[]]);
});
