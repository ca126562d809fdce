import { dropDatabase, ensureDatabase } from '@solapa/dev/backend/databases';
import { openDatabase } from '../../src/database/connection';

/** Migrates one database for the whole run. Each test file clones it. */
export default async function createTemplateDatabase(project) {
  const name = `solapa_test_${process.pid}`;
  await dropDatabase(name);
  const { db } = await openDatabase(await ensureDatabase(name));
  await db.destroy();
  project.provide('templateDatabase', name);
  return () => dropDatabase(name);
}
