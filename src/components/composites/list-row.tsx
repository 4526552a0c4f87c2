import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/primitives/icon';
import { SwitchIndicator } from '@/components/primitives/switch-indicator';
import { ThemedText } from '@/components/primitives/themed-text';
import { Touchable, type TouchableProps } from '@/components/primitives/touchable';
import { spacing, type ColorName } from '@/constants/theme';

interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  icon?: IconName;
  description?: string;
  /** Shown in monospace at the end of the row, or below the label if both do not fit. */
  value?: string;
  valueColor?: ColorName;
  /** Replaces the chevron. */
  accessory?: ReactNode;
}

/** A row in a `Surface` or a sheet: settings, editor fields, choices. */
export function ListRow({
  label,
  icon,
  description,
  value,
  valueColor = 'textSecondary',
  accessory,
  ...touchableProps
}: ListRowProps): ReactElement {
  return (
    <Touchable
      aria-label={[label, value, description].filter(Boolean).join(', ')}
      {...touchableProps}
      style={styles.row}
    >
      {icon && <Icon name={icon} />}
      <View style={styles.texts}>
        <View style={styles.labelAndValue}>
          <ThemedText variant="rowTitle" style={styles.text}>
            {label}
          </ThemedText>
          {value !== undefined && (
            <ThemedText variant="numeric" color={valueColor} style={styles.text}>
              {value}
            </ThemedText>
          )}
        </View>
        {description !== undefined && (
          <ThemedText variant="secondary" color="textSecondary">
            {description}
          </ThemedText>
        )}
      </View>
      {accessory ?? <Icon name="chevron-forward" size={18} />}
    </Touchable>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'label' | 'icon' | 'description' | 'disabled'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      accessory={<SwitchIndicator isOn={isOn} />}
      onPress={() => onChange(!isOn)}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.sm + 2,
  },
  texts: { flex: 1 },
  labelAndValue: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { flexShrink: 1 },
});
