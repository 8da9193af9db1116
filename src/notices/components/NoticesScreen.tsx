import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { z } from 'zod';
import {
  DISTRICT_IDS,
  DISTRICTS,
  findDistrictId,
  getBroadcastSearchUrl,
  type DistrictId,
} from '@domain/notices/districts';
import { listActiveNotices } from '@domain/notices/notice';
import { joinText } from '@domain/text/joinText';
import type { ConditionsRequest } from '@/conditions/cache/conditionsState';
import { useConditions } from '@/conditions/cache/useConditions';
import { defineLocalState, setLocalState, useLocalState } from '@/store/localState';
import { useProfile } from '@/store/profile';
import { useAppStore } from '@/store/StoreContext';
import { Banner } from '@/ui/Banner';
import { IconButton } from '@/ui/Button';
import { Chip, Chips } from '@/ui/Chips';
import { useAction, useOpenWebPage } from '@/ui/hooks/useAction';
import { useCorrectedNow } from '@/ui/hooks/useNow';
import { ListHeader } from '@/ui/List';
import { OptionPicker } from '@/ui/OptionPicker';
import { Sheet } from '@/ui/Sheet';
import { EmptyState, ErrorState, LoadingState } from '@/ui/States';
import { SearchField } from '@/ui/TextInput';
import { formatGaps, formatMissingIssuers, formatUpdateStatus } from '../feedStatusText';
import {
  FILTER_LABELS,
  filterNotices,
  isNearPosition,
  listFilters,
  type NoticeFilter,
} from '../noticeFilters';
import { NoticeList } from './NoticeList';

const DISTRICT_OPTIONS = DISTRICT_IDS.map((id) => ({
  value: id,
  label: DISTRICTS[id].name,
  subtitle: DISTRICTS[id].coast,
}));

type SheetProps = { districtId: DistrictId; onChangeDistrict(): void };

const isNearHomeState = defineLocalState({
  name: 'noticesNearHome',
  scope: 'user',
  schema: z.boolean(),
  defaultValue: false,
});

function NoticesUnavailable({ status, retry }: Pick<ConditionsRequest, 'status' | 'retry'>) {
  if (status === 'loading') return <LoadingState label="Loading notices…" />;
  return status === 'offline' ? (
    <ErrorState
      title="Offline – notices unavailable"
      message="This district’s current notices aren’t saved on this phone. They’ll load when you have a signal."
      onRetry={retry}
    />
  ) : (
    <ErrorState
      title="Couldn’t load notices"
      message="There may be notices in force. Try again in a few minutes."
      onRetry={retry}
    />
  );
}

