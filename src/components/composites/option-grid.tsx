import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { playSelectionHaptic } from '@/components/haptics';
import { CellText } from '@/components/primitives/cell-text';
import { Touchable } from '@/components/primitives/touchable';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const CELL_PADDING = spacing.xs / 2;

interface Option {
  value: number;
  text: string;
  /** The accessible name. The default is `text`. */
  label?: string;
}

interface OptionGridProps {
  /** The accessible name of the group. */
  label: string;
  options: Option[];
  columnCount: number;
  selectedValue: number;
  onSelect(value: number): void;
  style?: StyleProp<ViewStyle>;
}

/** A single choice among short values, for use on a sheet. Its rows stretch to fill its height. */
export function OptionGrid({
  label,
  options,
  columnCount,
  selectedValue,
  onSelect,
  style,
}: OptionGridProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.grid, style]}>
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        const backgroundColor = isSelected ? colors.accent : colors.controlBackground;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label ?? option.text}
            aria-checked={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onSelect(option.value);
            }}
            // Rounding down keeps the last column from wrapping.
            style={[styles.cell, { flexBasis: `${Math.floor(100 / columnCount)}%` }]}
          >
            <View style={[styles.tile, { backgroundColor }]}>
              <CellText color={isSelected ? 'onAccent' : 'textPrimary'}>{option.text}</CellText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    marginHorizontal: -CELL_PADDING,
  },
  cell: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, padding: CELL_PADDING },
  tile: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.md },
});
