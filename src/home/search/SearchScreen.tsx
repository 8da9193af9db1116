import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { findNearbyStations } from '@domain/conditions/stations';
import { calculateDistanceNm, type Position } from '@domain/geo';
import { listPlaces, type PlaceKind } from '@domain/places/places';
import { STATE_NAMES } from '@domain/places/states';
import { formatCoordinates } from '@domain/text/coordinateText';
import { joinText } from '@domain/text/joinText';
import type { UnitSystem } from '@domain/units';
import { showAboveSheet } from '@/map/homeCamera';
import { useMapRegion } from '@/map/hooks/useMapRegion';
import { useOpenMapDetail, type MapDetail } from '@/map/hooks/useOpenMapDetail';
import { useUserPosition } from '@/map/hooks/useUserLocation';
import { getViewCenter, LON_SPANS } from '@/map/regions';
import { formatSpotAttributes, getSpotGlyph } from '@/spots/spotAppearance';
import { revealSpots } from '@/spots/spotFilter';
import type { AppStore } from '@/store/appStore';
import { useAppStore } from '@/store/StoreContext';
import { useRecords } from '@/store/useRecords';
import { Banner } from '@/ui/Banner';
import { useSteps } from '@/ui/hooks/useSteps';
import { useUnits } from '@/ui/hooks/useUnits';
import type { IconName } from '@/ui/Icon';
import { List, ListHeading } from '@/ui/List';
import { Row, type RowProps } from '@/ui/Row';
import { ScrollBody } from '@/ui/ScrollBody';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { LoadingState } from '@/ui/States';
import { Text } from '@/ui/Text';
import { SearchField } from '@/ui/TextInput';
import { formatWreckAttributes, getWrecks } from '@/wrecks/wrecks';
import { updateLayerSelection } from '../layers/layerSelection';
import { SEARCH_PLACEHOLDER } from './SearchBar';
import {
  buildSearchIndex,
  PLACE_KIND_LABELS,
  querySearchIndex,
  type SearchIndex,
  type SearchResult,
} from './searchIndex';

const EMPTY_QUERY_MESSAGE =
  'Find an inlet, bay, town, canyon, wreck or saved spot, even with no signal.';
const NO_MATCH_MESSAGE = 'No place, wreck or saved spot matches. Try a part of the name.';

const COORDINATE_EXAMPLES = [
  { text: '27 30.000 N 82 30.000 W', format: 'Degrees and minutes' },
  { text: '27.5, -82.5', format: 'Decimal degrees' },
  { text: '27°30′00″N 82°30′00″W', format: 'Degrees, minutes and seconds' },
];

const PLACE_ICONS: Record<PlaceKind, IconName> = {
  inlet: 'lighthouse',
  bay: 'waves',
  town: 'home-city',
  fishingGround: 'terrain',
};

const COASTAL_RADIUS_NM = 15;
const MIN_LARGE_BAY_IMPORTANCE = 3;

/** Returns undefined until the index is built, which happens in steps while the keyboard opens. */
function useSearchIndex(): SearchIndex | undefined {
  const store = useAppStore();
  const spots = useRecords('spots');
  return useSteps(
    useCallback(
      () => buildSearchIndex({ spots, places: listPlaces(), wrecks: getWrecks(store) }),
      [store, spots],
    ),
  );
}

function needsWideView({ kind, target }: SearchResult): boolean {
  if (kind === 'wreck') return false;
  if (kind === 'place') {
    const isLargeBay = target.kind === 'bay' && target.importance >= MIN_LARGE_BAY_IMPORTANCE;
    return isLargeBay || target.kind === 'fishingGround';
  }
  // Offshore, a close view would show neither a coast nor the shape of an ocean layer.
  return findNearbyStations('tide', target, COASTAL_RADIUS_NM).length === 0;
}

function getResultDetail({ kind, target }: SearchResult): MapDetail {
  const { lat, lon } = target;
  switch (kind) {
    case 'coordinates':
      return { pathname: '/conditions', lat, lon };
    case 'place':
      return { pathname: '/conditions', lat, lon, name: target.name };
    case 'spot':
      return { pathname: '/conditions', lat, lon, spotId: target.id };
    case 'wreck':
      return { pathname: '/wreck', lat, lon, id: target.id };
  }
}

/** Ensures that the marker of `result` stays on the map after its sheet closes. */
async function revealMarker(store: AppStore, { kind, target }: SearchResult): Promise<void> {
  if (kind === 'spot') await revealSpots(store, [target]);
  if (kind === 'wreck') await updateLayerSelection(store, { showsWrecks: true });
}

