import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {TableText} from '../../../features/diaries/analysisText';
import type {ColorToken} from '../../../shared/theme/colors';
import {SPACING} from '../../../shared/theme/metrics';
import {useTheme} from '../../../shared/theme/ThemeContext';
import type {TextVariant} from '../../../shared/theme/typography';
import {AppText} from '../../../shared/ui/AppText';
import {Card} from '../../../shared/ui/layout/Card';
import {SectionHeading} from '../../../shared/ui/layout/SectionHeading';

/** Columns share one line, which leaves no width for larger text. */
const MAX_CELL_SCALE = 1.2;

type StatisticsTableProps = {table: TableText};

export const StatisticsTable = ({
  table: {title, columns, rows},
}: StatisticsTableProps): ReactElement => {
  const {colors} = useTheme();
  const renderCells = (cells: string[], variant: TextVariant, color: ColorToken): ReactNode =>
    cells.map((cell, index) => (
      <AppText
        key={columns[index]}
        variant={variant}
        color={color}
        maxFontSizeMultiplier={MAX_CELL_SCALE}
        style={index === 0 ? styles.firstCell : styles.cell}>
        {cell}
      </AppText>
    ));

  return (
    <>
      <SectionHeading title={title} />
      <Card>
        <View aria-hidden style={styles.row}>
          {renderCells(columns, 'caption', 'textSecondary')}
        </View>
        {rows.map(cells => (
          <View
            key={cells[0]}
            accessible
            aria-label={cells.map((cell, index) => `${columns[index]}: ${cell}`).join(', ')}
            style={[styles.row, styles.bodyRow, {borderColor: colors.surfaceMuted}]}>
            {renderCells(cells, 'button', 'textPrimary')}
          </View>
        ))}
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  bodyRow: {paddingTop: SPACING.gutter, borderTopWidth: 1},
  firstCell: {flex: 1},
  cell: {width: 90, textAlign: 'right'},
});
