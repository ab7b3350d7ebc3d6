import { existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { openDatabase } from '../backend/src/db/database.ts';
import { readSettings } from '../backend/src/settings.ts';
import { startStandIn } from '../backend/tests/support/standIn.ts';
import { seedDemo } from './seed.ts';

/** Seeds `folder` unless it exists. The work is done under another name, so an interrupted run leaves no half demo. */
export async function prepareDemoFolder(folder: string): Promise<void> {
  if (existsSync(folder)) return;
  console.log('Playing through eight weeks of sample history. This happens once.');
  const draft = `${folder}.draft`;
  await rm(draft, { recursive: true, force: true });
  const standIn = await startStandIn({ database: await openDatabase(readSettings({ DATA_DIR: draft })) });
  try {
    await seedDemo(standIn, Intl.DateTimeFormat().resolvedOptions().timeZone);
  } finally {
    await standIn.close();
  }
  await rename(draft, folder);
}
