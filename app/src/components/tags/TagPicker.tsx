import type { Tag } from '@solapa/contract';
import { useState } from 'react';
import { useTagsQuery } from '../../hooks/useTags';
import { groupTags, searchTags } from '../../utils/tags';
import { QueryView } from '../QueryView';
import { Chip, ChipGroup, Column, SearchField, Text } from '../ui';

interface TagSelection {
  genres: string[];
  tropes: string[];
}

export function TagPicker({
  value,
  onChange,
}: {
  value: TagSelection;
  onChange: (value: TagSelection) => void;
}) {
  const [text, setText] = useState('');

  function renderChip({ id, kind, name }: Tag) {
    const field = kind === 'genre' ? 'genres' : 'tropes';
    const isSelected = value[field].includes(id);
    const toggledIds = isSelected
      ? value[field].filter(selectedId => selectedId !== id)
      : [...value[field], id];
    return (
      <Chip
        key={id}
        role="checkbox"
        aria-checked={isSelected}
        label={name}
        state={isSelected ? 'included' : 'neutral'}
        onPress={() => onChange({ ...value, [field]: toggledIds })}
      />
    );
  }

  return (
    <Column gap="lg">
      <SearchField label="Buscar un género o un tropo" value={text} onChange={setText} />
      <QueryView query={useTagsQuery()} isInset>
        {tags =>
          groupTags(searchTags(tags, text)).map(group => (
            <Column key={group.title} gap="xs">
              <Text variant="subheading" role="heading">
                {group.title}
              </Text>
              <ChipGroup>{group.tags.map(renderChip)}</ChipGroup>
            </Column>
          ))
        }
      </QueryView>
    </Column>
  );
}
