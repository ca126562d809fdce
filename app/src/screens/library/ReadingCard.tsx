import type { CalendarDate, LibraryEntry, Reading } from '@solapa/contract';
import { useState } from 'react';
import {
  askConfirmation,
  Card,
  Column,
  IconButton,
  ListRow,
  Notice,
  openOverlay,
  Row,
  Text,
} from '../../components/ui';
import { useRuntime } from '../../context/runtime';
import { useLibraryChanges } from '../../hooks/useLibrary';
import type { LibraryAction } from '../../services/queue/libraryChange';
import { formatLongDate, getToday } from '../../utils/dates';
import { getErrorMessage } from '../../utils/errors';

type DateField = 'startedAt' | 'finishedAt';

const DATE_LABELS: Record<DateField, string> = {
  startedAt: 'Fecha de inicio',
  finishedAt: 'Fecha de fin',
};

interface ReadingCardProps {
  entry: LibraryEntry;
  reading: Reading;
  ordinal: number;
}

export function ReadingCard({ entry, reading, ordinal }: ReadingCardProps) {
  const { DatePicker } = useRuntime().services;
  const enqueueChange = useLibraryChanges();
  const [refusal, setRefusal] = useState<string | null>(null);
  const title = entry.readings.length > 1 ? `Lectura ${ordinal}` : 'Fechas';
  const fields: DateField[] =
    reading.finished || reading.finishedAt ? ['startedAt', 'finishedAt'] : ['startedAt'];

  function applyAction(action: LibraryAction) {
    try {
      enqueueChange(entry.book, action);
      setRefusal(null);
    } catch (error) {
      setRefusal(getErrorMessage(error));
    }
  }

  function setDate(field: DateField, date: CalendarDate | null) {
    applyAction({
      type: 'editReading',
      readingId: reading.id,
      dates: { today: getToday(), [field]: date },
    });
  }

  async function pickDate(field: DateField) {
    const today = getToday();
    const value = reading[field] ?? reading.finishedAt ?? today;
    const date = await openOverlay<CalendarDate | null>(close => (
      <DatePicker title={DATE_LABELS[field]} value={value} maximumDate={today} onClose={close} />
    ));
    if (date) setDate(field, date);
  }

  async function confirmRemoval() {
    const confirmation = {
      title: '¿Eliminar esta lectura?',
      message: 'Se borran sus fechas y deja de contar en tu registro.',
      confirmLabel: 'Eliminar',
      destructive: true,
    };
    if (await askConfirmation(confirmation))
      applyAction({ type: 'removeReading', readingId: reading.id });
  }

  return (
    <Card compact>
      <Row padding="xs">
        <Text variant="subheading" role="heading" fill>
          {title}
        </Text>
        <IconButton
          label={`Eliminar la lectura ${ordinal}`}
          icon="trash"
          variant="plain"
          onPress={confirmRemoval}
        />
      </Row>
      {fields.map(field => {
        const date = reading[field];
        return (
          <Row key={field} gap="none">
            <Column fill>
              <ListRow
                label={DATE_LABELS[field]}
                detail={date ? formatLongDate(date) : 'Sin fecha'}
                icon="calendar"
                onPress={() => pickDate(field)}
              />
            </Column>
            {date !== null && (
              <IconButton
                label={`Borrar la ${DATE_LABELS[field].toLowerCase()}`}
                icon="x"
                variant="plain"
                onPress={() => setDate(field, null)}
              />
            )}
          </Row>
        );
      })}
      {refusal !== null && <Notice isError message={refusal} />}
    </Card>
  );
}
