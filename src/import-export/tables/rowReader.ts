import { InputError } from '@domain/InputError';
import { findUnitSymbols, parseMeasurement } from '@domain/text/measurementText';
import type { UnitSystem } from '@domain/units';
import { joinNoteParts, quoteText } from '../parsing/entries';
import { NO_PATTERN, YES_PATTERN } from './columnFormats';
import { NOTE_TITLE_PATTERN, ROLE_QUANTITIES, type ColumnRole } from './columnRoles';
import { formatColumnName, getCellValue, normalizeTitle, type TableRow } from './table';
import type { TableLayout } from './tableLayout';

// A number that has two readings without the column's decimal mark.
const GROUPED_NUMBER_PATTERN = /^([1-9]\d{0,2})([.,])(\d{3})(?![\d.,])/;
const EXPONENT_PATTERN = /^\d(\.\d+)?e[+-]?\d+$/i;

export type RowReader = ReturnType<ReturnType<typeof createRowReaderFactory>>;

export function parseYesOrNo(text: string): boolean | undefined {
  if (YES_PATTERN.test(text)) return true;
  return NO_PATTERN.test(text) ? false : undefined;
}

/** Returns a function that gives access to the cells of a row by role. */
export function createRowReaderFactory(layout: TableLayout, units: UnitSystem) {
  const { columns, roles, formats } = layout;
  const indexesByRole = new Map(roles.map((role, index) => [role, index]));
  // A value from a column such as "Angler" means nothing without its title.
  const noteColumns = columns
    .filter(({ index }) => roles[index] === 'note')
    .map(({ index, title }) => {
      const needsTitle =
        title && !NOTE_TITLE_PATTERN.test(normalizeTitle(title.replace(/\(.*/, '')));
      return { index, prefix: needsTitle ? `${title}: ` : '' };
    });

  function normalizeNumber(text: string): string {
    if (EXPONENT_PATTERN.test(text)) return String(Number(text));
    if (!formats.decimalMark) return text;
    const decimalMark = formats.decimalMark === 'comma' ? ',' : '.';
    return text.replace(GROUPED_NUMBER_PATTERN, (_match, integer, mark, digits) =>
      mark === decimalMark ? `${integer}.${digits}` : integer + digits,
    );
  }

  return function createRowReader(row: TableRow) {
    const extraNoteParts: string[] = [];
    const valueErrors: string[] = [];

    function getValue(role: ColumnRole): string {
      const index = indexesByRole.get(role);
      return index === undefined ? '' : getCellValue(row, index);
    }

    function appendToNote(role: ColumnRole): void {
      const column = columns[roles.indexOf(role)];
      if (column && getValue(role))
        extraNoteParts.push(`${formatColumnName(column)}: ${getValue(role)}`);
    }

    /** If `parseValue` returns undefined or throws `InputError`, the text goes into the note. */
    function readOptionalValue<Value>(
      role: ColumnRole,
      parseValue: (text: string) => Value | undefined,
    ): Value | undefined {
      const text = getValue(role);
      if (!text) return undefined;
      try {
        const value = parseValue(text);
        if (value !== undefined) return value;
        valueErrors.push(`Saltmark can’t read ${quoteText(text)}.`);
      } catch (error) {
        if (!(error instanceof InputError)) throw error;
        valueErrors.push(error.message);
      }
      appendToNote(role);
      return undefined;
    }

    /** A unit in `text` overrides one in the next column, which overrides `columnUnit`. */
    function parseMeasuredValue(
      role: keyof typeof ROLE_QUANTITIES,
      text: string,
      columnUnit?: string,
    ) {
      const quantity = ROLE_QUANTITIES[role];
      const nextIndex = roles.indexOf(role) + 1;
      const unitText = roles[nextIndex] === 'unit' ? getCellValue(row, nextIndex) : '';
      const unit = unitText ? (findUnitSymbols(quantity, unitText)[0] ?? unitText) : columnUnit;
      return parseMeasurement(quantity, normalizeNumber(text), units, unit) ?? undefined;
    }

    /** Includes the values that could not be read, so it must be called after the other reads. */
    function readNote(): string | undefined {
      const parts = noteColumns.map(
        ({ index, prefix }) => row.cells[index] && prefix + row.cells[index],
      );
      return joinNoteParts([...parts, ...extraNoteParts]);
    }

    return {
      row,
      layout,
      units,
      label: `Row ${row.number}`,
      valueErrors,
      getValue,
      normalizeNumber,
      appendToNote,
      readOptionalValue,
      parseMeasuredValue,
      readNote,
    };
  };
}
