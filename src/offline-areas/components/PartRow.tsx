import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { PART_NAMES, type PartId } from '../areaParts';
import { getPartStatus } from '../areaStatus';
import { formatFileSize, formatProgress } from '../areaText';
import type { AreaPart } from '../offlineAreas';

type Props = { part: AreaPart; isDownloading: boolean; isAreaOutdated: boolean };

/** These are as good after a week as on the day of their download. */
const STATIC_PART_IDS: readonly PartId[] = ['tides', 'stationCurrents', 'depth'];

function getPartAppearance({ part, isDownloading, isAreaOutdated }: Props) {
  const status = getPartStatus(part);
  const hasAged = isAreaOutdated && !isDownloading && !STATIC_PART_IDS.includes(part.id);
  if (status === 'complete' && hasAged) {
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

export function PartRow(props: Props) {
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
