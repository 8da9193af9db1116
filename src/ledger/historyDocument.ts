import { escapeUTF8 } from 'entities/escape';
import { formatHours } from '@domain/boats/engineHours';
import { formatNextDue } from '@domain/maintenance/serviceReminders';
import { calculateServiceSchedule } from '@domain/maintenance/serviceSchedule';
import type { Boat } from '@domain/records/collections';
import { joinText, type OptionalText } from '@domain/text/joinText';
import { getLocalDate, type LocalDate } from '@domain/time/localDates';
import { formatDate } from '@domain/time/timeText';
import { formatQuantity } from '@domain/units';
import { getEngines, getMeterRecords } from '@/boats/boatRecords';
import { formatBoatModel, formatEngines, formatHoursLabel } from '@/boats/boatText';
import { calculateTotalCost } from '@/maintenance/serviceList';
import { formatIntervals, formatServiceReadings } from '@/maintenance/serviceText';
import type { AppStore } from '@/store/appStore';
import { getProfile } from '@/store/profile';
import { getRecords } from '@/store/records';
import { assertSessionOpen, getSessionScope } from '@/store/sessionScope';
import { CATEGORIES, getLedgerEntries, type LedgerEntry } from './ledgerEntries';

const STYLES = `
  @page { margin: 0.6in; }
  body { font: 10pt -apple-system, Roboto, sans-serif; color: #0a1821; margin: 0; }
  h1 { font-size: 22pt; margin: 0; }
  h2 { font-size: 13pt; margin: 20pt 0 4pt; color: #17558f; break-after: avoid; }
  p, small, th { color: #44545f; }
  p { margin: 4pt 0; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 5pt 8pt 5pt 0; border-bottom: 0.5pt solid #c9d3da; text-align: left; vertical-align: top; }
  small { display: block; font-size: 9pt; white-space: pre-wrap; overflow-wrap: anywhere; }`;

/** A cell's text, or that text followed by lines of detail. */
type Cell = OptionalText | OptionalText[];

type WorkEntry = Omit<LedgerEntry, 'id' | 'date' | 'timeMs' | 'href'> & { date?: LocalDate };

/** Every text passes through this function, so that none is read as markup. */
function formatElement(tagName: string, text: OptionalText, childrenHtml = ''): string {
  return `<${tagName}>${escapeUTF8(text || '')}${childrenHtml}</${tagName}>`;
}

function formatRow(tagName: 'th' | 'td', cells: Cell[]): string {
  const cellsHtml = cells.map((cell) => {
    const [text, ...details] = Array.isArray(cell) ? cell : [cell];
    const detailsHtml = details.filter(Boolean).map((detail) => formatElement('small', detail));
    return formatElement(tagName, text, detailsHtml.join(''));
  });
  return `<tr>${cellsHtml.join('')}</tr>`;
}

function formatSection(title: string, columnTitles: string[], rows: Cell[][]): string {
  if (rows.length === 0) return formatElement('h2', title) + formatElement('p', 'None recorded.');
  const bodyHtml = rows.map((cells) => formatRow('td', cells)).join('\n');
  return `${formatElement('h2', title)}<table><thead>${formatRow('th', columnTitles)}</thead><tbody>${bodyHtml}</tbody></table>`;
}

function formatDetails(store: AppStore, boat: Boat): string {
  const { units } = getProfile(store);
  const rows: Cell[][] = [
    ['Length', !!boat.lengthFt && formatQuantity('boatLength', boat.lengthFt, units)],
    ['Hull ID', boat.hullId],
    ['Registration', boat.registration],
    [
      'Fuel capacity',
      !!boat.fuelCapacityGal && formatQuantity('volume', boat.fuelCapacityGal, units),
    ],
    ['Engines', formatEngines(boat)],
    ...getEngines(store, boat).map((engine) => [
      formatHoursLabel(engine),
      [
        formatHours(engine.totalHours),
        engine.newMeters.length > 0 &&
          `The hour meter was replaced and reads ${formatHours(engine.meterHours)}.`,
      ],
    ]),
  ];
  const knownRows = rows.filter(([, value]) => value);
  return formatSection('Boat', [], knownRows);
}

/** Returns every service and repair, newest first, with the last service that a task itself states. */
function listWorkEntries(store: AppStore, boat: Boat): WorkEntry[] {
  const engines = getEngines(store, boat);
  const statedServices = getRecords(store, 'serviceItems')
    .filter(({ boatId }) => boatId === boat.id)
    .map((item): WorkEntry => ({
      category: 'service',
      title: item.task,
      date: item.lastDoneAt,
      formatEngineText: () => formatServiceReadings(item, 'lastDoneHours', item, engines),
    }))
    .filter((entry) => entry.date || entry.formatEngineText?.());
  const loggedWork = getLedgerEntries(store, boat).filter(
    ({ category }) => category === 'service' || category === 'repair',
  );
  const getTimeMs = ({ date }: WorkEntry) => (date ? Date.parse(date) : 0);
  return [...loggedWork, ...statedServices].sort(
    (first, second) => getTimeMs(second) - getTimeMs(first),
  );
}

function formatWorkSection(store: AppStore, boat: Boat, includesCosts: boolean): string {
  const work = listWorkEntries(store, boat);
  const formatCost = (cost?: number) => formatQuantity('money', cost, getProfile(store).units);
  const rows = work.map((entry): Cell[] => [
    formatDate(entry.date),
    [entry.title, joinText([CATEGORIES[entry.category].name, entry.vendor]), entry.note],
    entry.formatEngineText?.(),
    ...(includesCosts ? [formatCost(entry.cost)] : []),
  ]);
  const columnTitles = ['Date', 'Work', 'Engine'];
  if (includesCosts && work.length > 0) {
    columnTitles.push('Cost');
    rows.push(['', 'Total', '', formatCost(calculateTotalCost(work))]);
  }
  return formatSection('Service and repairs', columnTitles, rows);
}

function formatScheduleSection(store: AppStore, boat: Boat, today: LocalDate): string {
  const schedule = calculateServiceSchedule({ ...getMeterRecords(store), boats: [boat] }, today);
  const rows = schedule.map(({ item, engine, due }) => [
    joinText([item.task, engine?.name]),
    formatIntervals(item),
    [formatNextDue(due), due.status === 'overdue' && 'Overdue'],
  ]);
  return formatSection('Service schedule', ['Task', 'Interval', 'Next'], rows);
}

/** Shares a PDF for a buyer or a mechanic. It has no trips, and so no positions. */
export async function shareBoatHistory(
  store: AppStore,
  boat: Boat,
  { includesCosts }: { includesCosts: boolean },
): Promise<void> {
  const { cacheFiles, clock, printer, sharing } = store.services;
  const scope = getSessionScope(store);
  const today = getLocalDate(clock.getTimeMs(), clock.getTimeZone());
  const html = [
    `<!DOCTYPE html><meta charset="utf-8"><style>${STYLES}</style>`,
    formatElement('h1', boat.name),
    formatElement('p', joinText([formatBoatModel(boat), `History as of ${formatDate(today)}`])),
    formatDetails(store, boat),
    formatWorkSection(store, boat, includesCosts),
    formatScheduleSection(store, boat, today),
  ].join('\n');
  const pdf = await printer.createPdf(html);
  assertSessionOpen(scope);

  const directory = `${scope.directory}/exports/history`;
  const path = `${directory}/boat-history-${today}.pdf`;
  await cacheFiles.removePath(directory);
  await cacheFiles.writeBytes(path, pdf);
  await sharing.shareFile(cacheFiles.getUri(path), 'application/pdf');
}
