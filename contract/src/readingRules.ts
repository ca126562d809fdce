// The app applies these rules optimistically and the server applies them again. Each is
// idempotent, so replaying a change whose response was lost is safe.
import type { CalendarDate } from './dates';
import { createFieldError, SolapaError } from './errors';
import { FUTURE_DATE_MESSAGE } from './fields';
import type { Reading, ReadingDatesInput, ReadingState, StatusChangeInput } from './library';
import { LIMITS } from './limits';

const INITIAL_STATE: ReadingState = { status: 'want', readings: [], currentPage: null };

export function getLatestDates(readings: Reading[]): Pick<Reading, 'startedAt' | 'finishedAt'> {
  const latest = readings.at(-1);
  return { startedAt: latest?.startedAt ?? null, finishedAt: latest?.finishedAt ?? null };
}

function appendReading(readings: Reading[], values: Partial<Omit<Reading, 'id'>>): Reading[] {
  const id = Math.max(0, ...readings.map(reading => reading.id)) + 1;
  return [...readings, { id, startedAt: null, finishedAt: null, finished: false, ...values }];
}

function updateReading(readings: Reading[], id: number, values: Partial<Reading>): Reading[] {
  return readings.map(reading => (reading.id === id ? { ...reading, ...values } : reading));
}

function startReading({ readings }: ReadingState, { today, reread }: StatusChangeInput): Reading[] {
  const latest = readings.at(-1);
  if (!latest || (latest.finished && reread)) return appendReading(readings, { startedAt: today });
  return updateReading(readings, latest.id, {
    startedAt: latest.startedAt ?? today,
    finishedAt: null,
    finished: false,
  });
}

function finishReading({ readings }: ReadingState, today: CalendarDate): Reading[] {
  const latest = readings.at(-1);
  const values = { finishedAt: today, finished: true };
  if (latest && !latest.finished) return updateReading(readings, latest.id, values);
  return latest?.finishedAt === today ? readings : appendReading(readings, values);
}

/** Moving from `read` to `dnf` corrects the latest reading; earlier ones stay finished. */
function abandonReading({ readings, status }: ReadingState): Reading[] {
  const latest = readings.at(-1);
  if (!latest || status !== 'read') return readings;
  return updateReading(readings, latest.id, { finished: false });
}

function getReadingsAfterTransition(state: ReadingState, change: StatusChangeInput): Reading[] {
  if (state.status === change.status) return state.readings;
  switch (change.status) {
    case 'want':
      return state.readings;
    case 'reading':
      return startReading(state, change);
    case 'read':
      return finishReading(state, change.today);
    case 'dnf':
      return abandonReading(state);
  }
}

/** Returns `state` if it is consistent, and throws `invalid_input` otherwise. */
export function validateReadingState<State extends ReadingState>(state: State): State {
  const { status, readings } = state;
  const latest = readings.at(-1);
  if (
    readings.some(({ startedAt, finishedAt }) => startedAt && finishedAt && finishedAt < startedAt)
  ) {
    const message = 'La fecha de fin no puede ser anterior a la de inicio.';
    throw createFieldError('finishedAt', 'invalid_input', message);
  }
  if (status === 'reading' && latest?.finishedAt) {
    const message = 'Para poner una fecha de fin, marcá el libro como leído.';
    throw createFieldError('finishedAt', 'invalid_input', message);
  }
  if (readings.length > LIMITS.readingsPerEntry) {
    const message = `Un libro puede tener hasta ${LIMITS.readingsPerEntry} lecturas.`;
    throw new SolapaError('invalid_input', { message });
  }
  const isConsistent =
    new Set(readings.map(reading => reading.id)).size === readings.length &&
    readings.slice(0, -1).every(reading => reading.finished) &&
    (status !== 'read' || latest?.finished === true) &&
    (status !== 'reading' || latest?.finished === false);
  if (!isConsistent) {
    const message = 'Las lecturas no coinciden con el estado del libro.';
    throw new SolapaError('invalid_input', { message });
  }
  return state;
}

export function editReadingDates(
  state: ReadingState,
  readingId: number,
  input: ReadingDatesInput,
): ReadingState {
  const reading = state.readings.find(({ id }) => id === readingId);
  if (!reading) throw new SolapaError('not_found', { message: 'Esa lectura ya no existe.' });

  for (const field of ['startedAt', 'finishedAt'] as const) {
    const date = input[field];
    if (date && date > input.today)
      throw createFieldError(field, 'invalid_input', FUTURE_DATE_MESSAGE);
  }
  const { startedAt = reading.startedAt, finishedAt = reading.finishedAt } = input;
  const readings = updateReading(state.readings, readingId, { startedAt, finishedAt });
  return validateReadingState({ ...state, readings });
}

/** `current` is null for a book that is not in the library. */
export function changeStatus(
  current: ReadingState | null,
  change: StatusChangeInput,
): ReadingState {
  const previous = current ?? INITIAL_STATE;
  const next: ReadingState = {
    status: change.status,
    readings: getReadingsAfterTransition(previous, change),
    currentPage: change.status === 'read' ? null : previous.currentPage,
  };
  if (next.readings.length === 0 && (change.startedAt ?? change.finishedAt)) {
    next.readings = appendReading([], {});
  }
  const latest = next.readings.at(-1);
  return latest ? editReadingDates(next, latest.id, change) : next;
}

/** Removing the latest reading returns the entry to the status that the remaining ones imply. */
export function removeReading(state: ReadingState, readingId: number): ReadingState {
  const readings = state.readings.filter(({ id }) => id !== readingId);
  if (state.readings.at(-1)?.id !== readingId) return { ...state, readings };
  const status = readings.length > 0 && state.status !== 'want' ? 'read' : 'want';
  return { status, readings, currentPage: null };
}
