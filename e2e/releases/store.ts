import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { backUp } from '../../backend/src/cli/backup.ts';
import { withApp } from '../../bench/support/app.ts';
import { seedDemo } from '../../demo/seed.ts';
import { stroke } from '../support/board.ts';
import { button, tab } from '../support/fixtures.ts';
import { fillFields } from '../support/games.ts';
import { factsOf } from './facts.ts';
import { savePhone } from './storage.ts';

// Stores the demo's server and two phones with unsent work, as this version keeps them. A stored release never changes.
const folder = `e2e/releases/${JSON.parse(readFileSync('package.json', 'utf8')).version}`;
mkdirSync(folder);

await withApp(async ({ server, phoneOf }) => {
  const demo = await seedDemo(server);
  const player = await phoneOf(demo.player);
  const coach = await phoneOf(demo.coach, 'coach/plays');
  await button(player, 'Start session').first().waitFor();
  await button(coach, 'New play').waitFor();
  await player.waitForLoadState('networkidle');

  const ids = { teamId: demo.teamId, seasonId: demo.seasonId };
  const facts = await factsOf(server, (who, path) => demo[who].call('GET', path), ids);
  const emails = { player: demo.player.email, coach: demo.coach.email };
  const release = { storedAt: server.clock.now(), password: demo.password, emails, ids, facts };
  writeFileSync(`${folder}/release.json`, `${JSON.stringify(release, null, 2)}\n`);
  server.drop('request');
  await backUp(server.db, `${folder}/server.backup.gz`);

  await tab(player, 'Games').tap();
  await button(player, 'Add game').first().tap();
  await fillFields(player, { Opponent: 'Sample Unsent', Assists: 7 });
  await button(player, 'Save game').tap();
  await tab(player, 'Train').tap();
  await button(player, 'Start session').first().tap();
  await player.getByText('Tired today').waitFor();
  await button(player, 'Start session').tap();
  await button(player, 'Start now').tap();

  await button(coach, 'New play').tap();
  await stroke(coach, 'O1', 'O2');

  for (const [who, page] of Object.entries({ player, coach })) {
    await page.waitForTimeout(2000);
    await savePhone(page, server.url, `${folder}/${who}.json.gz`);
  }
});
