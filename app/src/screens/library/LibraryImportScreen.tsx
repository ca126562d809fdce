import {
  formatCount,
  IMPORT_TOO_LARGE_MESSAGE,
  LIMITS,
  SolapaError,
  type ImportReport,
} from '@solapa/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { ScrollScreen } from '../../components/Screen';
import { Button, Card, Notice, ProgressBar, SwitchRow, Text } from '../../components/ui';
import { useRuntime, useScope } from '../../context/runtime';
import { useAction } from '../../hooks/useAction';
import type { ScreenProps } from '../../navigation/routes';
import type { LocalFile } from '../../services/appServices';
import { getErrorMessage } from '../../utils/errors';
import { ImportReportCard } from './ImportReportCard';

const INSTRUCTIONS = {
  'Desde Goodreads':
    'En su sitio web, entrá a tus libros, buscá la opción de importar y exportar, y descargá el archivo.',
  'Desde StoryGraph':
    'En los ajustes de tu cuenta, generá la exportación de tu biblioteca y descargá el archivo.',
  'Qué traemos':
    'Estantes, fechas, relecturas y calificaciones. Primero te mostramos un resumen, y nunca pisamos lo que ya cargaste en Solapa.',
};

interface ImportStep {
  file: LocalFile;
  preview: boolean;
}

export function LibraryImportScreen({ navigation }: ScreenProps<'LibraryImport'>) {
  const { api, queryClient } = useScope();
  const { files } = useRuntime().services;
  const [publishReviews, setPublishReviews] = useState(false);
  const [progress, setProgress] = useState(0);
  const [result, setResult] = useState<(ImportStep & { report: ImportReport }) | null>(null);

  const upload = useMutation({
    async mutationFn({ file, preview }: ImportStep) {
      if ((file.size ?? 0) > LIMITS.importBytes)
        throw new SolapaError('too_large', { message: IMPORT_TOO_LARGE_MESSAGE });
      setProgress(0);
      const report = await api.library.importFile(
        file,
        { preview, publishReviews },
        { onProgress: setProgress },
      );
      setResult({ file, preview, report });
      if (!preview) void queryClient.invalidateQueries();
    },
  });
  const pickFile = useAction(async () => {
    const file = await files.pickCsv();
    if (!file) return;
    setResult(null);
    upload.mutate({ file, preview: true });
  });

  function renderFooter() {
    if (!result)
      return (
        <Button
          label="Elegir el archivo CSV"
          icon="download"
          fill
          busy={upload.isPending}
          onPress={pickFile.run}
        />
      );
    if (result.preview)
      return (
        <Button
          label="Importar"
          fill
          busy={upload.isPending}
          onPress={() => upload.mutate({ file: result.file, preview: false })}
        />
      );
    return (
      <Button
        label="Ver mi biblioteca"
        fill
        onPress={() => navigation.popTo('Tabs', { screen: 'Library' })}
      />
    );
  }

  return (
    <ScrollScreen title="Importar biblioteca" footer={renderFooter()}>
      {upload.isPending && <ProgressBar label="Progreso de la importación" fraction={progress} />}
      {upload.isError && <Notice isError message={getErrorMessage(upload.error)} />}
      {!result &&
        Object.entries(INSTRUCTIONS).map(([title, text]) => (
          <Card key={title}>
            <Text variant="subheading" role="heading">
              {title}
            </Text>
            <Text color="quiet">{text}</Text>
          </Card>
        ))}
      {result && <ImportReportCard report={result.report} isPreview={result.preview} />}
      {result?.preview && result.report.reviewCount > 0 && (
        <SwitchRow
          label={`Publicar ${formatCount(result.report.reviewCount, 'reseña')}`}
          detail="Las reseñas son públicas. Tus notas privadas nunca se importan."
          value={publishReviews}
          onChange={setPublishReviews}
        />
      )}
      {result?.preview && (
        <Button label="Elegir otro archivo" variant="ghost" onPress={pickFile.run} />
      )}
      {result?.preview === false && result.report.waiting > 0 && (
        <Button
          label="Ver los libros en espera"
          variant="outline"
          onPress={() => navigation.navigate('WaitingBooks')}
        />
      )}
    </ScrollScreen>
  );
}
