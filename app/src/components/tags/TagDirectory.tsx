import type { Tag } from '@solapa/contract';
import { useState, type ReactNode } from 'react';
import { useTagsQuery } from '../../hooks/useTags';
import { groupTags, searchTags } from '../../utils/tags';
import { QueryView } from '../QueryView';
import { Toolbar } from '../Screen';
import { Column, SearchField, SectionTitle, StateMessage } from '../ui';
import { VirtualList } from '../VirtualList';

interface TagDirectoryProps {
  /** Hidden while searching. */
  header?: ReactNode;
  renderTag: (tag: Tag) => ReactNode;
}

function toRows(tags: Tag[]) {
  return groupTags(tags).flatMap(group =>
    group.tags.map((tag, index) => ({ tag, groupTitle: index === 0 ? group.title : null })),
  );
}

/** Every genre and trope by group, searchable by name and alias. */
export function TagDirectory({ header, renderTag }: TagDirectoryProps) {
  const [text, setText] = useState('');
  return (
    <>
      <Toolbar>
        <SearchField label="Buscar un género o un tropo" value={text} onChange={setText} />
      </Toolbar>
      <QueryView query={useTagsQuery()} skeleton="readerRow">
        {tags => (
          <VirtualList
            items={toRows(searchTags(tags, text))}
            getKey={row => row.tag.id}
            header={text === '' && header}
            scrollResetKey={text}
            renderItem={({ tag, groupTitle }) => (
              <Column gap="sm">
                {groupTitle !== null && <SectionTitle title={groupTitle} />}
                {renderTag(tag)}
              </Column>
            )}
            empty={
              <StateMessage
                icon="search-x"
                title="Sin resultados"
                message="Probá con otro nombre, en español o en inglés."
              />
            }
          />
        )}
      </QueryView>
    </>
  );
}
