import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import type { ApiFactory } from '@/services/api/api-client';
import { createHttpClient } from '@/services/api/http-client';
import { createDeviceSession, keepInSync, runSessions } from '@/services/session/device-session';
import type { ActiveSession, SessionManager, SessionState } from '@/services/session/session-manager';
import type { Work } from '@/services/work/work';

export type Session = Omit<SessionState, 'active'> &
  Pick<SessionManager, 'signIn' | 'signUp' | 'signOut'> &
  Partial<Pick<Work, 'reportError'>>;

const SessionContext = createContext<Session | null>(null);
const SignedInContext = createContext<ActiveSession | null>(null);

/** With no connection a call fails at once, and is not held back to run at some later time. */
function createQueryClient(): QueryClient {
  const failFast = { networkMode: 'always', retry: false } as const;
  return new QueryClient({
    defaultOptions: { queries: { ...failFast, refetchOnReconnect: true }, mutations: failFast },
  });
}

function MemberScope({ active, children }: { active: ActiveSession | null; children: ReactNode }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const work = active?.work;
  useEffect(() => work && keepInSync(work), [work]);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return (
    <SignedInContext value={active}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SignedInContext>
  );
}

interface SessionProviderProps {
  createApi?: ApiFactory;
  children: ReactNode;
}

/** Its children mount afresh for each member, so that nothing on screen passes from one to the next. */
export function SessionProvider({ createApi = createHttpClient, children }: SessionProviderProps): ReactNode {
  const [manager] = useState(() => createDeviceSession(createApi));
  const { active, ...state } = useSyncExternalStore(manager.subscribe, manager.getState);
  const { signIn, signUp, signOut } = manager;
  useEffect(() => runSessions(manager), [manager]);
  return (
    <SessionContext value={{ ...state, signIn, signUp, signOut, reportError: active?.work.reportError }}>
      <MemberScope key={active?.member.uid} active={active}>
        {children}
      </MemberScope>
    </SessionContext>
  );
}

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession needs a SessionProvider');
  return session;
}

/** For the screens behind sign-in. */
export function useSignedIn(): ActiveSession {
  const active = use(SignedInContext);
  if (!active) throw new Error('useSignedIn needs a member who is signed in');
  return active;
}
