// A browser has no keychain.

export const readSecret = async (key: string) => localStorage.getItem(key);

export const writeSecret = async (key: string, value: string) => localStorage.setItem(key, value);

export const deleteSecret = async (key: string) => localStorage.removeItem(key);
