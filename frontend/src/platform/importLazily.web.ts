import { whenIdle } from './idle';

let sharedCode: Promise<unknown> | undefined;

/** Metro puts what lazy screens share into one script. The build keeps it out of start-up and leaves its address. */
async function loadSharedCode(): Promise<unknown> {
  const src = document.querySelector<HTMLMetaElement>('meta[name="shared-code"]')?.content;
  // The development server does not split the bundle this way.
  if (!src) return;
  // The first screen is drawn first.
  await whenIdle();
  return new Promise((onload, onerror) =>
    document.head.append(Object.assign(document.createElement('script'), { src, onload, onerror })),
  );
}

export async function importLazily<Module>(importModule: () => Promise<Module>): Promise<Module> {
  await (sharedCode ??= loadSharedCode().catch((error: unknown) => {
    sharedCode = undefined;
    throw error;
  }));
  return importModule();
}
