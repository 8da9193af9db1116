import { router } from 'expo-router';
import { formatCount, formatNumber } from '@domain/text/numberText';
import { showRegion } from '@/map/camera';
import { getHomeCamera } from '@/map/homeCamera';
import { fitRegionToPositions } from '@/map/regions';
import { useAppStore } from '@/store/StoreContext';
import { Button } from '@/ui/Button';
import { HeaderButton } from '@/ui/HeaderBar';
import { useAnnouncement } from '@/ui/hooks/useAnnouncement';
import { ScrollBody } from '@/ui/ScrollBody';
import { Sheet } from '@/ui/Sheet';
import { EmptyState } from '@/ui/States';
import type { ImportPlan } from '../importing/planImport';

function describeSkippedEntries({ duplicates, invalidEntries }: ImportPlan): string {
  const counts = [
    duplicates.length > 0 && formatCount(duplicates.length, 'duplicate'),
    invalidEntries.length > 0 && `${formatCount(invalidEntries.length, 'waypoint')} with a problem`,
  ].filter(Boolean);
  return counts.length > 0 ? `Skipped ${counts.join(' and ')}.` : 'No waypoints were skipped.';
}

type Props = {
  plan: ImportPlan;
  savedCount: number;
  onResume(): void;
  onUndo(): void;
  onDone(): void;
};

export function ImportResult({ plan, savedCount, onResume, onUndo, onDone }: Props) {
  const store = useAppStore();
  const spots = plan.newSpots;
  const isComplete = savedCount === spots.length;
  const totalText = `${formatCount(spots.length, 'spot')} imported`;
  const title = isComplete ? totalText : `${formatNumber(savedCount)} of ${totalText}`;
  useAnnouncement(title);

  function showOnMap() {
    const region = fitRegionToPositions(spots);
    if (region) showRegion(getHomeCamera(store), region);
    router.dismissTo('/');
  }

  return (
    <Sheet title="Import" right={<HeaderButton label="Done" onPress={onDone} />} onClose={onDone}>
      <ScrollBody>
        {isComplete ? (
          <EmptyState
            icon="check"
            color="success"
            title={title}
            message={describeSkippedEntries(plan)}
            action={{ label: 'Show on Map', onPress: showOnMap }}
          />
        ) : (
          <EmptyState
            icon="pause"
            color="warning"
            title={title}
            message="Continue now, or choose the same file later. Nothing is added twice."
            action={{ label: 'Import the Rest', onPress: onResume }}
          />
        )}
        <Button label="Undo Import" variant="plain" onPress={onUndo} />
      </ScrollBody>
    </Sheet>
  );
}
