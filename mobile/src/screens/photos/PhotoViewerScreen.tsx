import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Column, IconButton, Illustration, Screen, Text } from '../../components';
import { RemoteImage } from '../../components/photos/RemoteImage';
import { ZoomableView } from '../../components/photos/ZoomableView';
import { darkTheme, spacing } from '../../constants/theme';
import type { ScreenProps } from '../../navigation/types';

export function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  return (
    <Screen>
      <View style={styles.container}>
        {status === 'failed' ? (
          <Column flex={1} gap="lg" align="center" justify="center" style={styles.failure}>
            <Illustration name="error" hasBackdrop={false} />
            <Text role="alert" variant="heading" color="onPrimary" align="center">
              {t('photos.viewer.loadFailed')}
            </Text>
            <Button
              icon="refresh"
              label={t('common.retry')}
              onPress={() => setStatus('loading')}
              style={styles.retryButton}
            />
          </Column>
        ) : (
          <ZoomableView>
            <RemoteImage
              url={route.params.url}
              accessibilityLabel={t('photos.viewer.photo')}
              accessibilityHint={t('photos.viewer.zoomHint')}
              contentFit="contain"
              allowDownscaling={false}
              onLoad={() => setStatus('loaded')}
              onError={() => setStatus('failed')}
              style={styles.image}
            />
          </ZoomableView>
        )}
        {status === 'loading' && (
          <ActivityIndicator aria-hidden size="large" color={darkTheme.colors.accent} style={StyleSheet.absoluteFill} />
        )}
        <IconButton
          variant="floating"
          icon="close"
          label={t('photos.viewer.close')}
          onPress={navigation.goBack}
          style={[styles.closeButton, { top: insets.top + spacing.md }]}
        />
      </View>
    </Screen>
  );
}

// The viewer is dark in both themes.
const styles = StyleSheet.create({
  retryButton: { minWidth: 216 },
  container: { flex: 1, backgroundColor: darkTheme.colors.background },
  failure: { padding: spacing.xl },
  image: { flex: 1 },
  closeButton: { position: 'absolute', left: spacing.gutter },
});
