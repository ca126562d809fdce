import { object } from 'yup';
import { optionalTextField } from './fields';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageQuerySchema = object({ cursor: optionalTextField({ min: 0, max: 2000 }) });
