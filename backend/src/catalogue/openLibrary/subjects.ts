import { normalizeText } from '@solapa/contract';

/** Normalized subjects that name one of our genres unambiguously. */
const SUBJECTS_BY_GENRE = {
  fantasia: ['fantasy', 'fantasy fiction', 'fiction fantasy', 'fantasia', 'novela fantastica'],
  'fantasia-epica': ['epic fantasy', 'high fantasy', 'fiction fantasy epic'],
  'fantasia-urbana': ['urban fantasy', 'fiction fantasy urban'],
  'ciencia-ficcion': ['science fiction', 'fiction science fiction', 'ciencia ficcion'],
  distopia: ['dystopias', 'dystopian fiction', 'fiction dystopian', 'distopia'],
  romance: ['romance', 'love stories', 'romance fiction', 'fiction romance', 'novela romantica'],
  'romance-contemporaneo': [
    'contemporary romance',
    'romance contemporary',
    'fiction romance contemporary',
  ],
  'romance-historico': ['historical romance', 'romance historical', 'fiction romance historical'],
  'romance-paranormal': ['paranormal romance', 'fiction romance paranormal'],
  erotica: ['erotic fiction', 'erotic stories', 'fiction erotica'],
  thriller: [
    'thriller',
    'thrillers',
    'suspense fiction',
    'fiction thrillers',
    'fiction thrillers suspense',
  ],
  'novela-negra': [
    'noir fiction',
    'crime fiction',
    'fiction crime',
    'novela negra',
    'novela policiaca',
  ],
  misterio: ['mystery fiction', 'detective and mystery stories', 'fiction mystery detective'],
  terror: ['horror', 'horror fiction', 'horror tales', 'horror stories', 'fiction horror'],
  'novela-historica': ['historical fiction', 'fiction historical', 'novela historica'],
  clasicos: ['classic literature', 'fiction classics'],
  'realismo-magico': [
    'magic realism',
    'magical realism',
    'magic realism literature',
    'realismo magico',
  ],
  cuentos: ['short stories', 'fiction short stories single author', 'cuentos'],
  poesia: ['poetry', 'poems', 'poesia'],
  'comic-y-manga': ['graphic novels', 'comic books strips', 'comics graphic novels', 'manga'],
  'no-ficcion': ['nonfiction', 'non fiction', 'biography', 'autobiography', 'essays', 'ensayo'],
  juvenil: ['young adult', 'young adult fiction', 'novela juvenil'],
};

const GENRE_BY_SUBJECT = new Map(
  Object.entries(SUBJECTS_BY_GENRE).flatMap(([genre, subjects]) =>
    subjects.map(subject => [subject, genre] as const),
  ),
);

/** A study of a genre carries that genre's subject too, so criticism maps to nothing. */
export function mapSubjectsToGenres(subjects: unknown[]): string[] {
  const names = subjects.filter(subject => typeof subject === 'string').map(normalizeText);
  if (names.some(name => name.includes('criticism'))) return [];
  return [
    ...new Set(names.flatMap(name => GENRE_BY_SUBJECT.get(name.replace(/ general$/, '')) ?? [])),
  ];
}
