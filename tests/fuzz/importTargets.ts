import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { convertToDocument } from '@dev/fakes/fakePickers';
import { InputError } from '@domain/InputError';
import { catchFields } from '@domain/records/catches';
import { getDescriptor } from '@domain/records/collections';
import { idField } from '@domain/records/fields';
import { spotFields } from '@domain/records/spots';
import { createZipBomb } from '@tests/import-export/createZipBomb';
import { loadFixtureBytes } from '@tests/import-export/loadFixtureBytes';
import { runStepsSync } from '@domain/steps';
import {
  openBackupArchive,
  readRecordFile,
  validateBackup,
} from '@/import-export/backup/readBackup';
import { parseFileBytes, readSourceEntries } from '@/import-export/importing/readImportFile';
import { convertDescriptionToText } from '@/import-export/parsing/descriptionText';
import { corruptBytes, corruptText, createTextInputs } from './inputs';

// Long text is shortened later, when the import is planned.
const waypointSchema = spotFields
  .omit({ name: true, note: true, group: true })
  .partial({ createdAt: true });
const catchSchema = catchFields
  .omit({ notes: true, photoIds: true })
  .partial({ lat: true, lon: true });

/** `inputs` generates the text or the bytes of a file. */
function createFileTarget(inputs) {
  return {
    runCountScale: 0.25,
    ...inputs,
    parseInput(input) {
      const source = runStepsSync(parseFileBytes(Buffer.from(input)));
      return runStepsSync(readSourceEntries(source));
    },
    isValidResult: ({ waypoints, catches }) =>
      waypoints.every((waypoint) => waypoint.name && waypointSchema.safeParse(waypoint).success) &&
      catches.every((fish) => catchSchema.safeParse(fish).success),
    isExpectedError: (error) => error instanceof InputError,
  };
}

function corruptFixtures(...names) {
  return fc.oneof(...names.map((name) => corruptBytes(loadFixtureBytes(name))));
}

const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const WORKBOOK_PARTS = unzipSync(loadFixtureBytes('reef-list.xlsx'));
const SHEET_TEXT = strFromU8(WORKBOOK_PARTS[SHEET_PATH]);

function replaceSheet(sheetText) {
  return zipSync({ ...WORKBOOK_PARTS, [SHEET_PATH]: strToU8(sheetText) }, { level: 0 });
}

const BACKUP_BYTES = loadFixtureBytes('backup-v1.zip');
const BACKUP_FILES = unzipSync(BACKUP_BYTES, { filter: ({ name }) => !/\.(csv|gpx)$/.test(name) });
const CATCHES_PATH = 'records/catches/1.jsonl';
const JSON_FRAGMENTS = ['null', '"__proto__":1,', '../', 'e99', '9', ...'[]{}",:-\n'];

function replaceBackupFile(path, text, level = 0) {
  return zipSync({ ...BACKUP_FILES, [path]: strToU8(text) }, { level });
}

function hasValidRecords({ archive, recordFiles, photos }) {
  const isValidFile = (file) => {
    const { schema } = getDescriptor(file.collection);
    return readRecordFile(archive, file).copies.every(
      (copy) => idField.safeParse(copy.id).success && schema.safeParse(copy).success,
    );
  };
  return (
    recordFiles.every(isValidFile) &&
    photos.every(({ photoId }) => idField.safeParse(photoId).success)
  );
}

