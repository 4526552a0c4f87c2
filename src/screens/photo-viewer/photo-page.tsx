import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { StatusView } from '@/components/composites/status-view';
import { useAppContext } from '@/store/app-context-provider';

interface PhotoPageProps {
  path: string;
  label: string;
}

export function PhotoPage({ path, label }: PhotoPageProps): ReactElement {
  const { files } = useAppContext().services;
  const [isMissing, setIsMissing] = useState(false);
  if (isMissing) {
    return (
      <StatusView
        icon="image-outline"
        title="This photo is missing"
        message="Its file is no longer on this phone, or it can’t be read."
      />
    );
  }
  return (
    <Image
      accessible
      accessibilityLabel={label}
      source={{ uri: files.getUri(path) }}
      contentFit="contain"
      // Zooming needs every pixel, not only as many as the screen has.
      allowDownscaling={false}
      cachePolicy="none"
      onError={() => setIsMissing(true)}
      style={styles.photo}
    />
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1 },
});
