import { z } from 'zod';
import { code, timestampSchema } from '../model/fields';
import { memberSchema } from '../model/member';

const EMAIL_RULE = 'Enter an email address, such as name@example.com';
const email = z.string(EMAIL_RULE).trim().toLowerCase().max(254, EMAIL_RULE).pipe(z.email(EMAIL_RULE));
const password = z.string('Enter a password').max(200, 'A password can have at most 200 characters');
export const newPasswordSchema = password.min(8, 'A password needs at least 8 characters');

export const loginSchema = z.object({ email, password: password.min(1, 'Enter your password') });
export type Login = z.infer<typeof loginSchema>;

export const signupSchema = z
  .object({
    email,
    password: newPasswordSchema,
    displayName: code('Name').optional(),
    workspaceName: code('Workspace name').optional(),
    inviteCode: code('Invite code').optional(),
  })
  .refine((body) => (body.workspaceName === undefined) !== (body.inviteCode === undefined), {
    path: ['workspaceName'],
    error: 'Give either a workspace name or an invite code',
  });
export type Signup = z.infer<typeof signupSchema>;

export const accountSchema = z.object({
  member: memberSchema,
  workspaceName: z.string(),
  serverTime: timestampSchema,
});
export type Account = z.infer<typeof accountSchema>;

export const signedInSchema = accountSchema.extend({ token: z.string() });
export type SignedIn = z.infer<typeof signedInSchema>;

export const profileSchema = z.object({ displayName: code('Name') });
export type Profile = z.infer<typeof profileSchema>;

export const passwordChangeSchema = z.object({
  currentPassword: password.min(1, 'Enter your current password'),
  newPassword: newPasswordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

/** How phones reach a server that makes its own certificates. */
export const localNetworkSchema = z.object({
  appUrl: z.string(),
  /** The plain HTTP page from which a phone installs the root certificate. */
  setupUrl: z.string(),
  /** The root certificate's SHA-256. */
  fingerprint: z.string(),
});
export type LocalNetwork = z.infer<typeof localNetworkSchema>;

export const teamSchema = z.object({
  inviteCode: z.string(),
  members: z.array(memberSchema),
  /** The workspace has one member, and no tasks, items or locations, so it can be left. */
  empty: z.boolean(),
  localNetwork: localNetworkSchema.optional(),
});
export type Team = z.infer<typeof teamSchema>;
