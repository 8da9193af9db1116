import { getDescriptor } from '@domain/records/collections';
import type { RecordContent } from '@domain/records/documents';
import type { RecordReference } from '@domain/records/relations';
import { formatCount, formatNumber } from '@domain/text/numberText';
import { formatDateTime } from '@domain/time/timeText';
import { UploadFailureBanner } from '@/photos/components/UploadStatus';
import { retryAllUploads, useUploadCounts } from '@/photos/photoQueue';
import type { FailureKind } from '@/store/errors';
import { useAppStore } from '@/store/StoreContext';
import { syncNow } from '@/store/sync/syncNow';
import { useSyncStatus } from '@/store/sync/syncStatus';
import { useRecord } from '@/store/useRecords';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { useAction } from '@/ui/hooks/useAction';
import { useCorrectedNow, usePhoneTimeZone } from '@/ui/hooks/useNow';
import { Row } from '@/ui/Row';
import { FormBody } from '@/ui/ScrollBody';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { renewSignIn } from '../signIn';
import { summarizeSyncStatus } from '../syncStatusText';
import { ReauthenticationForm } from './ReauthenticationForm';

const MAX_REJECTED_ROW_COUNT = 30;

const FAILURE_MESSAGES: Record<FailureKind, string> = {
  offline: 'There’s no connection. Your changes are safe on this phone and sync when it’s back.',
  signInExpired:
    'Your sign-in has expired. Your changes are safe on this phone and sync once you sign in again.',
  storageFull: 'Free up some space on this phone, then sync again.',
  rateLimited:
    'The server is busy. Your changes are safe on this phone, and Saltmark keeps trying.',
  quotaExceeded: 'Your account is full. Your changes are safe on this phone.',
  rejected:
    'The server refused to sync. Your changes are safe on this phone. Check for an app update.',
  serverError:
    'The problem is with Saltmark’s server, not your signal. Your changes are safe on this phone, and Saltmark keeps trying.',
  unexpected:
    'Something went wrong in the app. Your changes are safe on this phone, and Saltmark keeps trying.',
};

const LARGE_RECORD_FAILURE_MESSAGES: Record<FailureKind, string> = {
  ...FAILURE_MESSAGES,
  offline:
    'The signal was too weak for a trip’s track. Your other records are syncing, and Saltmark keeps trying.',
};

function RejectedRecordRow({ collection, id }: RecordReference) {
  const record: RecordContent | undefined = useRecord(collection, id);
  const { typeName, nameField } = getDescriptor(collection);
  if (!record) return <Row title={typeName} value="Deleted" />;
  const name = nameField && record[nameField];
  return name ? <Row title={String(name)} value={typeName} /> : <Row title={typeName} />;
}

export function SyncScreen() {
  const store = useAppStore();
  const status = useSyncStatus();
  const uploadCounts = useUploadCounts();
  const nowMs = useCorrectedNow();
  const { failure, largeRecordFailure, lastSyncedAt, rejectedRecords, unreadableCount } = status;
  const isSignInExpired = failure === 'signInExpired';
  const timeZone = usePhoneTimeZone();
  const automaticCount = status.pendingCount - status.pendingEditCount;
  const hiddenRowCount = rejectedRecords.length - MAX_REJECTED_ROW_COUNT;
  const sync = useAction('Couldn’t sync', () => {
    // Not awaited, so that the button works again while a track is still being transferred.
    void syncNow(store);
    return retryAllUploads(store);
  });

  return (
    <Sheet title="Sync" subtitle={summarizeSyncStatus(status, uploadCounts).title}>
      <FormBody>
        {failure && (
          <Banner
            severity={failure === 'offline' ? 'info' : 'warning'}
            message={FAILURE_MESSAGES[failure]}
          />
        )}
        {!failure && largeRecordFailure && (
          <Banner severity="warning" message={LARGE_RECORD_FAILURE_MESSAGES[largeRecordFailure]} />
        )}
        {isSignInExpired && (
          <ReauthenticationForm
            submitLabel="Sign In Again"
            onSubmit={(credential) => renewSignIn(store, credential)}
          />
        )}
        <UploadFailureBanner />
        {unreadableCount > 0 && (
          <Banner
            message={`Update Saltmark to see ${formatCount(unreadableCount, 'record')} saved by a newer version.`}
          />
        )}
        <Section footer="Everything is saved on this phone first, then copied to your account.">
          <Row title="Changes waiting" value={formatNumber(status.pendingEditCount)} />
          <Row
            title="Photos waiting"
            value={formatNumber(uploadCounts.pending + uploadCounts.failed)}
          />
          {automaticCount > 0 && (
            <Row title="Tracks and details waiting" value={formatNumber(automaticCount)} />
          )}
          <Row
            title="Last synced"
            value={lastSyncedAt === null ? 'Never' : formatDateTime(lastSyncedAt, timeZone, nowMs)}
          />
        </Section>
        {!isSignInExpired && (
          <Button
            label="Sync Now"
            icon="sync"
            isPending={status.isSyncing}
            onPress={sync.runAction}
          />
        )}
        {rejectedRecords.length > 0 && (
          <Section
            title="Not accepted"
            footer="These changes couldn’t be sent. They stay on this phone, and Saltmark keeps trying. Check for an app update."
          >
            {rejectedRecords.slice(0, MAX_REJECTED_ROW_COUNT).map(({ collection, id }) => (
              <RejectedRecordRow key={`${collection}/${id}`} collection={collection} id={id} />
            ))}
            {hiddenRowCount > 0 && <Row title={`And ${formatNumber(hiddenRowCount)} more`} />}
          </Section>
        )}
      </FormBody>
    </Sheet>
  );
}
