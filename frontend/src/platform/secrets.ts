import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, setItemAsync as keepInKeychain } from 'expo-secure-store';

export { deleteItemAsync, getItemAsync } from 'expo-secure-store';

/** Renewed tokens may arrive just after the phone was locked, and a backup must not sign in a second phone with them. */
export function setItemAsync(key: string, value: string): Promise<void> {
  return keepInKeychain(key, value, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY });
}
