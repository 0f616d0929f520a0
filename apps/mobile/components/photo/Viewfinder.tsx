import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Touchable } from '@/components/ui/Touchable';
import type { PhotoReading } from '@/hooks/photo/use-photo-reading';
import { useServices } from '@/hooks/use-services';
import type { CameraPreviewHandle } from '@/lib/services/camera';
import { accents, darkColors, radii, spacing } from '@/theme/tokens';
import { ColorSchemeContext } from '@/theme/use-theme';

import { FramingGuide } from './FramingGuide';

interface ViewfinderProps {
  titleBar: ReactNode;
  guide: string;
  isCameraAllowed: boolean;
  reading: PhotoReading;
}

/** The live camera with its shutter, torch and library buttons. It is dark in both colour schemes. */
export function Viewfinder({
  titleBar,
  guide,
  isCameraAllowed,
  reading,
}: ViewfinderProps): ReactElement {
  const { t } = useTranslation('photo');
  const { camera } = useServices();
  const previewRef = useRef<CameraPreviewHandle>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isReady, setIsReady] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);

  function takePhoto(): void {
    setIsCapturing(true);
    previewRef.current?.takePhoto().then(reading.submitPhoto, reading.reportCameraError);
  }

  return (
    <ColorSchemeContext value="dark">
      <StatusBar style="light" />
      <Screen titleBar={titleBar} isScrollable={false}>
        <View style={styles.preview}>
          {isCameraAllowed && (
            <camera.Preview
              ref={previewRef}
              isTorchOn={isTorchOn}
              onReady={() => setIsReady(true)}
              onError={reading.reportCameraError}
            />
          )}
          <FramingGuide />
        </View>
        <AppText variant="callout" color="secondaryText" align="center" maxFontSizeMultiplier={1.4}>
          {guide}
        </AppText>
        <View style={styles.controls}>
          <IconButton
            icon="photo"
            label={t('choosePhoto')}
            isDisabled={isCapturing}
            onPress={reading.pickPhoto}
          />
          <Touchable
            aria-label={t('takePhoto')}
            disabled={!isReady || isCapturing}
            onPress={takePhoto}
            style={styles.shutter}
          >
            <View style={styles.shutterDisc} />
          </Touchable>
          <IconButton
            icon={isTorchOn ? 'flash' : 'flashOff'}
            color={isTorchOn ? accents.yellow : undefined}
            label={t(isTorchOn ? 'torchOff' : 'torchOn')}
            isDisabled={!isReady}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      </Screen>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  preview: {
    flex: 1,
    borderRadius: radii.scene,
    overflow: 'hidden',
    backgroundColor: darkColors.card,
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    paddingBottom: spacing.lg,
  },
  shutter: {
    width: 76,
    height: 76,
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: darkColors.text,
  },
  shutterDisc: { flex: 1, borderRadius: radii.pill, backgroundColor: darkColors.text },
});
