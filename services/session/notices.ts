import type { StoredSession } from './stored-session';

// What Sign in tells the member who was last signed in.

function savedHere(waiting: number): string {
  return `${waiting === 1 ? '1 change is' : `${waiting} changes are`} saved on this device`;
}

export function signedOutNotice(waiting: number): string | null {
  return waiting === 0 ? null : `${savedHere(waiting)}, to be sent when the server can be reached.`;
}

export function refusedNotice({ member }: StoredSession, waiting: number): string {
  const unsent = `${savedHere(waiting)}, to be sent when ${member.email} signs in here again.`;
  return `You were signed out. ${waiting === 0 ? 'Sign in again to go on.' : unsent}`;
}

export function removedNotice({ workspaceName }: StoredSession): string {
  return `You were removed from ${workspaceName}. All of your work on this device has reached its supervisors.`;
}
