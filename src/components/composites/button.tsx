import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/primitives/icon';
import { ThemedText } from '@/components/primitives/themed-text';
import { Touchable, type TouchableProps } from '@/components/primitives/touchable';
import { radii, spacing, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const VARIANT_COLORS = {
  primary: { background: 'accent', text: 'onAccent' },
  secondary: { background: 'controlBackground', text: 'textPrimary' },
  danger: { background: 'danger', text: 'onAccent' },
  plain: { background: null, text: 'textSecondary' },
} satisfies Record<string, { background: ColorName | null; text: ColorName }>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
  /** `small` is the pill for headers and banners. */
  size?: 'large' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  isBusy = false,
  onPress,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, text } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      hitSlop={spacing.xs}
      onPress={isBusy ? undefined : onPress}
      {...touchableProps}
      style={[
        styles.button,
        styles[size],
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden size="small" color={colors[text]} />}
      {icon && !isBusy && <Icon name={icon} size={18} color={colors[text]} />}
      <ThemedText
        variant={size === 'large' ? 'itemTitle' : 'control'}
        color={text}
        style={styles.label}
      >
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  large: {
    minHeight: 52,
    borderRadius: radii.lg,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
  small: {
    minHeight: 38,
    borderRadius: radii.pill,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
