let loading: Promise<void> | undefined;

/** Metro puts what lazy screens share into one script. The build keeps it out of start-up and leaves its address. */
function loadSharedCode(): Promise<void> {
  loading ??= new Promise<void>((resolve, reject) => {
    const src = document.querySelector<HTMLMetaElement>('meta[name="shared-code"]')?.content;
    // The development server does not split the bundle this way.
    if (!src) return resolve();
    document.head.append(Object.assign(document.createElement('script'), { src, onload: resolve, onerror: reject }));
  }).catch((error: unknown) => {
    loading = undefined;
    throw error;
  });
  return loading;
}

export function importLazily<Module>(importModule: () => Promise<Module>): Promise<Module> {
  return loadSharedCode().then(importModule);
}
