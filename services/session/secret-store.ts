import * as SecureStore from 'expo-secure-store';

/** Where a record with a token is kept. */
export interface SecretStore {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
  /** Reports that another browser tab changed it, until the result is called. */
  watch(listener: () => void): () => void;
}

function inKeychain(key: string): SecretStore {
  return {
    read: () => SecureStore.getItemAsync(key),
    write: (value) => SecureStore.setItemAsync(key, value),
    clear: () => SecureStore.deleteItemAsync(key),
    watch: () => () => {},
  };
}

export const secretStore: SecretStore = inKeychain('session');
export const endedSecretStore: SecretStore = inKeychain('ended-sessions');
