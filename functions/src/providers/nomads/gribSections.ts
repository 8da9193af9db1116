const START_MARKER = 0x47524942; // "GRIB"
const END_MARKER = 0x37373737; // "7777"
const INDICATOR_LENGTH = 16;
const END_MARKER_LENGTH = 4;
const SECTION_HEADER_LENGTH = 5;
const DATA_SECTION_NUMBER = 7;

/** The sections that describe one field. Each view starts at its section's first byte. */
export type FieldSections = {
  discipline: number;
  grid: DataView;
  product: DataView;
  packing: DataView;
  bitmap: DataView;
  data: DataView;
};

/** Splits one or more concatenated GRIB2 messages into the sections of each field. */
export function splitFieldSections(bytes: Uint8Array): FieldSections[] {
  const file = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const fields: FieldSections[] = [];
  let offset = 0;
  do {
    const indicator = sliceView(file, offset, INDICATOR_LENGTH);
    if (indicator.getUint32(0) !== START_MARKER || indicator.getUint8(7) !== 2) {
      throw new Error(`no edition 2 message starts at byte ${offset}`);
    }
    const message = sliceView(file, offset, Number(indicator.getBigUint64(8)));
    fields.push(...splitMessage(message));
    offset += message.byteLength;
  } while (offset < file.byteLength);
  return fields;
}

function splitMessage(message: DataView): FieldSections[] {
  const endOffset = message.byteLength - END_MARKER_LENGTH;
  if (endOffset < INDICATOR_LENGTH || message.getUint32(endOffset) !== END_MARKER) {
    throw new Error('message has no end marker');
  }

  // A section applies to every later field of its message, until it is repeated.
  const sections = new Map<number, DataView>();
  function getSection(sectionNumber: number): DataView {
    const section = sections.get(sectionNumber);
    if (!section) throw new Error(`section ${sectionNumber} is missing`);
    return section;
  }

  const fields: FieldSections[] = [];
  for (let offset = INDICATOR_LENGTH; offset < endOffset;) {
    const length = message.getUint32(offset);
    if (length < SECTION_HEADER_LENGTH) throw new Error(`section length ${length} is too short`);
    const section = sliceView(message, offset, length);
    const sectionNumber = section.getUint8(4);
    sections.set(sectionNumber, section);
    if (sectionNumber === DATA_SECTION_NUMBER) {
      fields.push({
        discipline: message.getUint8(6),
        grid: getSection(3),
        product: getSection(4),
        packing: getSection(5),
        bitmap: getSection(6),
        data: section,
      });
    }
    offset += length;
  }
  return fields;
}

function sliceView(view: DataView, offset: number, length: number): DataView {
  if (offset + length > view.byteLength) {
    throw new Error(`truncated: expected ${length} bytes, found ${view.byteLength - offset}`);
  }
  return new DataView(view.buffer, view.byteOffset + offset, length);
}
