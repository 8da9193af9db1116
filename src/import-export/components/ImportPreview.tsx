import { router } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import type { Position } from '@domain/geo';
import { formatCoordinates } from '@domain/text/coordinateText';
import { joinText } from '@domain/text/joinText';
import { formatCount } from '@domain/text/numberText';
import { formatDuration, formatInstantDate, formatTime } from '@domain/time/timeText';
import { getLocationTimeZone } from '@domain/time/timeZones';
import { formatQuantity, type UnitSystem } from '@domain/units';
import { useBoats } from '@/boats/boatRecords';
import { formatCatchSize } from '@/catches/catchText';
import { ClusteredMarkers } from '@/map/components/ClusteredMarkers';
import { MapPreview } from '@/map/components/MapPreview';
import { formatSpotAttributes, getSpotGlyph } from '@/spots/spotAppearance';
import { useProfile } from '@/store/profile';
import { Banner } from '@/ui/Banner';
import { List, ListHeader, ListHeading } from '@/ui/List';
import { Row, SwitchRow, type RowProps } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { HeaderButton, Sheet } from '@/ui/Sheet';
import { countItems, formatItemCounts, type ImportItem } from '../importing/importItems';
import type { ImportPlan } from '../importing/planImport';
import { MAX_NAME_LENGTH, truncateText, type SkippedEntry } from '../parsing/entries';
import { findLayoutError } from '../tables/tableLayout';
import { ChoiceRow, ColumnEditor, ColumnSummary } from './ImportColumns';
import { FallbackLocationRow, type DraftProps } from './ImportQuestion';

const MAX_MARKER_COUNT = 20;

const ENTRY_GROUPS = [
  { name: 'items', singular: 'new', plural: 'new' },
  { name: 'duplicates', singular: 'duplicate', plural: 'duplicates' },
  { name: 'invalidEntries', singular: 'problem', plural: 'problems' },
] as const;

type GroupName = (typeof ENTRY_GROUPS)[number]['name'];

/** Includes the year and names the month, so that a misread date is plain to see. */
function formatLocalDateTime(timeMs: number, position: Position): string {
  const timeZone = getLocationTimeZone(position);
  return `${formatInstantDate(timeMs, timeZone)}, ${formatTime(timeMs, timeZone)}`;
}

function getRowProps(item: ImportItem, units: UnitSystem): RowProps {
  switch (item.collection) {
    case 'spots': {
      const spot = item.fields;
      const { icon, color } = getSpotGlyph(spot);
      const subtitle = joinText([formatCoordinates(spot), formatSpotAttributes(spot, units)], '\n');
      return { icon, iconColor: color, title: spot.name, subtitle };
    }
    case 'catches': {
      const timeText = formatLocalDateTime(item.fields.caughtAt, item.fields);
      return {
        icon: 'fish',
        iconColor: 'catches',
        title: item.fields.species,
        subtitle: joinText([timeText, formatCatchSize(item.fields, units)], '\n'),
      };
    }
    case 'trips': {
      const { startAt, endAt = startAt, endLat: lat = 0, endLon: lon = 0 } = item.fields;
      return {
        icon: 'map-marker-path',
        iconColor: 'trips',
        title: formatLocalDateTime(startAt, { lat, lon }),
        subtitle: joinText([
          formatQuantity('distance', item.track.distanceNm, units),
          formatDuration(endAt - startAt),
        ]),
      };
    }
  }
}

type EntryRowProps = { entry: ImportItem | SkippedEntry; isDuplicate: boolean };

function EntryRow({ entry, isDuplicate }: EntryRowProps) {
  const { units } = useProfile();
  if ('collection' in entry) return <Row {...getRowProps(entry, units)} />;
  const { label, name, reason } = entry;
  return (
    <Row
      icon={isDuplicate ? 'content-copy' : 'alert'}
      iconColor={isDuplicate ? 'secondaryText' : 'warning'}
      title={name && name !== label ? `${label}: ${truncateText(name, MAX_NAME_LENGTH)}` : label}
      subtitle={reason}
    />
  );
}

/** Maps the new catches, or else the new spots. */
function ItemMap({ items }: { items: ImportItem[] }) {
  const collection = items[0]?.collection === 'catches' ? 'catches' : 'spots';
  const markers = items
    .filter((item) => item.collection !== 'trips')
    .filter((item) => item.collection === collection)
    .map(({ id, fields: { lat, lon } }) => ({ id, lat, lon }));
  // The markers follow the rest of the preview in a render of their own.
  const showsMarkers = useDeferredValue(true, false);
  if (markers.length === 0) return null;
  return (
    <MapPreview accessibilityLabel={`Map of the new ${collection}`} positions={markers}>
      <ClusteredMarkers
        items={showsMarkers ? markers : undefined}
        icon={collection === 'catches' ? 'fish' : 'map-marker'}
        color={collection}
        pluralName={collection}
        maxMarkerCount={MAX_MARKER_COUNT}
        getItemAppearance={(marker) => ({ label: formatCoordinates(marker) })}
        // The preview receives no touches.
        onPressItem={() => {}}
      />
    </MapPreview>
  );
}

