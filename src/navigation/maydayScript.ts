import type { Position, TimedPosition } from '@domain/geo';
import type { Boat } from '@domain/records/collections';
import { formatCoordinates } from '@domain/text/coordinateText';
import { formatAge } from '@domain/time/timeText';

const SPOKEN_SYMBOLS: Record<string, string> = {
  '°': ' degrees',
  '′': ' minutes',
  N: 'north',
  S: 'south',
  E: 'east',
  W: 'west',
};

/** The caller reads `speech` aloud, then supplies what `prompt` asks for. */
type ScriptLine = { speech?: string; prompt?: string };

type DistressContext = {
  boat?: Pick<Boat, 'name' | 'registration' | 'lengthFt' | 'make' | 'model'>;
  fix: TimedPosition | null;
  isFixStale: boolean;
  manOverboard?: TimedPosition;
  nowMs: number;
};

function formatSpokenPosition(position: Position): string {
  return formatCoordinates(position).replace(/[°′NSEW]/g, (symbol) => SPOKEN_SYMBOLS[symbol] ?? '');
}

function buildCallLines({ boat }: DistressContext): ScriptLine[] {
  if (!boat) {
    return [
      { speech: 'THIS IS', prompt: 'boat name three times, then its registration' },
      { speech: 'MAYDAY,', prompt: 'boat name' },
    ];
  }
  const { name, registration } = boat;
  return [
    registration
      ? { speech: `THIS IS ${name}, ${name}, ${name}, ${registration}` }
      : { speech: `THIS IS ${name}, ${name}, ${name}`, prompt: 'call sign or registration' },
    { speech: `MAYDAY, ${name}` },
  ];
}

function buildPositionLine({ fix, isFixStale, nowMs }: DistressContext): ScriptLine {
  if (!fix) return { speech: 'Our position is', prompt: 'bearing and distance from a landmark' };
  const prefix = isFixStale
    ? `Our last known position, ${formatAge(fix.timeMs, nowMs)}, was`
    : 'Our position is';
  return { speech: `${prefix} ${formatSpokenPosition(fix)}` };
}

function buildDistressLine({ manOverboard, nowMs }: DistressContext): ScriptLine {
  if (!manOverboard) return { prompt: 'What is wrong, such as sinking, fire or person overboard' };
  const age = formatAge(manOverboard.timeMs, nowMs);
  return { speech: `Person overboard ${age} at ${formatSpokenPosition(manOverboard)}` };
}

function buildDescriptionLine({ boat }: DistressContext): ScriptLine {
  const length = boat?.lengthFt && `${Math.round(boat.lengthFt)}-foot`;
  const description = [length, boat?.make, boat?.model].filter(Boolean).join(' ');
  if (!description) return { speech: 'Our boat:', prompt: 'length, type and hull color' };
  return { speech: `Our boat: ${description}`, prompt: 'hull color' };
}

/** Follows the order of the US Coast Guard's procedure for a Mayday call on VHF channel 16. */
export function buildMaydayScript(context: DistressContext): ScriptLine[] {
  return [
    { speech: 'MAYDAY, MAYDAY, MAYDAY' },
    ...buildCallLines(context),
    buildPositionLine(context),
    buildDistressLine(context),
    { speech: 'We need', prompt: 'kind of help' },
    { speech: 'People on board:', prompt: 'how many, and any injuries' },
    buildDescriptionLine(context),
    { speech: 'OVER' },
  ];
}
