import { videoSchema } from '@solapa/contract';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useScope } from '../../context/runtime';
import { useContentWrites } from '../../hooks/useContentWrites';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { StackParams } from '../../navigation/routes';
import type { LocalVideo } from '../../services/appServices';
import { getErrorMessage, ignoreError } from '../../utils/errors';

export function useVideoUpload(
  { bookId, failedVideo }: StackParams['VideoComposer'],
  clip: LocalVideo | null,
  onUploaded: () => void,
) {
  const { api } = useScope();
  const { refreshAfterWrite } = useContentWrites();
  const [idempotencyKey, setIdempotencyKey] = useState(randomUUID);
  const [progress, setProgress] = useState(0);
  const [failure, setFailure] = useState<string | null>(null);
  const [controller, setController] = useState<AbortController | null>(null);
  const { control, formState, createSubmitHandler } = useSchemaForm(videoSchema, {
    caption: failedVideo?.caption ?? '',
    spoiler: failedVideo?.spoiler ?? false,
  });

  useEffect(() => () => controller?.abort(), [controller]);

  const submit = createSubmitHandler(async fields => {
    if (!clip) return;
    const attempt = new AbortController();
    setController(attempt);
    setFailure(null);
    setProgress(0);
    try {
      const video = await api.content.uploadVideo({ bookId, ...fields }, clip, idempotencyKey, {
        signal: attempt.signal,
        onProgress: setProgress,
      });
      if (failedVideo) await api.content.deleteContent(failedVideo).catch(ignoreError);
      refreshAfterWrite(video);
      onUploaded();
    } catch (error) {
      if (!attempt.signal.aborted) setFailure(getErrorMessage(error));
    }
  });

  return {
    control,
    isValid: formState.isValid,
    isUploading: formState.isSubmitting,
    progress,
    failure,
    submit,
    cancel: () => controller?.abort(),
    /** For another clip, which must not be taken for a retry of the previous one. */
    reset() {
      setFailure(null);
      setIdempotencyKey(randomUUID());
    },
  };
}
