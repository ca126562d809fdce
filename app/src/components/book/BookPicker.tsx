import type { Book, TagFilter } from '@solapa/contract';
import { useState, type ReactNode } from 'react';
import { useBookSearch } from '../../hooks/useBooks';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { getItemId, PagedList } from '../PagedList';
import { Toolbar } from '../Screen';
import { SearchField, StateMessage, Text } from '../ui';

interface BookPickerProps {
  instructions: string;
  initialText?: string;
  /** Applies while nothing is typed. */
  defaultFilter?: TagFilter;
  renderBook: (book: Book) => ReactNode;
}

/** A plain catalogue search, for steps that need the reader to find one book. */
export function BookPicker({
  instructions,
  initialText = '',
  defaultFilter,
  renderBook,
}: BookPickerProps) {
  const [text, setText] = useState(initialText);
  const q = useDebouncedValue(text.trim());
  return (
    <>
      <Toolbar>
        <Text color="quiet">{instructions}</Text>
        <SearchField label="Título, autor o ISBN" value={text} onChange={setText} />
      </Toolbar>
      <PagedList
        query={useBookSearch(q ? { q } : { ...defaultFilter })}
        getKey={getItemId}
        skeleton="bookRow"
        scrollResetKey={q}
        renderItem={renderBook}
        empty={
          <StateMessage
            icon="search-x"
            title="Sin resultados"
            message="Probá con otro título o con el autor."
          />
        }
      />
    </>
  );
}
