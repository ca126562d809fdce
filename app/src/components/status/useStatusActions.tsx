import type { LibraryEntry, ReadingStatus, TaggedBook } from '@solapa/contract';
import { useLibraryChanges } from '../../hooks/useLibrary';
import { useSignInGuard } from '../../hooks/useSignInGuard';
import { useAppNavigation } from '../../navigation/routes';
import { getToday } from '../../utils/dates';
import { playLightHaptic } from '../../utils/haptics';
import { showErrorToast, showToast } from '../../utils/toast';
import { openMenu, openOverlay } from '../ui';
import { StatusSheet, type StatusChoice } from './StatusSheet';

export function useStatusActions(
  book: TaggedBook,
  entry: LibraryEntry | null,
  { offersDetails = true } = {},
) {
  const navigation = useAppNavigation();
  const enqueueChange = useLibraryChanges();
  const requireSignIn = useSignInGuard();

  /** `reread` defaults to true, so that a finish recorded on another device is never reopened. */
  function setStatus(status: ReadingStatus, reread = true) {
    try {
      enqueueChange(book, { type: 'setStatus', change: { status, reread, today: getToday() } });
      playLightHaptic();
    } catch (error) {
      showErrorToast(error);
    }
  }

  function removeEntry({ status, readings, currentPage, addedAt }: LibraryEntry) {
    enqueueChange(book, { type: 'removeEntry' });
    const restoreEntry = () =>
      enqueueChange(book, {
        type: 'restoreEntry',
        snapshot: { status, readings, currentPage, addedAt },
      });
    showToast({
      tone: 'info',
      title: `Quitaste «${book.title}»`,
      action: { label: 'Deshacer', onPress: restoreEntry },
    });
  }

  function askWhetherReread() {
    return openMenu('¿Es una relectura?', [
      {
        label: 'Sí, lo estoy releyendo',
        detail: 'Empieza una lectura nueva y se guarda la anterior.',
        icon: 'repeat',
        onPress: () => setStatus('reading'),
      },
      {
        label: 'No, todavía no lo terminé',
        detail: 'Sigue la misma lectura y se borra su fecha de fin.',
        icon: 'book-open',
        onPress: () => setStatus('reading', false),
      },
    ]);
  }

  async function openStatusSheet() {
    const choice = await openOverlay<StatusChoice>(close => (
      <StatusSheet
        title={book.title}
        currentStatus={entry?.status}
        offersDetails={offersDetails}
        onChoose={close}
      />
    ));
    if (!choice || choice === entry?.status) return;
    if (choice === 'details') return navigation.navigate('LibraryEntry', { bookId: book.id });
    if (choice === 'remove') return entry && removeEntry(entry);
    if (choice === 'reading' && entry?.status === 'read') return askWhetherReread();
    setStatus(choice === 'reread' ? 'reading' : choice);
  }

  return { setStatus: requireSignIn(setStatus), openStatusSheet: requireSignIn(openStatusSheet) };
}
