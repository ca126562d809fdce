import type { VideoRecorder, ViewfinderProps } from '@solapa/app/src/services/appServices';
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { toLocalFile } from './browserFiles';

const openCamera = () => navigator.mediaDevices.getUserMedia({ video: true, audio: true });
const closeCamera = (stream: MediaStream) => stream.getTracks().forEach(track => track.stop());

function WebcamViewfinder({ ref, facing, onReady, onError }: ViewfinderProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const recorderRef = useRef<MediaRecorder>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const opening = openCamera();
    opening.then(
      stream => {
        recorderRef.current = new MediaRecorder(stream);
        if (videoRef.current) videoRef.current.srcObject = stream;
      },
      () => reportError(),
    );
    return () => void opening.then(closeCamera, () => undefined);
  }, []);

  useImperativeHandle(ref, () => ({
    record: maxSeconds =>
      new Promise(resolve => {
        const recorder = recorderRef.current;
        if (!recorder) return resolve(null);
        const timer = setTimeout(() => recorder.stop(), maxSeconds * 1000);
        recorder.ondataavailable = event => {
          clearTimeout(timer);
          resolve(toLocalFile(event.data));
        };
        recorder.start();
      }),
    stopRecording: () => recorderRef.current?.stop(),
  }));

  const transform = facing === 'front' ? 'scaleX(-1)' : undefined;
  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      playsInline
      onPlaying={onReady}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover', transform }}
    />
  );
}

export const browserRecorder: VideoRecorder = {
  async requestPermissions() {
    try {
      closeCamera(await openCamera());
      return true;
    } catch {
      return false;
    }
  },
  Viewfinder: WebcamViewfinder,
};
