import { useState } from 'react';
import { formatCoordinates } from '@domain/text/coordinateText';
import { formatCount } from '@domain/text/numberText';
import { Banner } from '@/ui/Banner';
import { HeaderButton } from '@/ui/HeaderBar';
import { List, ListHeading } from '@/ui/List';
import { ListHeader } from '@/ui/ListHeader';
import { Row } from '@/ui/Row';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Sheet } from '@/ui/Sheet';
import { MAX_NAME_LENGTH, type ImportedSpot } from '../importing/importedSpots';
import type { ImportPlan } from '../importing/planImport';
import type { SkippedEntry } from '../parsing/waypoints';
import { truncateText } from '../truncateText';
import { ImportMap } from './ImportMap';

const WAYPOINT_GROUPS = [
  { name: 'newSpots', singular: 'new', plural: 'new' },
  { name: 'duplicates', singular: 'duplicate', plural: 'duplicates' },
  { name: 'invalidEntries', singular: 'problem', plural: 'problems' },
] as const;

type GroupName = (typeof WAYPOINT_GROUPS)[number]['name'];

function EntryRow({
  entry,
  groupName,
}: {
  entry: ImportedSpot | SkippedEntry;
  groupName: GroupName;
}) {
  if ('id' in entry) {
    return (
      <Row
        icon="map-marker"
        iconColor="spots"
        title={entry.name}
        subtitle={formatCoordinates(entry)}
      />
    );
  }
  const { label, name, reason } = entry;
  const isDuplicate = groupName === 'duplicates';
  return (
    <Row
      icon={isDuplicate ? 'content-copy' : 'alert'}
      iconColor={isDuplicate ? 'secondaryText' : 'warning'}
      title={name && name !== label ? `${label}: ${truncateText(name, MAX_NAME_LENGTH)}` : label}
      subtitle={reason}
    />
  );
}

type Props = {
  fileName: string;
  plan: ImportPlan;
  onImport(): void;
  onCancel(): void;
  onChooseFile(): void;
};

export function ImportPreview({ fileName, plan, onImport, onCancel, onChooseFile }: Props) {
  const options = WAYPOINT_GROUPS.filter(({ name }) => plan[name].length > 0).map(
    ({ name, singular, plural }) => ({
      value: name,
      label: formatCount(plan[name].length, singular, plural),
    }),
  );
  const [groupName, setGroupName] = useState<GroupName>(options[0]?.value ?? 'newSpots');
  const hasNewSpots = plan.newSpots.length > 0;

  const header = (
    <>
      <ListHeader>
        {!hasNewSpots && (
          <Banner
            title="Nothing to import"
            message={
              plan.invalidEntries.length > 0
                ? 'Correct the problems in the file, then choose it again.'
                : 'You already have every waypoint in this file.'
            }
            action={{ label: 'Choose Another File', onPress: onChooseFile }}
          />
        )}
        {plan.warnings.map((warning) => (
          <Banner key={warning} severity="warning" message={warning} />
        ))}
        {hasNewSpots && <ImportMap spots={plan.newSpots} />}
        {options.length > 1 && (
          <SegmentedControl
            label="Waypoints in the file"
            options={options}
            value={groupName}
            onChange={setGroupName}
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
        <HeaderButton
          label="Import"
          variant="primary"
          isDisabled={!hasNewSpots}
          onPress={onImport}
        />
      }
      onClose={onCancel}
    >
      <List<ImportedSpot | SkippedEntry>
        data={plan[groupName]}
        keyExtractor={(entry) => ('id' in entry ? entry.id : entry.label)}
        renderItem={({ item }) => <EntryRow entry={item} groupName={groupName} />}
        ListHeaderComponent={header}
      />
    </Sheet>
  );
}