function TrackOptions({ draft: { plan, choices }, onChange }: DraftProps) {
  const boats = useBoats();
  const title = `Save ${formatCount(plan.trackCount, 'track as a trip', 'tracks as trips')}`;
  return (
    <Section>
      {boats.length === 0 ? (
        <Row
          title={title}
          subtitle="Trips belong to a boat."
          value="Add Boat"
          hasChevron
          onPress={() => router.navigate('/boats/edit')}
        />
      ) : (
        <ChoiceRow
          title={title}
          options={[
            { value: null, label: 'Don’t save' },
            ...boats.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={plan.boatId ?? null}
          onSelect={(boatId) => onChange({ ...choices, boatId })}
        />
      )}
    </Section>
  );
}

function CatchOptions({ draft, onChange }: DraftProps) {
  const { plan, choices } = draft;
  const { fallbackPosition, savesCatchSpots = false } = choices;
  return (
    <Section>
      {plan.unlocatedCatchCount > 0 && (
        <FallbackLocationRow
          draft={draft}
          onChange={onChange}
          title={`Location for ${formatCount(plan.unlocatedCatchCount, 'catch', 'catches')}`}
          subtitle={
            fallbackPosition ? formatCoordinates(fallbackPosition) : 'Left out until you choose one'
          }
        />
      )}
      {plan.catchSpotCount > 0 && (
        <SwitchRow
          title={`Also save ${formatCount(plan.catchSpotCount, 'named spot')}`}
          isOn={savesCatchSpots}
          onChange={(isOn) => onChange({ ...choices, savesCatchSpots: isOn })}
        />
      )}
    </Section>
  );
}

function formatEmptyPlanReason({ duplicates, invalidEntries }: ImportPlan): string {
  if (duplicates.length > 0) {
    return `You already have everything in this file${invalidEntries.length > 0 ? ' that can be read' : ''}.`;
  }
  return invalidEntries.length > 0
    ? 'The problems are listed below.'
    : 'This file has column titles but nothing under them.';
}

type EmptyPlanProps = { plan: ImportPlan; onEditColumns(): void; onChooseFile(): void };

function EmptyPlanBanner({ plan, onEditColumns, onChooseFile }: EmptyPlanProps) {
  const layoutError = plan.layout && findLayoutError(plan.layout);
  if (layoutError) {
    return (
      <Banner
        severity="warning"
        message={layoutError}
        action={{ label: 'Choose Columns', onPress: onEditColumns }}
      />
    );
  }
  if (plan.trackCount > 0 && !plan.boatId)
    return <Banner message="Choose a boat to import this file’s tracks." />;

  return (
    <Banner
      title="Nothing to import"
      message={formatEmptyPlanReason(plan)}
      action={{ label: 'Choose Another File', onPress: onChooseFile }}
    />
  );
}

type Props = DraftProps & { onImport(): void; onCancel(): void; onChooseFile(): void };

export function ImportPreview({ onImport, onCancel, onChooseFile, ...draftProps }: Props) {
  const { fileName, source, choices, plan } = draftProps.draft;
  const options = ENTRY_GROUPS.filter(({ name }) => plan[name].length > 0).map(
    ({ name, singular, plural }) => ({
      value: name,
      label: formatCount(plan[name].length, singular, plural),
    }),
  );
  const [selectedGroupName, selectGroupName] = useState<GroupName>('items');
  const [isEditingColumns, setIsEditingColumns] = useState(false);
  const groupName =
    plan[selectedGroupName].length > 0 ? selectedGroupName : (options[0]?.value ?? 'items');
  const hasItems = plan.items.length > 0;
  const editColumns = () => setIsEditingColumns(true);

  if (isEditingColumns && source.kind === 'tables') {
    return (
      <ColumnEditor
        fileName={fileName}
        tables={source.tables}
        initialChoices={choices}
        onDone={(newChoices) => {
          setIsEditingColumns(false);
          draftProps.onChange(newChoices);
        }}
        onCancel={() => setIsEditingColumns(false)}
      />
    );
  }

  const skippedLabels = options.filter(({ value }) => value !== 'items').map(({ label }) => label);
  const header = (
    <>
      <ListHeader>
        {!hasItems && (
          <EmptyPlanBanner plan={plan} onEditColumns={editColumns} onChooseFile={onChooseFile} />
        )}
        {plan.warnings.map((warning) => (
          <Banner key={warning} severity="warning" message={warning} />
        ))}
        {hasItems && (
          <Section
            title={`${formatItemCounts(countItems(plan.items))} to import`}
            variant="plain"
            footer={
              skippedLabels.length > 0 ? `Leaves out ${skippedLabels.join(' and ')}.` : undefined
            }
          >
            <ItemMap items={plan.items} />
          </Section>
        )}
        {plan.trackCount > 0 && <TrackOptions {...draftProps} />}
        {plan.unlocatedCatchCount + plan.catchSpotCount > 0 && <CatchOptions {...draftProps} />}
        {plan.layout && <ColumnSummary layout={plan.layout} onEdit={editColumns} />}
        {options.length > 1 && (
          <SegmentedControl
            label="Entries in the file"
            options={options}
            value={groupName}
            onChange={selectGroupName}
          />
        )}
      </ListHeader>
      {options.length === 1 &&
        options.map(({ label }) => <ListHeading key={label} title={label} />)}
    </>
  );

  return (
    <Sheet
      title="Preview"
      subtitle={fileName}
      left={<HeaderButton label="Cancel" onPress={onCancel} />}
      right={
        <HeaderButton label="Import" variant="primary" isDisabled={!hasItems} onPress={onImport} />
      }
      onClose={onCancel}
    >
      <List<ImportItem | SkippedEntry>
        data={plan[groupName]}
        renderItem={({ item }) => (
          <EntryRow entry={item} isDuplicate={groupName === 'duplicates'} />
        )}
        ListHeaderComponent={header}
      />
    </Sheet>
  );
}
