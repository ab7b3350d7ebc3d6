import { observable } from '@/observable';
import { deleteItemAsync, getItemAsync, setItemAsync } from '@/platform/secrets';
import type { Credentials } from './client';

const KEY = 'credentials';

export const credentials = observable<Credentials | null>(null);

export async function restoreCredentials(): Promise<void> {
  credentials.set(JSON.parse((await getItemAsync(KEY)) ?? 'null') as Credentials | null);
}

export async function keepCredentials(next: Credentials | null): Promise<void> {
  credentials.set(next);
  await (next ? setItemAsync(KEY, JSON.stringify(next)) : deleteItemAsync(KEY));
}
