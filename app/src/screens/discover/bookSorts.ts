import { LIMITS, type BookSort } from '@solapa/contract';

export const BOOK_SORT_LABELS: Record<BookSort, { label: string; detail: string }> = {
  relevance: {
    label: 'Mejor coincidencia',
    detail: 'Primero el título exacto; después, los más calificados',
  },
  most_rated: { label: 'Más calificados', detail: 'Por cantidad de calificaciones' },
  best_rated: {
    label: 'Mejor calificados',
    detail: `Por promedio, desde ${LIMITS.ratingsForBestRated} calificaciones`,
  },
  newest: { label: 'Más nuevos', detail: 'Por año de publicación' },
  title: { label: 'Título', detail: 'De la A a la Z' },
  series: { label: 'Orden de la serie', detail: 'Del primer libro al último' },
};

/** The orders that need neither a text nor a series. */
export const GENERAL_SORTS: BookSort[] = ['most_rated', 'best_rated', 'newest', 'title'];
