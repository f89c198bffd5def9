import type { ProgramOverview } from '@gainline/shared/admin/program-overview';
import { useEffect, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useProgramOverview } from '@/api/admin';
import { ApiError } from '@/api/call-server';
import { Screen } from '@/components/ui/screen';
import { EmptyState, ErrorState, LoadingState } from '@/components/ui/states';
import { useMe } from '@/hooks/store/use-me';
import { useSession } from '@/lib/session';

interface Props {
  title: string;
  children: (program: ProgramOverview) => ReactElement;
}

/** Draws its child's screen for an admin in a browser, once the program has loaded. */
export function AdminPage(props: Props): ReactElement {
  const server = useSession(({ device }) => device?.server);
  if (Platform.OS === 'web') return <LoadedPage {...props} />;
  return (
    <Screen title={props.title}>
      <EmptyState
        icon="desktop-outline"
        title="Admin is on the web"
        message={`Open ${server}/admin in a browser, and sign in with the same e-mail and password.`}
      />
    </Screen>
  );
}

function LoadedPage({ title, children }: Props): ReactElement {
  const me = useMe();
  const { data: program, error, refetch } = useProgramOverview();
  useEffect(() => {
    // An earlier refusal no longer holds for someone who has just been made an admin.
    if (me.isAdmin) void refetch({ cancelRefetch: false });
  }, [me.isAdmin, refetch]);

  // Either can be the first to learn of a demotion. Before the first sync, only the server knows.
  const isRefused = error instanceof ApiError && error.code === 'forbidden';
  const isAdmin = !isRefused && (me.isAdmin || !me.name);
  if (program && isAdmin) return children(program);
  return (
    <Screen title={title}>
      {isAdmin ? (
        error ? (
          <ErrorState message={error.message} onRetry={refetch} />
        ) : (
          <LoadingState />
        )
      ) : (
        <EmptyState
          icon="lock-closed-outline"
          title="For admins only"
          message="Ask your program's admin to change accounts, teams or squads."
        />
      )}
    </Screen>
  );
}
