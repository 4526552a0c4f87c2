import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';
import { ThemedText } from './themed-text';

interface FieldErrorProps {
  message: string;
}

export function FieldError({ message }: FieldErrorProps): ReactElement {
  const { colors, getTextStyle } = useTheme();
  useAnnouncement(message);
  return (
    <View role="alert" style={styles.row}>
      <View style={[styles.icon, { height: getTextStyle('secondary').lineHeight }]}>
        <Icon name="alert-circle" size={16} color={colors.danger} />
      </View>
      <ThemedText variant="secondary" color="danger" style={styles.message}>
        {message}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs + 2 },
  icon: { justifyContent: 'center' },
  message: { flex: 1 },
});
