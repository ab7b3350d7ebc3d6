import { readFileSync, writeFileSync } from 'node:fs';
import { gunzipSync, gzipSync } from 'node:zlib';
import type { Page } from '@playwright/test';

/** A page of the app's origin on which the app does not run, so that it holds none of its files. */
const besideTheApp = (page: Page, url: string) => page.goto(`${url}/docs/json`);

/** Writes all that the app keeps in this browser: SQLite's files, stored reads, the tokens and the preferences. */
export async function savePhone(page: Page, url: string, file: string) {
  await besideTheApp(page, url);
  const stored = await page.evaluate(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    const files = {};
    for await (const [name, handle] of folder) {
      files[name] = new Uint8Array(await (await handle.getFile()).arrayBuffer()).toBase64();
    }
    const reads = [];
    for (const name of (await caches.keys()).filter((key) => key.startsWith('reads-'))) {
      const cache = await caches.open(name);
      for (const request of await cache.keys()) {
        reads.push({ name, path: new URL(request.url).pathname, text: await (await cache.match(request)).text() });
      }
    }
    return { files, reads, localStorage: { ...localStorage } };
  });
  writeFileSync(file, gzipSync(JSON.stringify(stored), { level: 9 }));
}

export async function loadPhone(page: Page, url: string, file: string) {
  await besideTheApp(page, url);
  await page.evaluate(
    async (stored) => {
      Object.assign(localStorage, stored.localStorage);
      for (const { name, path, text } of stored.reads) await (await caches.open(name)).put(path, new Response(text));
      const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite', { create: true });
      for (const [name, base64] of Object.entries(stored.files)) {
        const writer = await (await folder.getFileHandle(name, { create: true })).createWritable();
        await writer.write(Uint8Array.fromBase64(base64));
        await writer.close();
      }
    },
    JSON.parse(gunzipSync(readFileSync(file)).toString()),
  );
}
