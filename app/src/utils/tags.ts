import {
  formatInteger,
  normalizeText,
  type BookFacets,
  type Tag,
  type TagFilter,
} from '@solapa/contract';

type TagState = 'neutral' | 'included' | 'excluded';

export function findTags(tags: Tag[], tagIds: string[]): Tag[] {
  return tagIds.flatMap(tagId => tags.find(tag => tag.id === tagId) ?? []);
}

/** The tags with a name or alias that contains `text`, starting at a word. */
export function searchTags(tags: Tag[], text: string): Tag[] {
  const needle = ` ${normalizeText(text)}`;
  return tags.filter(tag =>
    [tag.name, ...tag.aliases].some(name => ` ${normalizeText(name)}`.includes(needle)),
  );
}

export function groupTags(tags: Tag[]): { title: string; tags: Tag[] }[] {
  const getTitle = (tag: Tag) => `${tag.kind === 'genre' ? 'Géneros' : 'Tropos'} · ${tag.group}`;
  return [...new Set(tags.map(getTitle))].map(title => ({
    title,
    tags: tags.filter(tag => getTitle(tag) === title),
  }));
}

export function listFilterTagIds({ genres, tropes, exclude }: TagFilter): string[] {
  return [...genres, ...tropes, ...exclude];
}

export function getTagState(filter: TagFilter, { id }: Tag): TagState {
  if (filter.exclude.includes(id)) return 'excluded';
  return filter.genres.includes(id) || filter.tropes.includes(id) ? 'included' : 'neutral';
}

export function setTagState(filter: TagFilter, tag: Tag, state: TagState): TagFilter {
  const update = (tagIds: string[], isMember: boolean) =>
    tagIds.filter(id => id !== tag.id).concat(isMember ? tag.id : []);
  return {
    tropeMatch: filter.tropeMatch,
    genres: update(filter.genres, state === 'included' && tag.kind === 'genre'),
    tropes: update(filter.tropes, state === 'included' && tag.kind === 'trope'),
    exclude: update(filter.exclude, state === 'excluded'),
  };
}

/** Undefined when counting stopped before it met the tag, which says nothing about its count. */
export function formatTagCount(facets: BookFacets | undefined, tag: Tag): string | undefined {
  const count = facets?.counts[tag.id] ?? 0;
  if (facets?.countsExact[tag.kind]) return formatInteger(count);
  return count > 0 ? `${formatInteger(count)}+` : undefined;
}

export function formatBookTotal({ total, totalExact }: BookFacets): string {
  return `${formatInteger(total)}${totalExact ? '' : '+'} ${total === 1 ? 'libro' : 'libros'}`;
}
