import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { VideoRecorder, ViewfinderProps } from '../appServices';

function CameraViewfinder({ ref, facing, onReady, onError }: ViewfinderProps) {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async record(maxSeconds) {
      const recording = await cameraRef.current?.recordAsync({ maxDuration: maxSeconds });
      if (!recording) return null;
      return {
        uri: recording.uri,
        mimeType: recording.uri.endsWith('.mov') ? 'video/quicktime' : 'video/mp4',
      };
    },
    stopRecording: () => cameraRef.current?.stopRecording(),
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      mode="video"
      videoQuality="720p"
      facing={facing}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const phoneRecorder: VideoRecorder = {
  async requestPermissions() {
    const camera = await Camera.requestCameraPermissionsAsync();
    return camera.granted && (await Camera.requestMicrophonePermissionsAsync()).granted;
  },
  Viewfinder: CameraViewfinder,
};
