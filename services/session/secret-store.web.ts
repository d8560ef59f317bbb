import { deviceStore } from '@/services/storage/device-store';
import type { SecretStore } from './secret-store';
import { secretsIn } from './secrets-in-store';

export const secretStore: SecretStore = secretsIn(deviceStore, 'session');
export const endedSecretStore: SecretStore = secretsIn(deviceStore, 'ended-sessions');
