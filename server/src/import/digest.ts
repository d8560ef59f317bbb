import { createHash } from 'node:crypto';

/** A short id for something of a workspace that is known by a long text, such as a file's headers. */
export function digestOf(workspaceId: string, text: string): string {
  return createHash('sha256').update(`${workspaceId}\n${text}`).digest('base64url').slice(0, 22);
}
