import * as SecureStore from 'expo-secure-store';

const KEY = 'session';

/** Where the session, with its token, is kept. */
export interface SecretStore {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
  /** Reports that another browser tab changed it, until the result is called. */
  watch(listener: () => void): () => void;
}

export const secretStore: SecretStore = {
  read: () => SecureStore.getItemAsync(KEY),
  write: (value) => SecureStore.setItemAsync(KEY, value),
  clear: () => SecureStore.deleteItemAsync(KEY),
  watch: () => () => {},
};
