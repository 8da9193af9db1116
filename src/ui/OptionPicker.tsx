import { useState } from 'react';
import { normalizeSearchText } from '@domain/text/searchText';
import { List } from './List';
import { filterOptions, type Option } from './options';
import { Row } from './Row';
import { ModalSheet } from './Sheet';
import { EmptyState } from './States';
import { SearchField } from './TextInput';

const MIN_SEARCHABLE_OPTION_COUNT = 9;

type Props<Value> = {
  title: string;
  options: readonly Option<Value>[];
  value?: Value;
  onSelect(value: Value): void;
  /** Also called after a selection. */
  onClose(): void;
  /** Lets the user choose search text that equals no option. */
  createCustomValue?(text: string): Value;
};

function moveSelectedFirst<Value>(options: readonly Option<Value>[], selectedValue?: Value) {
  const isSelected = (option: Option<Value>) => option.value === selectedValue;
  return [...options.filter(isSelected), ...options.filter((option) => !isSelected(option))];
}

/** A modal list of choices. Mount it to open it. */
export function OptionPicker<Value>({
  title,
  options,
  value,
  onSelect,
  onClose,
  createCustomValue,
}: Props<Value>) {
  const [query, setQuery] = useState('');
  const typedText = query.trim();
  const matches = filterOptions(options, typedText);
  const isSearchable = !!createCustomValue || options.length >= MIN_SEARCHABLE_OPTION_COUNT;
  // In a long list, the current choice would otherwise be out of view.
  const orderedMatches = isSearchable ? moveSelectedFirst(matches, value) : matches;

  function createCustomOptions(): Option<Value>[] {
    if (!createCustomValue || typedText === '') return [];
    const normalizedText = normalizeSearchText(typedText);
    if (matches.some(({ label }) => normalizeSearchText(label) === normalizedText)) return [];
    return [{ value: createCustomValue(typedText), label: `Use “${typedText}”` }];
  }

  function selectOption(option: Option<Value>) {
    onSelect(option.value);
    onClose();
  }

  return (
    <ModalSheet
      title={title}
      onClose={onClose}
      toolbar={
        isSearchable && (
          <SearchField
            label="Search"
            placeholder={createCustomValue && 'Search or type your own'}
            value={query}
            onChange={setQuery}
          />
        )
      }
    >
      <List
        data={[...orderedMatches, ...createCustomOptions()]}
        renderItem={({ item }) => (
          <Row
            title={item.label}
            subtitle={item.subtitle}
            isSelected={item.value === value}
            onPress={() => selectOption(item)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title="No matches"
            message="Check the spelling or try fewer words."
          />
        }
      />
    </ModalSheet>
  );
}
