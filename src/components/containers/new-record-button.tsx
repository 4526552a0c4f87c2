import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/primitives/icon';
import { ThemedText } from '@/components/primitives/themed-text';
import { Touchable } from '@/components/primitives/touchable';
import { radii, spacing } from '@/constants/theme';
import { TYPE_ICONS } from '@/constants/type-icons';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useTheme } from '@/hooks/use-theme';
import type { DayKey } from '@/lib/dates/local-days';
import { TYPE_DESCRIPTIONS, TYPE_NAMES } from '@/lib/records/display-names';
import { RECORD_TYPES, type RecordType } from '@/lib/records/types';

import { Sheet } from './sheet';

const BUTTON_SIZE = 56;

/** The bottom padding that lets a list scroll clear of the button. */
export const NEW_RECORD_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * spacing.lg;

/** The button lies behind the text, so its accessible name is the type's name alone. */
function TypeTile({ type, onPress }: { type: RecordType; onPress(): void }): ReactElement {
  const { foreground, tint } = useTheme().typeColors[type];
  return (
    <View style={styles.tile}>
      <Touchable
        aria-label={TYPE_NAMES[type]}
        accessibilityHint={TYPE_DESCRIPTIONS[type]}
        onPress={onPress}
        style={[StyleSheet.absoluteFill, { backgroundColor: tint, borderRadius: radii.lg }]}
      />
      <View aria-hidden style={styles.tileContent}>
        <Icon name={TYPE_ICONS[type]} size={26} color={foreground} />
        <ThemedText variant="itemTitle" style={styles.typeName}>
          {TYPE_NAMES[type]}
        </ThemedText>
        <ThemedText variant="secondary" color="textSecondary">
          {TYPE_DESCRIPTIONS[type]}
        </ThemedText>
      </View>
    </View>
  );
}

interface NewRecordButtonProps {
  /** The day that the new record starts on. The default is now. */
  day?: DayKey;
}

/** The floating "+" with its type picker. Render it as the last child of a tab's `Screen`. */
export function NewRecordButton({ day }: NewRecordButtonProps): ReactElement {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const chosenType = useRef<RecordType | null>(null);

  function closePicker(type: RecordType | null): void {
    chosenType.current = type;
    setIsPickerVisible(false);
  }

  function openEditor(): void {
    const type = chosenType.current;
    chosenType.current = null;
    if (type !== null) navigation.navigate('Editor', { mode: 'create', type, day });
  }

  return (
    <>
      <Touchable
        aria-label="New record"
        onPress={() => setIsPickerVisible(true)}
        style={[styles.button, { backgroundColor: colors.accent }]}
      >
        <Icon name="add" size={28} color={colors.onAccent} />
      </Touchable>
      <Sheet
        title="New record"
        isVisible={isPickerVisible}
        onClose={() => closePicker(null)}
        onHidden={openEditor}
      >
        <View style={styles.grid}>
          {RECORD_TYPES.map((type) => (
            <TypeTile key={type} type={type} onPress={() => closePicker(type)} />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.xl,
    bottom: spacing.lg,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: '0 4px 14px rgba(16, 19, 24, 0.3)',
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, flexBasis: '40%' },
  tileContent: { padding: spacing.md + 2, pointerEvents: 'none' },
  typeName: { marginTop: spacing.sm },
});
