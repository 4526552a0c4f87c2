import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/primitives/icon';
import { ThemedText } from '@/components/primitives/themed-text';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { useAppContext } from '@/store/app-context-provider';

interface AttachmentImageProps {
  /** Null, or a path that fails to load, shows the placeholder. */
  path: string | null;
  contentFit?: 'cover' | 'contain';
  /** Sets the size. */
  style: StyleProp<ViewStyle>;
}

/** A stored photo or thumbnail. It is decorative: the control around it has the accessible name. */
export function AttachmentImage({
  path,
  contentFit = 'cover',
  style,
}: AttachmentImageProps): ReactElement {
  const { files } = useAppContext().services;
  const { colors } = useTheme();
  // A list recycles this component for other paths, so a boolean would go stale.
  const [failedPath, setFailedPath] = useState<string | null>(null);
  return (
    <View style={[styles.frame, { backgroundColor: colors.controlBackground }, style]}>
      {path === null || path === failedPath ? (
        <>
          <Icon name="image-outline" />
          <ThemedText variant="caption" color="textSecondary" numberOfLines={1}>
            Missing
          </ThemedText>
        </>
      ) : (
        <Image
          source={{ uri: files.getUri(path) }}
          recyclingKey={path}
          contentFit={contentFit}
          // A disk cache would keep a copy of a deleted photo.
          cachePolicy="memory"
          accessibilityLabel=""
          onError={() => setFailedPath(path)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs / 2,
    borderRadius: radii.md,
    overflow: 'hidden',
  },
});