export const IMPORT_TARGETS = {
  backup: {
    runCountScale: 0.25,
    arbitrary: fc.oneof(
      corruptBytes(BACKUP_BYTES),
      corruptBytes(zipSync(BACKUP_FILES)),
      ...['saltmark-backup.json', CATCHES_PATH, 'records/photos/1.jsonl'].map((path) =>
        corruptText(strFromU8(BACKUP_FILES[path]), JSON_FRAGMENTS).map((text) =>
          replaceBackupFile(path, text),
        ),
      ),
    ),
    generateLargeInputs: () => [
      createZipBomb('saltmark-backup.json', 2000),
      createZipBomb('saltmark-backup.json', 1000, 100),
      ...['['.repeat(2e6), '\n{}'.repeat(6e5), `{"photoIds":[${'0,'.repeat(1e6)}0]}`].map((text) =>
        replaceBackupFile(CATCHES_PATH, text, 1),
      ),
    ],
    parseInput(bytes) {
      const archive = openBackupArchive(convertToDocument({ name: 'backup.zip', bytes }));
      return archive && runStepsSync(validateBackup(archive));
    },
    isValidResult: (backup) => backup === undefined || hasValidRecords(backup),
    isExpectedError: (error) => error instanceof InputError,
  },
  gpx: createFileTarget(
    createTextInputs({
      validTexts: [
        '<?xml version="1.0"?><gpx><wpt lat="27.5" lon="-82.5"><name>A &amp; B</name><desc><![CDATA[x]]></desc></wpt><wpt lat="1" lon="2"/></gpx>',
        '<!DOCTYPE gpx [<!ENTITY a "&b;&b;"><!ENTITY b "&a;&a;">]><gpx><wpt lat="1" lon="2"><name>&a;</name></wpt></gpx>',
      ],
      fragments: ['&#', ']]>', '<!--', '<a>', ' a="1"', 'e9', '9', '\0', '\ud83d', ...'"\n <>/&-.'],
      longTextPrefixes: ['<gpx>', '<gpx><wpt lat="', '<gpx><wpt', '<gpx><wpt><name>'],
    }),
  ),
  spotCsv: createFileTarget(
    createTextInputs({
      validTexts: [
        'Title\nName,Lat,Lat Min,Lon,Lon Min,Notes\n"A, B",27,30.5,-82,45.1,"x\ny"\nC,28,1.5,-83,2.5,\n',
        '-82.5,27.5,Reef\n-82.6,27.6,Ledge',
      ],
      fragments: ['e9', '9', ' "', '\0', '\ud83d', ...'"\',;\n -.W'],
      longTextPrefixes: ['', 'Name,Lat,Lon\nA,', 'Name,Position\nA,"'],
    }),
  ),
  catchCsv: createFileTarget(
    createTextInputs({
      validTexts: [
        'Date,Time,Time Zone,Species,Weight,Qty,Lat,Lon\n"Jun 13, 2026",7:42 AM,America/New York,Snook,8 lb 4 oz,2,27.7,-82.5\n1/1/70,0.5,+14,Cod,8-4,1,,',
        'Date,Species,Tide,Wind (kt),Wind from,Pressure (hPa),Depth (m)\n1/1/26,Cod,low,12 mph,SW,1016,9.5',
      ],
      fragments: ['9', '0', '½', ' pm', ...'",/:\n -.'],
      longTextPrefixes: [
        'Species,Date\nCod,',
        'Species,Date,Time\nCod,1/1/26,',
        'Species,Date,Weight\nCod,1/1/26,',
      ],
    }),
  ),
  kml: createFileTarget(
    createTextInputs({
      validTexts: [
        '<kml><Style id="a"><IconStyle><color>ff0000ff</color></IconStyle></Style><Folder><name>A</name><Placemark><styleUrl>#a</styleUrl><description><![CDATA[<b>x</b>]]></description><Data name="Depth"><value>62 ft</value></Data><Point><coordinates>-83.1,27.6,0</coordinates></Point></Placemark></Folder></kml>',
      ],
      fragments: ['<div>', '<Point/>', ';base64,', '9', ...'<&,- '],
      longTextPrefixes: ['<kml><Placemark>'],
    }),
  ),
  htmlDescription: {
    ...createTextInputs({
      validTexts: [
        '<p><a href="x">A</a></p><table><tr><td>B</td></tr></table><ol><li>C<br></li></ol>',
      ],
      fragments: ['<div>', '<ol><li>', '<blockquote>a', '</b>', ';base64,', ...'<&" '],
      longTextPrefixes: ['<br>'],
    }),
    runCountScale: 0.25,
    parseInput: convertDescriptionToText,
    isValidResult: (text) => text !== '',
    isExpectedError: () => false,
  },
  plotterFile: createFileTarget({
    arbitrary: corruptFixtures('lowrance-v3.usr', 'lowrance-v4.usr', 'humminbird.hwr'),
    generateLargeInputs: () =>
      [2, 4, 6].map((version) =>
        Buffer.alloc(1_000_000, 0xff).fill(Uint8Array.of(version, 0), 0, 2),
      ),
    runCountScale: 1,
  }),
  archive: createFileTarget({
    arbitrary: corruptFixtures('placemarks.kmz', 'reef-list.xlsx', 'zip64.zip'),
    generateLargeInputs: () =>
      ['doc.kml', 'xl/workbook.xml'].flatMap((path) => [
        createZipBomb(path, 2000),
        createZipBomb(path, 2000, 100),
      ]),
  }),
  workbook: createFileTarget({
    arbitrary: fc.oneof(
      corruptText(SHEET_TEXT, ['9', '99999999', 'ZZZ', ...'<>"/-']).map(replaceSheet),
      corruptFixtures('reef-list.xls'),
    ),
    generateLargeInputs: () =>
      [
        SHEET_TEXT.replace('A1:F5', 'A1:XFD1048576'),
        SHEET_TEXT.replaceAll(/r="([A-Z]?)5"/g, 'r="$14000000000"'),
        SHEET_TEXT.replace('r="F5"', 'r="ZZZZZZ5"'),
      ].map(replaceSheet),
    runCountScale: 0.1,
  }),
};
