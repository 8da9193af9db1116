import { utils, write } from '@e965/xlsx';
import { createFile } from './importFile';

/** `rowsBySheetName` holds rows of values or of the library's cell objects. */
export function createWorkbookFile(
  rowsBySheetName,
  { bookType = 'xlsx', date1904 = false, merges = [] } = {},
) {
  const workbook = { ...utils.book_new(), Workbook: { WBProps: { date1904 } } };
  for (const [name, rows] of Object.entries(rowsBySheetName)) {
    const sheet = { ...utils.aoa_to_sheet(rows), '!merges': merges.map(utils.decode_range) };
    utils.book_append_sheet(workbook, sheet, name);
  }
  const bytes = new Uint8Array(write(workbook, { type: 'array', bookType, compression: true }));
  return createFile(`log.${bookType}`, bytes);
}
