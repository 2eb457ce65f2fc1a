import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import type {TableText} from '../../../features/diaries/valueText';
import type {ColorToken} from '../../../shared/theme/colors';
import {SPACING} from '../../../shared/theme/metrics';
import {useTheme} from '../../../shared/theme/ThemeContext';
import type {TextVariant} from '../../../shared/theme/typography';
import {AppText} from '../../../shared/ui/AppText';
import {Card} from '../../../shared/ui/layout/Card';
import {SectionHeading} from '../../../shared/ui/layout/SectionHeading';

/** Larger text does not fit into columns, so each cell gets a line of its own. */
const MAX_COLUMN_FONT_SCALE = 1.2;

type StatisticsTableProps = {table: TableText};

export const StatisticsTable = ({
  table: {title, columns, rows},
}: StatisticsTableProps): ReactElement => {
  const {colors} = useTheme();
  const isStacked = useWindowDimensions().fontScale > MAX_COLUMN_FONT_SCALE;
  const labelCells = (cells: string[]): string[] =>
    cells.map((cell, index) => `${columns[index]}: ${cell}`);
  const renderCells = (cells: string[], variant: TextVariant, color: ColorToken): ReactNode =>
    cells.map((cell, index) => (
      <AppText
        key={columns[index]}
        variant={variant}
        color={color}
        style={index === 0 ? styles.firstCell : styles.cell}>
        {cell}
      </AppText>
    ));

  return (
    <>
      <SectionHeading title={title} />
      <Card>
        {!isStacked && (
          <View aria-hidden style={styles.row}>
            {renderCells(columns, 'caption', 'textSecondary')}
          </View>
        )}
        {rows.map((cells, rowIndex) => (
          <View
            key={rowIndex}
            accessible
            aria-label={labelCells(cells).join(', ')}
            style={[
              !isStacked && styles.row,
              (!isStacked || rowIndex > 0) && styles.dividedRow,
              {borderColor: colors.surfaceMuted},
            ]}>
            {isStacked ? (
              <>
                <AppText variant="button">{cells[0]}</AppText>
                <AppText color="textSecondary">{labelCells(cells).slice(1).join('\n')}</AppText>
              </>
            ) : (
              renderCells(cells, 'button', 'textPrimary')
            )}
          </View>
        ))}
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  dividedRow: {paddingTop: SPACING.gutter, borderTopWidth: 1},
  firstCell: {flex: 1},
  cell: {width: 90, textAlign: 'right'},
});
