import type {StatisticsBlock} from '../content/reportBlocks';
import {BLOCK_GAP, CONTENT} from './pageStyle';
import type {PageWriter} from './pageWriter';

const MAX_COLUMN_COUNT = 4;
const TILE = {height: 38, gap: 6, radius: 10, padding: 10};

const countRows = ({statistics}: StatisticsBlock): number =>
  Math.ceil(statistics.length / MAX_COLUMN_COUNT);

export const measureStatistics = (block: StatisticsBlock): number =>
  countRows(block) * (TILE.height + TILE.gap) - TILE.gap;

/** Draws rows of nearly equal length, each across the full width. */
export const drawStatistics = (writer: PageWriter, block: StatisticsBlock): void => {
  const columnCount = Math.ceil(block.statistics.length / countRows(block));
  writer.ensureSpace(measureStatistics(block));
  for (let offset = 0; offset < block.statistics.length; offset += columnCount) {
    const row = block.statistics.slice(offset, offset + columnCount);
    const width = (CONTENT.width + TILE.gap) / row.length - TILE.gap;
    const y = writer.cursorY;
    row.forEach(({label, value}, index) => {
      const x = CONTENT.left + index * (width + TILE.gap);
      writer.drawBox({x, y, width, height: TILE.height, radius: TILE.radius}, 'background');
      writer.drawText(label, 'caption', {x: x + TILE.padding, y: y + 6});
      writer.drawText(value, 'figure', {x: x + TILE.padding, y: y + 18});
    });
    writer.cursorY += TILE.height + TILE.gap;
  }
  writer.cursorY += BLOCK_GAP - TILE.gap;
};
