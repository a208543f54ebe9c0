import { CameraView, type CameraType } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { radii } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { IconButton } from '../buttons/IconButton';
import { triggerHaptic } from '../feedback/haptics';
import { Notice } from '../feedback/Notice';
import { Row } from '../primitives/Flex';

const PREVIEW_HEIGHT_RATIO = 0.52;
const SHUTTER_SIZE = 68;

type CameraCaptureProps = { initialFacing: CameraType; onCapture: (uri: string) => void; onOpenGallery: () => void };

export function CameraCapture({ initialFacing, onCapture, onOpenGallery }: CameraCaptureProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const cameraRef = useRef<CameraView>(null);
  const [facing, setFacing] = useState(initialFacing);
  const [status, setStatus] = useState<'starting' | 'ready' | 'capturing' | 'failed'>('starting');

  async function capturePhoto(): Promise<void> {
    if (!cameraRef.current) return;
    setStatus('capturing');
    try {
      const { uri } = await cameraRef.current.takePictureAsync();
      triggerHaptic('selection');
      onCapture(uri);
    } catch {
      setStatus('failed');
    }
  }

  return (
    <>
      {status === 'failed' && <Notice tone="danger" message={t('photos.captureFailed')} />}
      <View style={[styles.preview, { height: height * PREVIEW_HEIGHT_RATIO }]}>
        <CameraView
          ref={cameraRef}
          facing={facing}
          onCameraReady={() => setStatus('ready')}
          onMountError={() => setStatus('failed')}
          style={styles.camera}
        />
      </View>
      <Row justify="space-around">
        <IconButton icon="images-outline" label={t('photos.gallery')} onPress={onOpenGallery} />
        <IconButton
          variant="accent"
          icon="camera"
          label={t('photos.capture')}
          onPress={capturePhoto}
          isDisabled={status === 'starting' || status === 'capturing'}
          style={styles.shutter}
        />
        <IconButton
          icon="sync-outline"
          label={t('photos.switchCamera')}
          onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
        />
      </Row>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  preview: { borderRadius: radii.card, overflow: 'hidden', backgroundColor: colors.header },
  camera: { flex: 1 },
  shutter: { width: SHUTTER_SIZE, height: SHUTTER_SIZE, borderWidth: 5, borderColor: colors.accentTint },
}));
