import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CellText } from '@/components/primitives/cell-text';
import { Icon } from '@/components/primitives/icon';
import { Surface } from '@/components/primitives/surface';
import { ThemedText } from '@/components/primitives/themed-text';
import { radii, SCREEN_MARGIN, spacing, textVariants } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTextScale } from '@/hooks/use-text-scale';
import { useTheme } from '@/hooks/use-theme';
import { formatCount } from '@/lib/format-quantity';
import type { ServerInfo } from '@/lib/pc-link/server';

import { Notice } from './notice';

const STEP_PADDING = spacing.xl;
// A monospace character's width over the font size, with a margin for rounding.
const CHARACTER_WIDTH_RATIO = 0.62;

interface AddressTextProps {
  address: string;
}

/** Shrinks to fit one line, because a wrapped address is easy to mistype. */
function AddressText({ address }: AddressTextProps): ReactElement {
  const availableWidth = useWindowDimensions().width - 2 * (SCREEN_MARGIN + STEP_PADDING);
  const fontSize = Math.min(
    textVariants.numericLarge.fontSize * useTextScale(),
    availableWidth / (address.length * CHARACTER_WIDTH_RATIO),
  );
  return (
    <ThemedText
      selectable
      variant="numericLarge"
      allowFontScaling={false}
      style={{ fontSize, lineHeight: fontSize * 1.25 }}
    >
      {address}
    </ThemedText>
  );
}

interface ConnectionStepsProps {
  info: ServerInfo;
}

export function ConnectionSteps({ info }: ConnectionStepsProps): ReactElement {
  const { colors } = useTheme();
  const { address, pin, isPinReplaced, browserCount } = info;
  const digits = [...pin];
  const browserText =
    browserCount === 0
      ? 'No browser connected yet'
      : `${formatCount(browserCount, 'browser')} connected`;
  useAnnouncement(browserText);
  return (
    <>
      <Surface style={styles.step}>
        <ThemedText variant="label" color="textSecondary">
          1 · Open this address on your PC
        </ThemedText>
        <AddressText address={address} />
      </Surface>

      <Surface style={styles.step}>
        <ThemedText variant="label" color="textSecondary">
          2 · Enter this PIN
        </ThemedText>
        <View accessible role="group" aria-label={`PIN ${digits.join(' ')}`} style={styles.digits}>
          {digits.map((digit, index) => (
            <View key={index} style={[styles.digit, { backgroundColor: colors.controlBackground }]}>
              <CellText variant="numericLarge">{digit}</CellText>
            </View>
          ))}
        </View>
      </Surface>
      {isPinReplaced && (
        <Notice
          icon="shield-outline"
          message="The PIN changed after many wrong guesses. If they weren’t yours, turn PC Link off."
        />
      )}

      <Surface style={styles.browsers}>
        <Icon name="globe-outline" />
        <ThemedText
          variant="rowTitle"
          color={browserCount > 0 ? 'textPrimary' : 'textSecondary'}
          style={styles.browserText}
        >
          {browserText}
        </ThemedText>
        {browserCount > 0 && <View style={[styles.dot, { backgroundColor: colors.success }]} />}
      </Surface>
    </>
  );
}

const styles = StyleSheet.create({
  step: { gap: spacing.md, padding: STEP_PADDING },
  digits: { flexDirection: 'row', gap: 6 },
  digit: { flex: 1, minHeight: 60, justifyContent: 'center', borderRadius: radii.md },
  browsers: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md + 2,
  },
  browserText: { flex: 1 },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
});
