import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/primitives/touchable';
import { radii } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { splitWebUrl } from '@/lib/markdown/links';

import { UrlCard } from './url-card';
import { useIsOnline } from './use-is-online';
import { useOpenUrl } from './use-open-url';

const DEFAULT_ASPECT_RATIO = 3 / 2;
const MIN_ASPECT_RATIO = 2 / 3;
const MAX_ASPECT_RATIO = 6;

interface RemoteImageProps {
  url: string;
  altText: string;
}

export function RemoteImage({ url, altText }: RemoteImageProps): ReactElement {
  const isOnline = useIsOnline();
  const openUrl = useOpenUrl();
  const description = altText || splitWebUrl(url).domain;

  // Rows without height would all fit on the screen, and the list would mount every one.
  if (isOnline === null) return <View style={styles.pending} />;
  // The list recycles this component for other URLs; the key resets the load state.
  if (isOnline) return <OnlineImage key={url} url={url} description={description} />;
  return (
    <UrlCard
      role="link"
      icon="cloud-offline-outline"
      title="Image not available offline"
      subtitle={description}
      actionIcon="open-outline"
      onPress={() => openUrl(url)}
    />
  );
}

interface OnlineImageProps {
  url: string;
  description: string;
}

function OnlineImage({ url, description }: OnlineImageProps): ReactElement {
  const { colors } = useTheme();
  const openUrl = useOpenUrl();
  const [hasFailed, setHasFailed] = useState(false);
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);

  if (hasFailed) {
    return (
      <UrlCard
        icon="image-outline"
        title="Couldn’t load image. Tap to retry."
        subtitle={description}
        actionIcon="refresh-outline"
        onPress={() => setHasFailed(false)}
      />
    );
  }
  return (
    <Touchable
      role="link"
      aria-label={`Image: ${description}`}
      aria-busy={aspectRatio === null}
      onPress={() => openUrl(url)}
      style={[
        styles.frame,
        { aspectRatio: aspectRatio ?? DEFAULT_ASPECT_RATIO, backgroundColor: colors.surface },
      ]}
    >
      {aspectRatio === null && <ActivityIndicator aria-hidden color={colors.textSecondary} />}
      <Image
        source={{ uri: url }}
        contentFit="contain"
        // A disk cache would keep the image after its record is deleted.
        cachePolicy="memory"
        accessibilityLabel=""
        onLoad={({ source }) => setAspectRatio(getFrameAspectRatio(source.width, source.height))}
        onError={() => setHasFailed(true)}
        style={StyleSheet.absoluteFill}
      />
    </Touchable>
  );
}

/** An SVG image can report no size. */
function getFrameAspectRatio(width: number, height: number): number {
  if (!(width > 0 && height > 0)) return DEFAULT_ASPECT_RATIO;
  return Math.min(Math.max(width / height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
}

const styles = StyleSheet.create({
  pending: { width: '100%', aspectRatio: DEFAULT_ASPECT_RATIO },
  frame: { width: '100%', justifyContent: 'center', borderRadius: radii.lg, overflow: 'hidden' },
});
