import { findLogin, setPassword } from '../accounts/queries';
import { hashPassword, readableCode } from '../accounts/secrets';
import type { Settings } from '../settings';
import { withExistingDatabase } from './existing-database';

/** The password is made here, so that it never stands in a shell's history. */
export function resetPassword(settings: Settings, email: string): Promise<void> {
  return withExistingDatabase(settings, async ({ db }) => {
    const login = await findLogin(db, email.trim().toLowerCase());
    if (!login) throw new Error(`No member has the email ${email}`);
    const password = readableCode(14).toLowerCase();
    await setPassword(db, login.member, await hashPassword(password));
    console.log(`New password for ${login.member.email}: ${password}`);
  });
}
