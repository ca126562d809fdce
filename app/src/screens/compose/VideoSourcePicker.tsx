import { useState } from 'react';
import { Button, StateMessage } from '../../components/ui';
import { useRuntime } from '../../context/runtime';
import { useAction } from '../../hooks/useAction';
import type { LocalVideo } from '../../services/appServices';

interface VideoSourcePickerProps {
  onPicked: (video: LocalVideo) => void;
  onCameraAllowed: () => void;
}

export function VideoSourcePicker({ onPicked, onCameraAllowed }: VideoSourcePickerProps) {
  const { services } = useRuntime();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  const openCamera = useAction(async () => {
    const isGranted = await services.recorder.requestPermissions();
    setIsPermissionDenied(!isGranted);
    if (isGranted) onCameraAllowed();
  });
  const openGallery = useAction(async () => {
    const video = await services.files.pickVideo();
    if (video) onPicked(video);
  });
  const openSettings = useAction(() => services.openSettings());

  return (
    <>
      {isPermissionDenied ? (
        <StateMessage
          icon="camera-off"
          title="Falta un permiso"
          message="Para grabar tu opinión, Solapa necesita la cámara y el micrófono. Podés permitirlos en Ajustes, o elegir un video de tu galería."
        >
          <Button
            label="Abrir Ajustes"
            icon="settings"
            variant="outline"
            onPress={openSettings.run}
          />
        </StateMessage>
      ) : (
        <StateMessage
          icon="video"
          title="Contalo en video"
          message="Tenés hasta 3 minutos, y lo podés ver antes de publicarlo."
        />
      )}
      <Button
        label="Grabar ahora"
        icon="video"
        busy={openCamera.isPending}
        onPress={openCamera.run}
      />
      <Button
        label="Elegir de la galería"
        icon="images"
        variant="outline"
        busy={openGallery.isPending}
        onPress={openGallery.run}
      />
    </>
  );
}
