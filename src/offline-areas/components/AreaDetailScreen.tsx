import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { useCorrectedNow } from '@/ui/hooks/useNow';
import { MissingRecord } from '@/ui/navigation/MissingRecord';
import { ScrollBody } from '@/ui/ScrollBody';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { isAreaOutdated } from '../areaStatus';
import { BASE_MAP_NOTE, formatAreaSummary, getWarning } from '../areaText';
import { useArea } from '../hooks/useArea';
import { useAreaDownload } from '../hooks/useAreaDownload';
import type { OfflineArea } from '../offlineAreas';
import { AreaActions } from './AreaActions';
import { AreaProgress } from './AreaProgress';
import { PartRow } from './PartRow';

const DOWNLOAD_NOTE =
  'Each part works offline as soon as it’s saved. Satellite images can take half an hour or more.';

function AreaDetail({ area }: { area: OfflineArea }) {
  const nowMs = useCorrectedNow();
  const { status, button } = useAreaDownload(area);
  const isDownloading = status === 'downloading';
  const warning = getWarning(area, status, nowMs);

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
