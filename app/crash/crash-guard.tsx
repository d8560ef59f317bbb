import type { PropsWithChildren, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { COLUMN } from '@/constants/layout';
import { useSession } from '@/context/session-context';
import { themedStyles } from '@/context/theme-context';

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const styles = useStyles();
  const { status, signOut } = useSession();
  const signedIn = status === 'signedIn';
  return (
    <SafeAreaView style={styles.ground}>
      <ScrollView role="alert" contentContainerStyle={styles.content}>
        <EmptyState
          icon="warning"
          tone="caution"
          title="This screen stopped working"
          message="What you confirmed and counted is saved on this device."
        >
          <Button label={signedIn ? 'Back to tasks' : 'Try again'} onPress={() => resetErrorBoundary()} />
          {signedIn && <Button label="Sign out" kind="plain" onPress={() => void signOut()} />}
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

/** When a screen throws, this shows a way back in its place, and has the error sent to the server's log. */
export function CrashGuard({ children }: PropsWithChildren): ReactNode {
  const { status, reportError } = useSession();
  return (
    <ErrorBoundary
      FallbackComponent={CrashScreen}
      resetKeys={[status]}
      onError={(error, { componentStack }) => reportError?.(error, componentStack ?? '')}
    >
      {children}
    </ErrorBoundary>
  );
}

const useStyles = themedStyles((colors) => ({
  ground: { flex: 1, backgroundColor: colors.ground },
  content: { ...COLUMN, flexGrow: 1, justifyContent: 'center' },
}));
