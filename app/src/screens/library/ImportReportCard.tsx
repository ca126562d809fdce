import {
  formatCount,
  formatInteger,
  READING_STATUSES,
  STATUS_LABELS,
  type ImportReport,
  type ImportSource,
} from '@solapa/contract';
import { CollapsibleText } from '../../components/CollapsibleText';
import { STATUS_STYLES } from '../../components/status/statusStyles';
import { Badge, Card, Notice, Row, SectionTitle, StatTile, Text } from '../../components/ui';

const SOURCE_NAMES: Record<ImportSource, string> = {
  goodreads: 'Goodreads',
  storygraph: 'StoryGraph',
  solapa: 'Solapa',
};
const MAX_LISTED_FAILURES = 200;

export function ImportReportCard({
  report,
  isPreview,
}: {
  report: ImportReport;
  isPreview: boolean;
}) {
  const { source, imported, waiting, unchanged, failed, statusCounts, notices } = report;
  const failureLines = failed
    .slice(0, MAX_LISTED_FAILURES)
    .map(({ line, message }) => `Línea ${line}: ${message}`);
  return (
    <Card>
      <SectionTitle
        title={isPreview ? 'Esto es lo que encontramos' : '¡Listo!'}
        detail={`Archivo de ${SOURCE_NAMES[source]}`}
      />
      <Row align="stretch">
        <StatTile
          value={imported}
          label={isPreview ? 'Por importar' : 'Importados'}
          color="success"
        />
        <StatTile value={waiting} label="En espera" color="want" />
        <StatTile value={unchanged} label="Sin cambios" />
      </Row>
      <Row gap="xs" wrap>
        {READING_STATUSES.filter(status => statusCounts[status] > 0).map(status => (
          <Badge
            key={status}
            label={`${STATUS_LABELS[status]} · ${formatInteger(statusCounts[status])}`}
            color={STATUS_STYLES[status].color}
          />
        ))}
      </Row>
      {waiting > 0 && (
        <Notice
          icon="hourglass"
          message="Los libros en espera todavía no están en el catálogo. Se suman solos a tus estantes cuando entran."
        />
      )}
      {notices.map(notice => (
        <Notice key={notice} message={notice} />
      ))}
      {failed.length > 0 && (
        <>
          <Text variant="strong" color="error">
            {formatCount(failed.length, 'fila')} sin importar
          </Text>
          <CollapsibleText text={failureLines.join('\n')} />
        </>
      )}
    </Card>
  );
}
