import { readdirSync, readFileSync } from 'node:fs';
import { runCommand } from '../../backend/src/cli/commands.ts';
import { openEmbedded } from '../../backend/src/db/embedded.ts';
import { visitor } from '../../backend/tests/support/client.ts';
import { startStandIn } from '../../backend/tests/support/standIn.ts';
import { button, expect, shownText, tab, test } from '../support/fixtures.ts';
import { factsOf } from './facts.ts';
import { loadPhone } from './storage.ts';

for (const version of readdirSync('e2e/releases').filter((name) => /^\d/.test(name))) {
  test(`what ${version} stored on server and phones opens whole`, async ({ newPhone }, { outputDir }) => {
    const folder = `e2e/releases/${version}`;
    const { storedAt, password, emails, ids, facts } = JSON.parse(readFileSync(`${folder}/release.json`, 'utf8'));
    const later = Date.parse(storedAt) + 60_000;

    await runCommand(['restore', `${folder}/server.backup.gz`], { DATA_DIR: `${outputDir}/data` });
    const server = await startStandIn({ database: await openEmbedded(`${outputDir}/data`) });
    server.clock.set(later);
    const api = visitor(server.url);
    async function call(who, path) {
      const { accessToken } = (await api.post('/auth/login', { email: emails[who], password })).body;
      return (await api.get(path, { authorization: `Bearer ${accessToken}` })).body;
    }
    expect(await factsOf(server, call, ids)).toMatchObject(facts);

    // Without the API, all that shows comes from the phones' own storage.
    server.drop('request');
    const [player, coach] = [await newPhone(), await newPhone()];
    for (const [who, page] of Object.entries({ player, coach })) {
      await page.clock.setSystemTime(later);
      await loadPhone(page, server.url, `${folder}/${who}.json.gz`);
      await page.goto(`${server.url}/app/`);
    }
    await tab(coach, 'Plays').tap();
    await button(coach, /^Untitled play,.*Draft$/).tap();
    await expect(coach.getByTestId('board')).toBeVisible();

    await tab(player, 'Combine').tap();
    await expect(shownText(player, String(facts.overalls.at(-1))).first()).toBeVisible();
    await tab(player, 'Games').tap();
    await expect(button(player, /^vs Sample Unsent.*Pending/)).toBeVisible();
    await tab(player, 'Train').tap();
    await button(player, 'Resume session').first().tap();
    await expect(button(player, 'Finish drill')).toBeVisible();

    server.restore();
    await player.reload();
    await expect
      .poll(() => call('player', `/seasons/${ids.seasonId}/summary`))
      .toMatchObject({ games: facts.season.games + 1 });
    await Promise.all([player.close(), coach.close()]);
    await server.close();
  });
}
