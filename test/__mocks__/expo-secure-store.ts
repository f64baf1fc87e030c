export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

/** What the Keychain or Keystore holds. */
export const keychain = new Map<string, string>();

function checked(key: string) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
  return key;
}

export async function getItemAsync(key: string) {
  return keychain.get(checked(key)) ?? null;
}

export async function setItemAsync(key: string, value: string) {
  if (typeof value !== 'string') throw new Error('Invalid value provided to SecureStore.');
  keychain.set(checked(key), value);
}

export async function deleteItemAsync(key: string) {
  keychain.delete(checked(key));
}
