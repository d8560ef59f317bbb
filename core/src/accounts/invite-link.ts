export interface Invite {
  serverUrl: string;
  inviteCode: string;
}

/** The code is in the fragment, which a browser sends to no server and so to no log. */
export function inviteLink({ serverUrl, inviteCode }: Invite): string {
  return `${serverUrl}/#invite=${inviteCode}`;
}

/** Reads a link that was opened or scanned. */
export function readInviteLink(text: string): Invite | null {
  const [, serverUrl, inviteCode] = /(https?:\/\/[^\s/#]+)\/#invite=(\w+)\s*$/i.exec(text) ?? [];
  return serverUrl && inviteCode ? { serverUrl, inviteCode } : null;
}
