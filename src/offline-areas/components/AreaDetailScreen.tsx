import { router } from 'expo-router';
import { showRegion } from '@/map/camera';
import { getHomeCamera } from '@/map/homeCamera';
import { fitRegionToPositions } from '@/map/regions';
import { useAppStore } from '@/store/StoreContext';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { confirmDeletion } from '@/ui/dialogs';
import { useAction } from '@/ui/hooks/useAction';
import { useCorrectedNow } from '@/ui/hooks/useNow';
import { Icon } from '@/ui/Icon';
import { MissingRecord } from '@/ui/navigation/NotFound';
import { closeScreen } from '@/ui/navigation/presentation';
import { Row } from '@/ui/Row';
import { ScrollBody } from '@/ui/ScrollBody';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { deleteArea } from '../areaActions';
import { listOutlinePoints } from '../areaBounds';
import { PART_NAMES, type PartId } from '../areaParts';
import { getPartStatus, isAreaOutdated } from '../areaStatus';
import {
  BASE_MAP_NOTE,
  formatAreaSummary,
  formatFileSize,
  formatProgress,
  formatWarning,
} from '../areaText';
import { useArea, type AreaPart, type OfflineArea } from '../offlineAreas';
import { AreaProgress, useAreaDownload } from './AreaRow';

const DOWNLOAD_NOTE = 'Each part works offline as soon as it’s saved.';

const DELETION_MESSAGE = 'Its downloads are removed from this phone. Your spots and catches stay.';

function AreaActions({ area: { id, name, bounds } }: { area: OfflineArea }) {
  const store = useAppStore();

  const deletion = useAction('Couldn’t delete the area', async () => {
    if (!(await confirmDeletion(store.services.dialogs, name, DELETION_MESSAGE))) return;
    closeScreen();
    await deleteArea(store, id);
  });

  function showOnMap() {
    showRegion(getHomeCamera(store), fitRegionToPositions(listOutlinePoints(bounds))!);
    router.dismissTo('/');
  }

  return (
    <Section>
      <Row icon="map" title="Show on Map" onPress={showOnMap} />
      <Row
        icon="pencil"
        title="Rename"
        onPress={() => router.navigate(`/offline-areas/edit?id=${id}`)}
      />
      <Row
        icon="trash-can-outline"
        iconColor="danger"
        title="Delete Area"
        titleColor="danger"
        onPress={deletion.runAction}
      />
    </Section>
  );
}

type PartProps = { part: AreaPart; isDownloading: boolean; isAreaOutdated: boolean };

/** These are as good after a week as on the day of their download. */
const STATIC_PART_IDS: readonly PartId[] = ['tides', 'stationCurrents', 'depth'];

function getPartAppearance({ part, isDownloading, isAreaOutdated }: PartProps) {
  const status = getPartStatus(part);
  const isStale = isAreaOutdated && !isDownloading && !STATIC_PART_IDS.includes(part.id);
  if (status === 'complete' && isStale) {
    return { icon: 'history', color: 'warning', text: 'Out of date' } as const;
  }
  if (status === 'complete') {
    return {
      icon: 'check-circle',
      color: 'success',
      text: formatFileSize(part.sizeBytes),
    } as const;
  }
  if (isDownloading) {
    return { icon: 'progress-download', color: 'action', text: formatProgress([part]) } as const;
  }
  if (status === 'outdated')
    return { icon: 'history', color: 'warning', text: 'Not updated' } as const;
  const text = part.savedCount > 0 ? 'Partly saved' : 'Missing';
  return { icon: 'alert-circle', color: 'warning', text } as const;
}

function PartRow(props: PartProps) {
  const { icon, color, text } = getPartAppearance(props);
  const name = PART_NAMES[props.part.id];
  return (
    <Row
      leading={<Icon name={icon} color={color} />}
      title={name}
      value={text}
      accessibilityLabel={`${name}, ${text}`}
    />
  );
}

function AreaDetail({ area }: { area: OfflineArea }) {
  const nowMs = useCorrectedNow();
  const { status, button } = useAreaDownload(area);
  const isDownloading = status === 'downloading';
  const warning = formatWarning(area, status, nowMs);

  return (
    <Sheet
      title={area.name}
      subtitle={formatAreaSummary(area, status, nowMs)}
      toolbar={isDownloading && <AreaProgress area={area} />}
    >
      <ScrollBody>
        {!!warning && <Banner severity="warning" message={warning} />}
        <Button {...button} variant={area.download ? 'secondary' : 'primary'} />
        <AreaActions area={area} />
        {area.parts.length > 0 && (
          <Section title="On this phone" footer={isDownloading ? DOWNLOAD_NOTE : BASE_MAP_NOTE}>
            {area.parts.map((part) => (
              <PartRow
                key={part.id}
                part={part}
                isDownloading={isDownloading}
                isAreaOutdated={isAreaOutdated(area, nowMs)}
              />
            ))}
          </Section>
        )}
      </ScrollBody>
    </Sheet>
  );
}

export function AreaDetailScreen({ id }: { id: string }) {
  const area = useArea(id);
  return area ? <AreaDetail area={area} /> : <MissingRecord recordType="area" />;
}
