import * as SecureStore from 'expo-secure-store';

// Keeps the PIN and the token out of iCloud and off a replacement phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readSecret = (key: string) => SecureStore.getItemAsync(key, OPTIONS);

export const writeSecret = (key: string, value: string) => SecureStore.setItemAsync(key, value, OPTIONS);

export const deleteSecret = (key: string) => SecureStore.deleteItemAsync(key, OPTIONS);