/** Returns a function that closes search and shows a result on the map, above its detail sheet. */
function useOpenSearchResult(): (result: SearchResult) => void {
  const store = useAppStore();
  const openMapDetail = useOpenMapDetail();
  return (result) => {
    const lonSpan = needsWideView(result) ? LON_SPANS.area : LON_SPANS.spot;
    showAboveSheet(store, result.target, lonSpan);
    openMapDetail(getResultDetail(result));
    revealMarker(store, result).catch((error) =>
      store.services.logger.logError('Show the layer of a search result', error),
    );
  };
}

function getRowProps({ kind, target }: SearchResult, units: UnitSystem): RowProps {
  switch (kind) {
    case 'coordinates':
      return { title: formatCoordinates(target), subtitle: 'Show on the map', icon: 'crosshairs' };
    case 'place':
      return {
        title: target.name,
        subtitle: target.state
          ? STATE_NAMES[target.state]
          : joinText([PLACE_KIND_LABELS[target.kind], target.aliases?.[0]]),
        icon: PLACE_ICONS[target.kind],
        iconColor: 'boats',
      };
    case 'spot': {
      const { icon, color } = getSpotGlyph(target);
      return {
        title: target.name,
        subtitle: joinText(['Saved spot', formatSpotAttributes(target, units)]),
        icon,
        iconColor: color,
        children: target.note !== undefined && (
          <Text variant="caption" numberOfLines={1}>
            {target.note}
          </Text>
        ),
      };
    }
    case 'wreck':
      return {
        title: target.name ?? 'Unknown',
        subtitle: formatWreckAttributes(target, units) || 'Wreck',
        icon: 'sail-boat-sink',
        iconColor: 'wrecks',
      };
  }
}

type ResultListProps = {
  query: string;
  heading: string;
  results: SearchResult[];
  origin: Position;
};

function ResultList({ query, heading, results, origin }: ResultListProps) {
  const { units, formatQuantity } = useUnits();
  const openResult = useOpenSearchResult();
  return (
    <List
      scrollResetKey={query}
      data={results}
      ListHeaderComponent={<ListHeading title={heading} />}
      renderItem={({ item }) => (
        <Row
          {...getRowProps(item, units)}
          value={formatQuantity('distance', calculateDistanceNm(origin, item.target))}
          onPress={() => openResult(item)}
        />
      )}
    />
  );
}

export function SearchScreen() {
  const openResult = useOpenSearchResult();
  const index = useSearchIndex();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  // The initial values are kept, so that results do not reorder on a moving boat.
  const [userPosition] = useState(useUserPosition());
  const [mapCenter] = useState(getViewCenter(useMapRegion()));
  const origin = userPosition ?? mapCenter;

  const { results, isTruncated, coordinateError } = useMemo(
    () => querySearchIndex(index ?? [], deferredQuery, origin),
    [index, deferredQuery, origin],
  );

  function openOnlyResult() {
    // `results` can still be those of an earlier keystroke.
    const [result, otherResult] = querySearchIndex(index ?? [], query, origin).results;
    if (result && !otherResult) openResult(result);
  }

  function renderMessage() {
    if (deferredQuery.trim() === '')
      return <Text color="secondaryText">{EMPTY_QUERY_MESSAGE}</Text>;
    if (!index) return <LoadingState label="Searching…" />;
    return !coordinateError && <Text color="secondaryText">{NO_MATCH_MESSAGE}</Text>;
  }

  const heading = joinText([
    isTruncated && `Best ${results.length}`,
    `Distance from ${userPosition ? 'you' : 'the map’s center'}`,
  ]);

  return (
    <Sheet
      title="Search"
      toolbar={
        <>
          <SearchField
            label={SEARCH_PLACEHOLDER}
            value={query}
            onChange={setQuery}
            onSubmit={openOnlyResult}
            autoFocus
          />
          {!!coordinateError && <Banner severity="warning" message={coordinateError} />}
        </>
      }
    >
      {results.length > 0 ? (
        <ResultList query={deferredQuery} heading={heading} results={results} origin={origin} />
      ) : (
        <ScrollBody>
          {renderMessage()}
          <Section title="Type or paste coordinates like these">
            {COORDINATE_EXAMPLES.map(({ text, format }) => (
              <Row key={text} title={text} subtitle={format} />
            ))}
          </Section>
        </ScrollBody>
      )}
    </Sheet>
  );
}
