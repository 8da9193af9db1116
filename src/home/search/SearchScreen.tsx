import { useState } from 'react';
import { Banner } from '@/ui/Banner';
import { List, ListHeading } from '@/ui/List';
import { ScrollBody } from '@/ui/ScrollBody';
import { SearchField } from '@/ui/SearchField';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { CoordinateExamples } from './CoordinateExamples';
import { SEARCH_PLACEHOLDER } from './SearchBar';
import { SearchResultRow } from './SearchResultRow';
import { useOpenSearchResult } from './useOpenSearchResult';
import { useSearch } from './useSearch';

const EMPTY_QUERY_MESSAGE = 'Find a saved spot or a wreck by name, even with no signal.';
const NO_MATCH_MESSAGE = 'No saved spot or wreck has that name. Try a part of the name.';

export function SearchScreen() {
  const openResult = useOpenSearchResult();
  const [query, setQuery] = useState('');
  const { results, isTruncated, coordinateError, origin, isOriginUser } = useSearch(query);

  function openOnlyResult() {
    const [result, ...otherResults] = results;
    if (result && otherResults.length === 0) openResult(result);
  }

  const countText = isTruncated ? `The ${results.length} nearest` : 'Nearest';
  const originText = isOriginUser ? 'you' : 'the center of the map';
  const isPosition = results[0]?.kind === 'coordinates';
  const heading = isPosition ? `Distance from ${originText}` : `${countText} to ${originText}`;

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
        <List
          // A new query starts at the top of its results.
          key={query}
          data={results}
          ListHeaderComponent={<ListHeading title={heading} />}
          renderItem={({ item }) => (
            <SearchResultRow result={item} origin={origin} onPress={() => openResult(item)} />
          )}
        />
      ) : (
        <ScrollBody>
          {!coordinateError && (
            <Text color="secondaryText">
              {query.trim() ? NO_MATCH_MESSAGE : EMPTY_QUERY_MESSAGE}
            </Text>
          )}
          <CoordinateExamples />
        </ScrollBody>
      )}
    </Sheet>
  );
}
