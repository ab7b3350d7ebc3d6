import sharp from 'sharp';
import { seedDemo } from './seed.ts';
import { withApp } from '../bench/support/app.ts';

// Makes the README's picture from the demo.
await withApp(async ({ server, phoneOf }) => {
  const demo = await seedDemo(server);
  const team = `teams/${demo.teamId}`;
  const screens = [
    [demo.player, ['train', 'card', 'drills/elbow-to-elbow']],
    [demo.coach, [`${team}/lineup`, `${team}/board/${demo.playIds[0]}`]],
  ] as const;
  const shots: Buffer[] = [];
  for (const [person, paths] of screens) {
    const page = await phoneOf(person);
    for (const path of paths) {
      await page.goto(`${server.url}/app/${path}`);
      await page.waitForTimeout(6000);
      shots.push(await page.screenshot());
    }
  }
  const join = { across: shots.length, shim: 12, background: '#CBD5E1' };
  await sharp(shots, { join }).png({ palette: true }).toFile('docs/screens.png');
});
