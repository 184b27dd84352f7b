import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

/** A key may hold letters, digits, ".", "-" and "_". */
export function getSecret(key: string): Promise<string | null> {
  return getItemAsync(key);
}

export function setSecret(key: string, value: string): Promise<void> {
  return setItemAsync(key, value);
}

export function removeSecret(key: string): Promise<void> {
  return deleteItemAsync(key);
}
