import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThemedText } from '@/components/primitives/themed-text';
import { Touchable } from '@/components/primitives/touchable';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { findPartialLabel, insertLabelMarker } from '@/lib/editing/label-completion';
import { toggleList } from '@/lib/editing/list-commands';
import type { TextState } from '@/lib/editing/text-state';
import { toggleBold } from '@/lib/editing/toggle-bold';
import type { LabelKind } from '@/lib/records/types';

import { getTextState, runCommand, type EditorState, type UpdateEditor } from './editor-state';
import { LabelSuggestions } from './label-suggestions';
import { ToolbarButton } from './toolbar-button';

/** The toolbar and the suggestions above it: what the cursor has to stay clear of. */
export const TOOLBAR_CLEARANCE = 120;

interface GlyphButtonProps {
  glyph: string;
  label: string;
  onPress(): void;
}

function GlyphButton({ glyph, label, onPress }: GlyphButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.glyphButton}>
      <ThemedText variant="itemTitle" allowFontScaling={false} style={styles.glyph}>
        {glyph}
      </ThemedText>
    </Touchable>
  );
}

interface EditorToolbarProps {
  state: EditorState;
  update: UpdateEditor;
  /** The attachment buttons. */
  children?: ReactNode;
}

/** Rides above the keyboard. */
export function EditorToolbar({ state, update, children }: EditorToolbarProps): ReactElement {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const partialLabel = findPartialLabel(getTextState(state));

  // Only the body is Markdown, but every field can hold tags and people.
  function formatBody(command: (textState: TextState) => TextState): void {
    update((current) => runCommand(current, command, 'body'));
  }
  function insertMarker(kind: LabelKind): void {
    update((current) => runCommand(current, (textState) => insertLabelMarker(textState, kind)));
  }

  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      {partialLabel && <LabelSuggestions partialLabel={partialLabel} update={update} />}
      <View
        role="toolbar"
        style={[
          styles.bar,
          { backgroundColor: colors.surface, paddingBottom: bottom + spacing.xs },
        ]}
      >
        <GlyphButton glyph="B" label="Bold" onPress={() => formatBody(toggleBold)} />
        <ToolbarButton
          icon="list"
          label="Bullet list"
          onPress={() => formatBody((textState) => toggleList(textState, 'bullet'))}
        />
        <ToolbarButton
          icon="checkbox-outline"
          label="Checkbox"
          onPress={() => formatBody((textState) => toggleList(textState, 'checkbox'))}
        />
        <GlyphButton glyph="#" label="Tag" onPress={() => insertMarker('tag')} />
        <ToolbarButton icon="at" label="Person" onPress={() => insertMarker('person')} />

        {children}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'space-around', padding: spacing.xs },
  glyphButton: {
    width: MIN_TOUCH_SIZE,
    flexShrink: 1,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  glyph: { fontSize: 20, lineHeight: 26 },
});
