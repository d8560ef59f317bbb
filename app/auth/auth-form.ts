import { code } from '@warehouse/core/model/fields';
import { loginSchema, newPasswordSchema } from '@warehouse/core/wire/accounts';
import { Platform } from 'react-native';
import { z } from 'zod';
import { serverUrlSchema } from '@/services/session/server-url';

/** The web app uses its own origin. */
export const ASKS_FOR_SERVER = Platform.OS !== 'web';

const unused = z.string().transform(() => undefined);
const name = z
  .string()
  .transform((text) => text.trim() || undefined)
  .pipe(code('Name').optional());

const signIn = loginSchema.extend({
  way: z.literal('signIn'),
  serverUrl: ASKS_FOR_SERVER ? serverUrlSchema : z.string(),
  displayName: unused,
  workspaceName: unused,
  inviteCode: unused,
});
const signUp = signIn.extend({ password: newPasswordSchema, displayName: name });

export const authFormSchema = z.discriminatedUnion('way', [
  signIn,
  signUp.extend({ way: z.literal('create'), workspaceName: code('Workspace name') }),
  signUp.extend({ way: z.literal('join'), inviteCode: code('Invite code') }),
]);
