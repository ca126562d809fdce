import type { Tag } from '@solapa/contract';
import { formatTagCount, getTagState, setTagState } from '../../utils/tags';
import { IconButton, Row, RowCard, Text } from '../ui';
import type { TagFilterProps } from './FilterChips';

export function TagFilterRow({ tag, filter, facets, onChange }: TagFilterProps & { tag: Tag }) {
  const state = getTagState(filter, tag);
  const isIncluded = state === 'included';
  const isExcluded = state === 'excluded';
  const note = tag.spoiler ? 'spoiler' : state === 'neutral' && formatTagCount(facets, tag);

  const toggles = (
    <Row>
      <IconButton
        role="checkbox"
        aria-checked={isExcluded}
        label={`Excluir ${tag.name}`}
        icon="minus"
        variant={isExcluded ? 'tinted' : 'outline'}
        color={isExcluded ? 'error' : 'text'}
        onPress={() => onChange(setTagState(filter, tag, isExcluded ? 'neutral' : 'excluded'))}
      />
      <IconButton
        role="checkbox"
        aria-checked={isIncluded}
        label={`Incluir ${tag.name}`}
        icon={isIncluded ? 'check' : 'plus'}
        variant={isIncluded ? 'filled' : 'outline'}
        onPress={() => onChange(setTagState(filter, tag, isIncluded ? 'neutral' : 'included'))}
      />
    </Row>
  );

  return (
    <RowCard action={toggles}>
      <Text variant="strong">
        {tag.name}
        {note ? <Text variant="caption" color="quiet">{` · ${note}`}</Text> : null}
      </Text>
      <Text variant="caption" color="quiet">
        {tag.description}
      </Text>
    </RowCard>
  );
}
