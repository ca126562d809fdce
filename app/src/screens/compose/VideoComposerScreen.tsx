import {
  isVideoTooLong,
  LIMITS,
  VIDEO_TOO_LARGE_MESSAGE,
  VIDEO_TOO_LONG_MESSAGE,
} from '@solapa/contract';
import { useState } from 'react';
import { BookInset } from '../../components/book/BookLine';
import { VideoPlayer } from '../../components/content/VideoPlayer';
import { FormSwitch, FormTextField } from '../../components/FormFields';
import { ScrollScreen } from '../../components/Screen';
import { Button, Card, Notice, ProgressBar, Text } from '../../components/ui';
import { useBook } from '../../hooks/useBooks';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import type { ScreenProps } from '../../navigation/routes';
import type { LocalVideo } from '../../services/appServices';
import { CameraRecorder } from './CameraRecorder';
import { CAPTION_INPUT, SPOILER_SWITCH } from './composerKinds';
import { useVideoUpload } from './useVideoUpload';
import { VideoSourcePicker } from './VideoSourcePicker';

function getRefusal({ durationSeconds, size = 0 }: LocalVideo): string | null {
  if (isVideoTooLong(durationSeconds)) return VIDEO_TOO_LONG_MESSAGE;
  return size > LIMITS.videoBytes ? VIDEO_TOO_LARGE_MESSAGE : null;
}

export function VideoComposerScreen({ route }: ScreenProps<'VideoComposer'>) {
  const book = useBook(route.params.bookId).data;
  const [clip, setClip] = useState<LocalVideo | null>(null);
  const [refusal, setRefusal] = useState<string | null>(null);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const leaveScreen = useLeaveGuard(clip !== null || isCameraOpen);
  const upload = useVideoUpload(route.params, clip, leaveScreen);

  function selectClip(video: LocalVideo) {
    const message = getRefusal(video);
    setIsCameraOpen(false);
    setRefusal(message);
    setClip(message ? null : video);
    upload.reset();
  }

  if (isCameraOpen)
    return <CameraRecorder onRecorded={selectClip} onClose={() => setIsCameraOpen(false)} />;
  return (
    <ScrollScreen
      title="Tu video"
      actions={
        <Button
          label="Publicar"
          compact
          disabled={!clip || !upload.isValid}
          busy={upload.isUploading}
          onPress={upload.submit}
        />
      }
    >
      {book && <BookInset book={book} isLink={false} />}
      {refusal !== null && <Notice isError message={refusal} />}
      {clip && upload.failure !== null && (
        <Notice
          isError
          message={upload.failure}
          action={{ label: 'Reintentar', onPress: upload.submit }}
        />
      )}
      {upload.isUploading && (
        <Card>
          <Text variant="strong">Subiendo tu video… {Math.round(upload.progress * 100)} %</Text>
          <ProgressBar label="Progreso de la subida" fraction={upload.progress} />
          <Button label="Cancelar la subida" variant="outline" onPress={upload.cancel} />
        </Card>
      )}
      {clip ? (
        <>
          <VideoPlayer key={clip.uri} source={clip.uri} />
          <FormTextField control={upload.control} {...CAPTION_INPUT} />
          <FormSwitch control={upload.control} name="spoiler" {...SPOILER_SWITCH} />
          <Button
            label="Usar otro video"
            variant="outline"
            disabled={upload.isUploading}
            onPress={() => setClip(null)}
          />
        </>
      ) : (
        <VideoSourcePicker onPicked={selectClip} onCameraAllowed={() => setIsCameraOpen(true)} />
      )}
    </ScrollScreen>
  );
}
