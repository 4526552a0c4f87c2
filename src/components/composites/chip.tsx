import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/primitives/icon';
import { ThemedText } from '@/components/primitives/themed-text';
import { Touchable, type TouchableProps } from '@/components/primitives/touchable';
import { radii, spacing, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  dotColor?: string;
  /** A count after the label. */
  detail?: string;
  isSelected?: boolean;
  color?: ColorName;
  /** On a sheet or a `Surface`, pass `controlBackground`. */
  background?: ColorName;
}

export function Chip({
  label,
  icon,
  trailingIcon,
  dotColor,
  detail,
  isSelected = false,
  color = 'textPrimary',
  background = 'surface',
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const textColor = isSelected ? 'onAccent' : color;
  const backgroundColor = colors[isSelected ? 'accent' : background];
  return (
    <Touchable
      aria-label={detail === undefined ? label : `${label}, ${detail}`}
      hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
      {...touchableProps}
      style={[styles.chip, { backgroundColor }, style]}
    >
      {icon && <Icon name={icon} size={16} color={colors[textColor]} />}
      {dotColor !== undefined && <View style={[styles.dot, { backgroundColor: dotColor }]} />}
      <ThemedText variant="control" color={textColor} numberOfLines={1} style={styles.label}>
        {label}
      </ThemedText>
      {detail !== undefined && (
        <ThemedText variant="numeric" color={isSelected ? 'onAccent' : 'textSecondary'}>
          {detail}
        </ThemedText>
      )}
      {trailingIcon && <Icon name={trailingIcon} size={16} color={colors[textColor]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 36,
    maxWidth: 288,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  dot: { width: 7, height: 7, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
