/** A phone's bundle is one file, so there is nothing to fetch first. */
export function importLazily<Module>(importModule: () => Promise<Module>): Promise<Module> {
  return importModule();
}
