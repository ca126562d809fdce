import { LIMITS } from '@solapa/contract';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { Screen } from '../../components/Screen';
import { Button, IconButton, ProgressBar, Text } from '../../components/ui';
import { useRuntime } from '../../context/runtime';
import type { LocalVideo, ViewfinderHandle } from '../../services/appServices';
import { createThemedStyles } from '../../theme/appTheme';
import { formatDuration } from '../../utils/dates';
import { ignoreError } from '../../utils/errors';
import { showToast } from '../../utils/toast';

interface CameraRecorderProps {
  onRecorded: (video: LocalVideo) => void;
  onClose: () => void;
}

export function CameraRecorder({ onRecorded, onClose }: CameraRecorderProps) {
  const { Viewfinder } = useRuntime().services.recorder;
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [facing, setFacing] = useState<'front' | 'back'>('front');
  const [phase, setPhase] = useState<'starting' | 'ready' | 'recording'>('starting');
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const isRecording = phase === 'recording';

  function closeWithError() {
    showToast({
      tone: 'error',
      title: 'No pudimos grabar',
      detail: 'Probá de nuevo o elegí un video de tu galería.',
    });
    onClose();
  }

  async function recordVideo() {
    const startTime = Date.now();
    const getElapsedSeconds = () => Math.min(LIMITS.videoSeconds, (Date.now() - startTime) / 1000);
    const timer = setInterval(() => setElapsedSeconds(getElapsedSeconds()), 250);
    setPhase('recording');
    const file = await viewfinderRef.current?.record(LIMITS.videoSeconds).catch(ignoreError);
    clearInterval(timer);
    if (file) onRecorded({ ...file, durationSeconds: getElapsedSeconds() });
    else closeWithError();
  }
  const stopRecording = () => viewfinderRef.current?.stopRecording();

  return (
    <Screen
      title="Grabar"
      onBack={isRecording ? stopRecording : onClose}
      subtitle={
        <Text variant="caption" color={isRecording ? 'error' : 'quiet'}>
          {formatDuration(elapsedSeconds)} de {formatDuration(LIMITS.videoSeconds)}
        </Text>
      }
      actions={
        <IconButton
          label="Cambiar de cámara"
          icon="switch-camera"
          disabled={isRecording}
          onPress={() => setFacing(facing === 'front' ? 'back' : 'front')}
        />
      }
      footer={
        isRecording ? (
          <Button
            label="Terminar"
            icon="square"
            variant="destructive"
            fill
            onPress={stopRecording}
          />
        ) : (
          <Button
            label="Empezar a grabar"
            icon="video"
            fill
            disabled={phase === 'starting'}
            onPress={recordVideo}
          />
        )
      }
    >
      <View style={useStyles().viewfinder}>
        <Viewfinder
          ref={viewfinderRef}
          facing={facing}
          onReady={() => setPhase(current => (current === 'starting' ? 'ready' : current))}
          onError={closeWithError}
        />
      </View>
      <ProgressBar color="error" fraction={elapsedSeconds / LIMITS.videoSeconds} />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewfinder: { flex: 1, backgroundColor: colors.mediaBackground },
}));