function DistrictSheet({ districtId, onChangeDistrict }: SheetProps) {
  const store = useAppStore();
  const nowMs = useCorrectedNow();
  const openWebPage = useOpenWebPage();
  const { homeLat, homeLon } = useProfile();
  const { status, entry, retry } = useConditions({ type: 'notices', districtId });
  const isNearHomeSelected = useLocalState(isNearHomeState);
  const [selectedFilter, setSelectedFilter] = useState<NoticeFilter>('all');
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  const selectNearHome = useAction('Couldn’t change the filter', (isSelected: boolean) =>
    setLocalState(store, isNearHomeState, () => isSelected),
  );

  // An urgent broadcast can be newer than a copy that is not yet outdated.
  useEffect(() => {
    if (store.services.network.isOnline()) retry();
  }, [store, retry]);

  const content = entry?.payload;
  const home = { lat: homeLat, lon: homeLon };
  const notices = useMemo(() => listActiveNotices(content?.feeds ?? [], nowMs), [content, nowMs]);
  const hasNotices = notices.length > 0;
  const hasNoticesNearHome = notices.some((notice) => isNearPosition(notice, home));
  const origin = isNearHomeSelected && hasNoticesNearHome ? home : undefined;
  const matches = filterNotices(notices, selectedFilter, deferredQuery, origin);
  const gapsText = content ? formatGaps(content, nowMs) : '';
  const issuersText = content ? formatMissingIssuers(content, districtId) : '';

  function clearFilters() {
    setSelectedFilter('all');
    setQuery('');
    void selectNearHome.runAction(false);
  }

  function renderEmptyState() {
    if (hasNotices) {
      return (
        <EmptyState
          icon="magnify"
          title="No matching notices"
          message="Try fewer words or another kind."
          action={{ label: 'Show All', onPress: clearFilters }}
        />
      );
    }
    // Only a current list from every feed may read as "no notices".
    if (status !== 'ready') return <NoticesUnavailable status={status} retry={retry} />;
    if (gapsText) return null;
    return (
      <EmptyState
        icon="bullhorn"
        color="notices"
        title="No current notices"
        message="Nothing from the last update is still in force. Refresh before you leave the dock."
      />
    );
  }

  const header = (
    <ListHeader>
      <Banner
        severity={gapsText ? 'warning' : 'info'}
        title={gapsText && 'Notices may be missing'}
        message={joinText([gapsText, issuersText], ' ')}
        action={{
          label: 'Search Official Broadcasts',
          onPress: () => openWebPage(getBroadcastSearchUrl(districtId)),
        }}
      />
    </ListHeader>
  );

  const toolbar = (
    <>
      {hasNotices && (
        <SearchField
          label="Search notices"
          placeholder="Inlet, bridge, buoy…"
          value={query}
          onChange={setQuery}
        />
      )}
      <Chips>
        <Chip label={DISTRICTS[districtId].name} hasMenu onPress={onChangeDistrict} />
        {hasNoticesNearHome && (
          <Chip
            label="Near Home"
            isSelected={isNearHomeSelected}
            onPress={() => selectNearHome.runAction(!isNearHomeSelected)}
          />
        )}
        {hasNotices &&
          listFilters(notices, selectedFilter).map((filter) => (
            <Chip
              key={filter}
              label={FILTER_LABELS[filter]}
              isSelected={filter === selectedFilter}
              onPress={() => setSelectedFilter(filter)}
            />
          ))}
      </Chips>
    </>
  );

  return (
    <Sheet
      title="Notices"
      subtitle={content && formatUpdateStatus(status, content, nowMs)}
      left={
        <IconButton
          icon="refresh"
          label="Refresh notices"
          isDisabled={status === 'loading'}
          onPress={retry}
        />
      }
      toolbar={toolbar}
    >
      <NoticeList
        notices={matches}
        selectionKey={[districtId, selectedFilter, isNearHomeSelected, deferredQuery].join('/')}
        nowMs={nowMs}
        origin={origin}
        // Until a refresh has succeeded, the connection may be one that only hangs.
        canLoadPages={status === 'ready'}
        header={gapsText || issuersText ? header : null}
        emptyState={renderEmptyState()}
      />
    </Sheet>
  );
}

/** Opens on the home region's district unless `initialDistrictId` is given. */
export function NoticesScreen({ initialDistrictId }: { initialDistrictId?: DistrictId }) {
  const { homeLat, homeLon } = useProfile();
  const [chosenDistrictId, setChosenDistrictId] = useState(initialDistrictId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const districtId = chosenDistrictId ?? findDistrictId({ lat: homeLat, lon: homeLon });
  const openPicker = () => setIsPickerOpen(true);

  return (
    <>
      {districtId === undefined ? (
        <Sheet title="Notices">
          <EmptyState
            icon="map-marker-off"
            title="No feed for your home region"
            message="It’s outside the US Coast Guard districts that Saltmark covers."
            action={{ label: 'Choose a District', onPress: openPicker }}
          />
        </Sheet>
      ) : (
        <DistrictSheet districtId={districtId} onChangeDistrict={openPicker} />
      )}
      {isPickerOpen && (
        <OptionPicker
          title="Coast Guard District"
          options={DISTRICT_OPTIONS}
          value={districtId}
          onSelect={setChosenDistrictId}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
