import { members, PASSWORD, SERVER_URL } from '@/services/api/test/memory-server';
import { deviceStore } from '@/services/storage/device-store';
import { encode } from '@/services/storage/versioned';
import { secretStore } from '../secret-store';

/** Empties the device and stores a session, so that a `SessionProvider` on `server.createApi` starts signed in. */
export async function storeSignIn(server, { email } = members.operator) {
  await deviceStore.remove(await deviceStore.keys());
  const signedIn = await server.createApi({}).signIn({ email, password: PASSWORD });
  await secretStore.write(encode({ ...signedIn, serverUrl: SERVER_URL }));
}
