import type { RawBuilder } from 'kysely';

/** A boolean SQL expression. */
export type Condition = RawBuilder<boolean>;
