import {
  COLLECTIONS,
  formatCollectionName,
  type CollectionName,
} from '@domain/records/collections';
import { formatCount, formatNumber } from '@domain/text/numberText';
import { formatInstantDate, formatTime } from '@domain/time/timeText';
import { setLocalState, useLocalState } from '@/store/localState';
import { getRecord } from '@/store/records';
import { useAppStore } from '@/store/StoreContext';
import { useStoreValue } from '@/store/useStoreValue';
import { Banner } from '@/ui/Banner';
import { useAction } from '@/ui/hooks/useAction';
import { useAnnouncement } from '@/ui/hooks/useAnnouncement';
import { usePhoneTimeZone } from '@/ui/hooks/useNow';
import { Row } from '@/ui/Row';
import { ScrollBody } from '@/ui/ScrollBody';
import { Section } from '@/ui/Section';
import { HeaderButton, Sheet } from '@/ui/Sheet';
import { EmptyState } from '@/ui/States';
import type { Backup } from '../backup/readBackup';
import { isRestoreUnfinishedState, type RestoredCounts } from '../backup/restoreBackup';
import { useIsAccountPulled } from '../hooks/useIsAccountPulled';

const LEADING_COLLECTIONS: CollectionName[] = [
  'catches',
  'photos',
  'spots',
  'trips',
  'tracks',
  'boats',
];
const DISPLAY_ORDER = [
  ...new Set([...LEADING_COLLECTIONS, ...(Object.keys(COLLECTIONS) as CollectionName[])]),
];

export function UnfinishedRestoreBanner({ message }: { message: string }) {
  const store = useAppStore();
  const isUnfinished = useLocalState(isRestoreUnfinishedState);
  const dismissal = useAction('Couldn’t dismiss this', () =>
    setLocalState(store, isRestoreUnfinishedState, false),
  );
  if (!isUnfinished) return null;
  return (
    <Banner
      severity="warning"
      title="Your last restore didn’t finish"
      message={`${message} Nothing is added twice.`}
      action={{ label: 'Dismiss', onPress: dismissal.runAction }}
    />
  );
}

function formatRecordCount(totalCount: number, newCount: number): string {
  const totalText = formatNumber(totalCount);
  if (newCount === 0) return totalText;
  return newCount === totalCount
    ? `${totalText} new`
    : `${formatNumber(newCount)} new of ${totalText}`;
}

function CollectionRow({ collection, ids }: { collection: CollectionName; ids: string[] }) {
  const newCount = useStoreValue(
    collection,
    (store) => ids.filter((id) => !getRecord(store, collection, id)).length,
  );
  // A photo has no record until it is uploaded, so the records do not show which photos are new.
  const countText = formatRecordCount(ids.length, collection === 'photos' ? 0 : newCount);
  return <Row title={formatCollectionName(collection)} value={countText} />;
}

function listBackupIds({ recordFiles, photos }: Backup, collection: CollectionName): string[] {
  if (collection === 'photos') return photos.map(({ photoId }) => photoId);
  return recordFiles.flatMap((file) => (file.collection === collection ? file.ids : []));
}

type PreviewProps = { fileName: string; backup: Backup; onRestore(): void; onCancel(): void };

export function RestorePreview({ fileName, backup, onRestore, onCancel }: PreviewProps) {
  const timeZone = usePhoneTimeZone();
  const isAccountPulled = useIsAccountPulled();
  const { manifest, missingPhotoCount, hasUnknownData } = backup;
  const dateText = formatInstantDate(manifest.createdAt, timeZone);

  return (
    <Sheet
      title="Backup"
      subtitle={fileName}
      left={<HeaderButton label="Cancel" onPress={onCancel} />}
      right={<HeaderButton label="Restore" variant="primary" onPress={onRestore} />}
      onClose={onCancel}
    >
      <ScrollBody>
        <UnfinishedRestoreBanner message="Tap Restore to add the rest." />
        <Banner
          title={`Made ${dateText}, ${formatTime(manifest.createdAt, timeZone)}`}
          message="Restoring adds what this account lacks, even if you deleted it since. Your newer changes stay, and nothing is removed. It can’t be undone."
        />
        {!isAccountPulled && (
          <Banner
            severity="warning"
            message="This phone is still getting your records. If you restore now, restore again once it has them all, or photos that you had deleted will be missing."
          />
        )}
        {hasUnknownData && (
          <Banner
            severity="warning"
            message="Some details are from a newer Saltmark and will be left out. Update the app, then restore again to add them."
          />
        )}
        {missingPhotoCount > 0 && (
          <Banner
            severity="warning"
            message={`${formatCount(missingPhotoCount, 'photo is', 'photos are')} missing from this backup.`}
          />
        )}
        <Section title="In this backup">
          {DISPLAY_ORDER.map((collection) => {
            const ids = listBackupIds(backup, collection);
            return (
              ids.length > 0 && <CollectionRow key={collection} collection={collection} ids={ids} />
            );
          })}
          {backup.recordFiles.length === 0 && <Row title="No records" />}
        </Section>
      </ScrollBody>
    </Sheet>
  );
}

export function RestoreResult({ counts, onDone }: { counts: RestoredCounts; onDone(): void }) {
  const collections = DISPLAY_ORDER.filter((collection) => counts[collection]);
  const hasChanges = collections.length > 0;
  const title = hasChanges ? 'Backup restored' : 'Nothing to restore';
  useAnnouncement(title);

  return (
    <Sheet title="Backup" right={<HeaderButton label="Done" onPress={onDone} />} onClose={onDone}>
      <ScrollBody>
        <EmptyState
          icon="check"
          color="success"
          title={title}
          message={
            hasChanges
              ? 'It’s on this phone now, and uploads to your account while Saltmark is open and online.'
              : 'This account already has everything in the backup.'
          }
        />
        {hasChanges && (
          <Section title="Added or updated">
            {collections.map((collection) => (
              <Row
                key={collection}
                title={formatCollectionName(collection)}
                value={formatNumber(counts[collection])}
              />
            ))}
          </Section>
        )}
      </ScrollBody>
    </Sheet>
  );
}
