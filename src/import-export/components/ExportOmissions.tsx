import { groupItems } from '@domain/arrays';
import { formatCount } from '@domain/text/numberText';
import { useAnnouncement } from '@/ui/hooks/useAnnouncement';
import { List } from '@/ui/List';
import { Row } from '@/ui/Row';
import { HeaderButton, Sheet } from '@/ui/Sheet';
import { EmptyState } from '@/ui/States';
import type { Omission } from '../exporting/exportJob';

const ITEM_ICONS = { photo: 'image-off', track: 'map-marker-path', record: 'file-alert' } as const;

type Props = { omissions: Omission[]; onRetry(): void; onDone(): void };

/** Lists what a finished export lacks. */
export function ExportOmissions({ omissions, onRetry, onDone }: Props) {
  const countTexts = Array.from(
    groupItems(omissions, ({ itemType }) => itemType),
    ([itemType, { length }]) => formatCount(length, itemType),
  );
  const title = `Exported without ${countTexts.join(' and ')}`;
  useAnnouncement(title);

  return (
    <Sheet title="Export" right={<HeaderButton label="Done" onPress={onDone} />} onClose={onDone}>
      <List
        data={omissions}
        ListHeaderComponent={
          <EmptyState
            icon="alert"
            color="warning"
            title={title}
            message="Everything else is in the file. Keep any older export that has these."
            action={{ label: 'Export Again', onPress: onRetry }}
          />
        }
        renderItem={({ item }) => (
          <Row
            icon={ITEM_ICONS[item.itemType]}
            iconColor="warning"
            title={item.title}
            subtitle={item.text}
          />
        )}
      />
    </Sheet>
  );
}
