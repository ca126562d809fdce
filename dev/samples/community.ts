// Invented readers and their opinions on books of the starter catalogue.

export const SAMPLE_PASSWORD = 'leer-es-lindo';

/** The first is the main test login, and the last is the moderator. */
export const READERS = {
  lucia: {
    displayName: 'Lucía Uribe',
    bio: 'Romantasy de día, terror argentino de noche. Mi pila de pendientes ya paga alquiler.',
  },
  malena: {
    displayName: 'Malena Sosa',
    bio: 'Profe de Lengua. Subrayo con lápiz y discuto con ganas.',
  },
  tomas: { displayName: 'Tomás Ríos', bio: 'Si trae mapa al principio, lo leo.' },
  ines: { displayName: 'Inés Vidal', bio: 'Slow burn o nada.' },
  camila: { displayName: 'Camila Restrepo', bio: 'Leo en el metro y me paso de estación.' },
  joaquin: { displayName: 'Joaquín Paredes', bio: 'Policiales, café y poco más.' },
  ximena: { displayName: 'Ximena Cruz', bio: 'Releo más de lo que admito.' },
  bruno: {
    displayName: 'Bruno Etcheverry',
    bio: 'Mi biblioteca es asunto mío; mis opiniones, no.',
  },
  paula: { displayName: 'Paula Navarro', bio: 'Cuido el catálogo de Solapa.' },
};
export type Username = keyof typeof READERS;

/** Books that most sample readers have read. */
export const POPULAR_TITLES = [
  'Alas de sangre',
  'Una corte de rosas y espinas',
  'Cien años de soledad',
  'Rivales divinos',
  'La sombra del viento',
  'El príncipe cruel',
  'Nuestra parte de noche',
  'Pedro Páramo',
  'El Hobbit',
  '1984',
];

/** What the main test login is reading. The page counts are illustrative. */
export const CURRENT_READINGS = [
  { title: 'El príncipe cruel', currentPage: 301, pages: 464 },
  { title: 'Rayuela', currentPage: 96, pages: 736 },
  { title: 'Nuestra parte de noche', currentPage: 412, pages: 672 },
];

interface SampleText {
  author: Username;
  body: string;
  spoiler?: boolean;
}

/** A text with stars is a review; one without is a post. */
export const BOOK_TEXTS: (SampleText & { title: string; stars?: number })[] = [
  {
    author: 'ximena',
    title: 'Pedro Páramo',
    stars: 5,
    body: 'Tercera lectura y sigo encontrando voces que no había oído. Es corto, pero no se termina nunca.',
  },
  {
    author: 'joaquin',
    title: 'La sombra del viento',
    stars: 4,
    body: 'Vine por el misterio y me quedé por Fermín. Le sobran algunas tormentas, pero se lo perdono.',
  },
  {
    author: 'camila',
    title: 'Cien años de soledad',
    stars: 5,
    body: 'Dejé de intentar distinguir a los Aurelianos y ahí empecé a disfrutarlo.',
  },
  {
    author: 'bruno',
    title: 'Alas de sangre',
    stars: 3,
    body: 'Entretenido, aunque la academia tiene un problema serio de seguridad laboral.',
  },
  {
    author: 'ines',
    title: 'Alas de sangre',
    stars: 5,
    spoiler: true,
    body: 'La última página me hizo gritar en el colectivo. Sospeché de todos menos de quien aparece ahí.',
  },
  {
    author: 'lucia',
    title: 'Rayuela',
    body: 'Arranqué con el tablero de dirección. Si no vuelvo en un mes, búsquenme en París.',
  },
  {
    author: 'ines',
    title: 'Rivales divinos',
    body: 'Necesito una máquina de escribir y alguien que me conteste las cartas.',
  },
  {
    author: 'tomas',
    title: 'Alas de sangre',
    stars: 4,
    body: 'Los dragones tienen los mejores diálogos del libro. Me acosté a las tres dos noches seguidas.',
  },
];

export interface SampleDebate {
  author: Username;
  title: string;
  question: string;
  upToChapter?: number;
  /** `replyToIndex` is an index into this list. */
  answers: (SampleText & { replyToIndex?: number })[];
}

export const DEBATES: SampleDebate[] = [
  {
    author: 'lucia',
    title: 'Rayuela',
    question: '¿Conviene leerla de corrido o saltando?',
    answers: [
      {
        author: 'ximena',
        body: 'De corrido la primera vez. Los saltos se disfrutan más cuando ya conocés a todos.',
      },
      {
        author: 'malena',
        body: 'Saltando, sin miedo. Perderse es parte del plan.',
        replyToIndex: 0,
      },
    ],
  },
  {
    author: 'malena',
    title: 'Nuestra parte de noche',
    question: '¿Se puede cuidar a un hijo ocultándole todo?',
    upToChapter: 3,
    answers: [
      { author: 'tomas', body: 'Juan cree que sí, y eso es lo que más me angustia del libro.' },
      { author: 'lucia', body: 'Para mí lo cuida de los demás, pero no de sí mismo.' },
      {
        author: 'ines',
        body: 'Después de lo que pasa en la casa abandonada ya no pude justificarlo.',
        spoiler: true,
      },
      { author: 'malena', body: 'Me encanta cómo lo decís. ¿Y Gaspar lo sabe?', replyToIndex: 1 },
    ],
  },
];

export const NEWEST_DEBATE: SampleDebate = {
  author: 'malena',
  title: 'Cien años de soledad',
  question: '¿Quién sostiene de verdad la casa de los Buendía?',
  answers: [],
};
