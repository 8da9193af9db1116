import { EmptyState, ErrorState, LoadingState } from '@/ui/States';
import type { NoticesStatus } from '../noticeCache';

export function NoticesUnavailable({
  status,
  onRetry,
}: {
  status: NoticesStatus;
  onRetry(): void;
}) {
  if (status === 'loading') return <LoadingState label="Loading notices…" />;
  return status === 'offline' ? (
    <ErrorState
      title="Offline – notices unavailable"
      message="This district’s current notices aren’t saved on this phone. They’ll load when you have a signal."
      onRetry={onRetry}
    />
  ) : (
    <ErrorState
      title="Couldn’t load notices"
      message="There may be notices in force. Try again in a few minutes."
      onRetry={onRetry}
    />
  );
}

export function NoCurrentNotices() {
  return (
    <EmptyState
      icon="bullhorn"
      color="notices"
      title="No current notices"
      message="Nothing from the last update is still in force. Refresh before you leave the dock."
    />
  );
}

export function NoMatchingNotices({ onShowAll }: { onShowAll(): void }) {
  return (
    <EmptyState
      icon="magnify"
      title="No matching notices"
      message="Try fewer words or another kind."
      action={{ label: 'Show All', onPress: onShowAll }}
    />
  );
}
