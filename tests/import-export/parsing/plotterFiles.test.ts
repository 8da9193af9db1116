import { readWaypointFile } from '@/import-export/importing/readImportFile';
import { createFile } from '../importFile';
import { loadFixtureBytes } from '../loadFixtureBytes';

const readWaypoints = async (bytes) => (await readWaypointFile(createFile('', bytes))).waypoints;

describe('a Lowrance file of version 4', () => {
  const NAME_BYTES = Buffer.from('Twin Ledges', 'utf16le');

  test.each([
    [
      { icon: 42, colorIndex: 3 },
      { symbol: 'anchor', color: undefined },
    ],
    [
      { icon: 0, colorIndex: 3 },
      { symbol: undefined, color: 'yellow' },
    ],
  ])('with %j gives %j', async ({ icon, colorIndex }, expectedFields) => {
    const bytes = loadFixtureBytes('lowrance-v4.usr');
    // The position and the flags lie between the name and the icon.
    const iconOffset = bytes.indexOf(NAME_BYTES) + NAME_BYTES.length + 12;
    bytes.writeInt16LE(icon, iconOffset);
    bytes.writeInt16LE(colorIndex, iconOffset + 2);
    expect((await readWaypoints(bytes))[0]).toMatchObject(expectedFields);
  });

  test('that ends inside a waypoint is refused', async () => {
    const bytes = loadFixtureBytes('lowrance-v4.usr');
    await expect(readWaypoints(bytes.subarray(0, bytes.indexOf(NAME_BYTES) + 100))).rejects.toThrow(
      'cut short',
    );
  });
});

describe('a Humminbird file', () => {
  let bytes;

  beforeEach(() => {
    bytes = loadFixtureBytes('humminbird.hwr');
  });

  test('gives the icon and the depth of a waypoint', async () => {
    bytes.writeUInt8(13, 9);
    bytes.writeUInt16BE(3048, 10);
    expect((await readWaypoints(bytes))[0]).toMatchObject({ symbol: 'wreck', depthFt: 100 });
  });

  test('can fill the name field with no terminator', async () => {
    bytes.write('Twelve Chars', 24);
    expect((await readWaypoints(bytes))[0].name).toBe('Twelve Chars');
  });

  test('has empty slots that are not waypoints', async () => {
    bytes.writeUInt8(0, 8);
    expect(await readWaypoints(bytes)).toMatchObject([{ name: 'Culverts' }]);
  });

  test('with an unknown record is refused', async () => {
    bytes.writeUInt32BE(0x09090909, 36);
    await expect(readWaypoints(bytes)).rejects.toThrow('damaged');
  });

  test('that holds only a track says what to choose', async () => {
    bytes.writeUInt32BE(0x01030000, 0);
    await expect(readWaypoints(bytes)).rejects.toThrow('Choose the .hwr file');
  });
});
