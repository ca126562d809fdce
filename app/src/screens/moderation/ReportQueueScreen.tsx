import type { ContentKind, OpenReport, ReportDecision } from '@solapa/contract';
import { BookInset } from '../../components/book/BookLine';
import { CollapsibleText } from '../../components/CollapsibleText';
import { Spoiler } from '../../components/content/Spoiler';
import { VideoBody } from '../../components/content/VideoBody';
import { getItemId, PagedList } from '../../components/PagedList';
import { ReaderRow } from '../../components/ReaderRow';
import { Screen } from '../../components/Screen';
import { Badge, Button, Card, Notice, Row, StateMessage } from '../../components/ui';
import { useScope } from '../../context/runtime';
import { useAction } from '../../hooks/useAction';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { queryKeys } from '../../services/queryKeys';
import { formatTimeAgo } from '../../utils/dates';

const KIND_NAMES: Record<ContentKind, string> = {
  review: 'Reseña',
  post: 'Publicación',
  debate: 'Debate',
  answer: 'Respuesta',
  video: 'Video',
};

function ReportCard({
  report,
  onDecide,
}: {
  report: OpenReport;
  onDecide: (decision: ReportDecision) => void;
}) {
  const { content, reason, reportedText, createdAt } = report;
  return (
    <Card>
      <Notice icon="flag" message={`${reason} · ${formatTimeAgo(createdAt)}`} />
      <ReaderRow reader={content.user} detail={KIND_NAMES[content.kind]} />
      {content.hidden && <Badge label="Oculto hasta que decidas" icon="eye-off" color="error" />}
      {(content.editedAt ?? '') > createdAt && (
        <Badge label="Editado después del reporte" icon="pencil" />
      )}
      <Spoiler isSpoiler={content.spoiler}>
        {content.kind === 'video' && <VideoBody video={content} />}
        {reportedText !== '' && <CollapsibleText text={reportedText} />}
      </Spoiler>
      <BookInset book={report.book} />
      <Row wrap>
        <Button
          label="Descartar reporte"
          variant="outline"
          compact
          fill
          onPress={() => onDecide('dismiss')}
        />
        <Button
          label="Ocultar"
          variant="destructive"
          compact
          fill
          onPress={() => onDecide('hide')}
        />
      </Row>
    </Card>
  );
}

export function ReportQueueScreen() {
  const { api } = useScope();
  const resolve = useAction(
    ({ id, decision }: { id: string; decision: ReportDecision }) =>
      api.moderation.resolveReport(id, decision),
    [queryKeys.all],
  );
  return (
    <Screen title="Reportes">
      <PagedList
        query={usePagedQuery(queryKeys.moderation('reports'), api.moderation.listReports)}
        getKey={getItemId}
        skeleton="card"
        renderItem={report => (
          <ReportCard
            report={report}
            onDecide={decision => resolve.run({ id: report.id, decision })}
          />
        )}
        empty={
          <StateMessage
            icon="circle-check"
            title="Nada pendiente"
            message="Los reportes nuevos van a aparecer acá."
          />
        }
      />
    </Screen>
  );
}
