import { READING_STATUSES, STATUS_LABELS, type ReadingStatus } from '@solapa/contract';
import { Row, StatTile } from '../ui';
import { STATUS_STYLES } from './statusStyles';

interface StatusTilesProps {
  counts: Record<ReadingStatus, number>;
  /** Makes the tiles tabs. */
  selectedStatus?: ReadingStatus;
  onSelect: (status: ReadingStatus) => void;
}

export function StatusTiles({ counts, selectedStatus, onSelect }: StatusTilesProps) {
  return (
    <Row role={selectedStatus && 'tablist'} align="stretch">
      {READING_STATUSES.map(status => (
        <StatTile
          key={status}
          value={counts[status]}
          label={STATUS_LABELS[status]}
          color={STATUS_STYLES[status].color}
          selected={selectedStatus && status === selectedStatus}
          onPress={() => onSelect(status)}
        />
      ))}
    </Row>
  );
}
