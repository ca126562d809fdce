import type { ReactNode } from 'react';
import { useRuntime } from '../context/runtime';
import { useAction } from '../hooks/useAction';
import type { LocalFile } from '../services/appServices';
import { queryKeys } from '../services/queryKeys';
import { Button, Column, Row } from './ui';

interface ImageEditorProps {
  usage: 'avatar' | 'cover';
  hasImage: boolean;
  onUpload: (file: LocalFile) => Promise<unknown>;
  onRemove: () => Promise<unknown>;
  /** The current image. */
  children: ReactNode;
}

/** Replaces or removes an image at once, independently of the form around it. */
export function ImageEditor({ usage, hasImage, onUpload, onRemove, children }: ImageEditorProps) {
  const { files } = useRuntime().services;
  const noun = usage === 'avatar' ? 'foto' : 'portada';
  const uploadImage = useAction(onUpload, [queryKeys.all]);
  const removeImage = useAction(onRemove, [queryKeys.all]);
  const pickImage = useAction(async () => {
    const file = await files.pickImage(usage);
    if (file) uploadImage.run(file);
  });

  return (
    <Row gap="lg">
      {children}
      <Column gap="xs" fill>
        <Button
          label={`Cambiar la ${noun}`}
          variant="outline"
          compact
          busy={uploadImage.isPending}
          onPress={pickImage.run}
        />
        {hasImage && (
          <Button
            label={`Quitar la ${noun}`}
            variant="destructiveGhost"
            compact
            busy={removeImage.isPending}
            onPress={removeImage.run}
          />
        )}
      </Column>
    </Row>
  );
}
