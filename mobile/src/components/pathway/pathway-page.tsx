import type { Pathway } from '@gainline/shared/pathway/pathway';
import type { ReactElement } from 'react';
import { usePathway } from '@/api/pathway';
import { Banner } from '@/components/ui/banner';
import { Screen } from '@/components/ui/screen';
import { ScreenChrome } from '@/components/ui/screen-chrome';
import type { HeaderProps } from '@/components/ui/screen-header';
import { EmptyState, ErrorState, LoadingState } from '@/components/ui/states';

interface Props {
  /** For the screen that stands in while there is no pathway to show. */
  header: HeaderProps;
  children: (pathway: Pathway, refresh: () => Promise<unknown>) => ReactElement;
}

/** Draws its child's screen only while the server says that the pathway is shared. */
export function PathwayPage({ header, children }: Props): ReactElement {
  const { data: pathway, error, refetch } = usePathway();
  const refresh = () => refetch();

  if (pathway) {
    const unreadCount = pathway.notifications.filter(({ read }) => !read).length;
    const notice = error && (
      <Banner
        flush
        tone="warning"
        icon="cloud-offline-outline"
        message="This may be out of date."
        action={{ label: 'Try again', onPress: refresh }}
      />
    );
    return (
      <ScreenChrome unreadCount={unreadCount} notice={notice}>
        {children(pathway, refresh)}
      </ScreenChrome>
    );
  }
  return (
    <Screen {...header} onRefresh={refresh}>
      {error ? (
        <ErrorState message={error.message} onRetry={refresh} />
      ) : pathway === null ? (
        <EmptyState
          icon="lock-closed-outline"
          title="Not shared"
          message="Your coach is not sharing your pathway at the moment. Ask them to turn it on."
          action={{ label: 'Check again', icon: 'refresh', onPress: refresh }}
        />
      ) : (
        <LoadingState label="Loading your pathway" />
      )}
    </Screen>
  );
}
