// Stand-ins for the grid providers, built from their documented formats.
import { copyAtForecastHour, createGribMessage } from './gribMessage';
import { createNetcdf4Bytes, defineAxis, importH5wasm } from './netcdf4File';
import { createNetcdfResponse } from './netcdfResponse';

/** Every stand-in has a value here. */
export const SEA_POSITION = { lat: 27.04, lon: -83.04 };

const ERDDAP_RUN_TIME = '2027-01-05T12:00:00Z';

export const GRID_SOURCE_OPTIONS = {
  earthdataLogin: 'operator:secret',
  hasCoastWatchPermission: true,
  importH5wasm,
};

// Parameter id, level type and value, in the order of the real files.
export const GFS_WAVE_FIELDS = {
  HTSGW: ['10.0.3', 1, 2],
  PERPW: ['10.0.11', 1, 8],
  DIRPW: ['10.0.10', 1, 270],
};

export const GFS_WEATHER_FIELDS = {
  PRMSL: ['0.3.1', 101, 101_300],
  REFC: ['0.16.196', 10, 20],
  VIS: ['0.19.0', 1, 9260],
  GUST: ['0.2.22', 1, 15],
  surfaceTMP: ['0.0.0', 1, 300],
  TMP: ['0.0.0', 103, 283.15],
  UGRD: ['0.2.2', 103, 10],
  VGRD: ['0.2.3', 103, 5],
  PRATE: ['0.1.7', 1, 0.001],
  meanPRATE: ['0.1.7', 1, 0.005, { productTemplate: 8 }],
  CAPE: ['0.7.6', 1, 1500],
  TCDC: ['0.6.1', 10, 40],
  meanTCDC: ['0.6.1', 10, 100, { productTemplate: 8 }],
};

// Temperature, salinity, surface velocity, surface height and depth-averaged velocity.
const RTOFS_VALUES = {
  '10.3.0': 293.15,
  '10.4.3': 35,
  '10.1.2': 0.5,
  '10.1.3': -1,
  '10.3.195': 0.2,
  '10.1.194': 0.1,
  '10.1.195': 0.1,
};

/** `grid` has the options of `createGribMessage`. Its packed integers are added to each value. */
export function createGfsResponse(fields, grid = { rows: [[0]], firstLat: 27, firstLon: 277 }) {
  const messages = Object.values(fields).map(([parameterId, levelType, referenceValue, options]) =>
    createGribMessage({ parameterId, levelType, referenceValue, ...grid, ...options }),
  );
  return { body: Buffer.concat(messages) };
}

export function createRtofsMessages(grid) {
  return Object.entries(RTOFS_VALUES).map(([parameterId, referenceValue]) =>
    createGribMessage({ parameterId, levelType: 160, referenceValue, stepDeg: 0.08, ...grid }),
  );
}

/** A file has 24 steps that end at its hour: hourly to hour 72, and 3 hours apart after it. */
export function createRtofsResponse(url, getMessages) {
  const fileHour = Number(url.match(/\.f(\d{3})/)[1]);
  const stepHours = fileHour > 72 ? 3 : 1;
  const hours = Array.from({ length: 24 }, (_, index) => fileHour - (23 - index) * stepHours);
  const messages = hours.flatMap((hour) =>
    getMessages(hour).map((message) => copyAtForecastHour(message, hour)),
  );
  return { body: Buffer.concat(messages) };
}

/** Each value rises by 1/128 of its unit per forecast hour. */
export function createRisingRtofsResponse(url) {
  return createRtofsResponse(url, (hour) =>
    createRtofsMessages({ rows: [[hour]], binaryScale: -7, firstLat: 27.04, firstLon: 276.96 }),
  );
}

export const MUR_PACKING = { _FillValue: -32768, scale_factor: 0.001, add_offset: 298.15 };

/** One row from `SEA_POSITION` eastward: sea, land with a temperature, and a fill value. */
export async function createMurResponse(temperatureC = 22) {
  const packedValue = (temperatureC - 25) * 1000;
  const shape = [1, 1, 3];
  const body = await createNetcdf4Bytes({
    lat: defineAxis([27.04]),
    lon: defineAxis([-83.04, -83.03, -83.02]),
    mask: { data: [1, 2, 1], shape, dtype: '<b' },
    analysed_sst: {
      data: [packedValue, packedValue, MUR_PACKING._FillValue],
      shape,
      dtype: '<h',
      chunks: shape,
      compression: 'gzip',
      attributes: MUR_PACKING,
    },
  });
  return { body };
}

export const VIIRS_FORMATS = {
  chlor_a: { dtype: '<f', attributes: { _FillValue: -32767 } },
  Kd_490: { dtype: '<h', attributes: { _FillValue: -32767, scale_factor: 0.0002, add_offset: 0 } },
};

/** The centers of two adjacent VIIRS cells. The first contains `SEA_POSITION`. */
export const VIIRS_POSITIONS = [
  { lat: 27 + 1 / 48, lon: -83 - 1 / 48 },
  { lat: 27 - 1 / 48, lon: -83 - 1 / 48 },
];

/** `packedValues` has one value for each of `VIIRS_POSITIONS`, or null under cloud. */
export async function createViirsResponse(name, packedValues) {
  const format = VIIRS_FORMATS[name];
  const data = packedValues.map((value) => value ?? format.attributes._FillValue);
  const body = await createNetcdf4Bytes({
    lat: defineAxis(VIIRS_POSITIONS.map(({ lat }) => lat)),
    lon: defineAxis([VIIRS_POSITIONS[0].lon]),
    [name]: { data, shape: [2, 1], ...format },
  });
  return { body };
}

export const LOGIN_PAGE = { body: '<html><title>Earthdata Login</title></html>' };

/** Earthdata issues `token` to the operator, and answers any other token with its login page. */
export function setEarthdataResponses(server, token = 'first-token') {
  server.setResponse('/api/users/find_or_create_token', (_url, { method, headers }) =>
    method === 'POST' && headers.authorization === `Basic ${btoa('operator:secret')}`
      ? { body: { access_token: token, token_type: 'Bearer' } }
      : { status: 401, body: { error: 'invalid_credentials' } },
  );
  const setFile = (urlPart, createResponse) =>
    server.setResponse(urlPart, (_url, { headers }) =>
      headers.authorization === `Bearer ${token}` ? createResponse() : LOGIN_PAGE,
    );
  setFile('podaac', createMurResponse);
  setFile('CHL.chlor_a', () => createViirsResponse('chlor_a', [1, 1]));
  setFile('KD.Kd_490', () => createViirsResponse('Kd_490', [850, 850]));
}

/** Makes `server` answer like every grid provider, with every run published. */
export function setGridResponses(server) {
  server.setResponse('filter_gfswave.pl', createGfsResponse(GFS_WAVE_FIELDS));
  server.setResponse('filter_gfs_0p25.pl', createGfsResponse(GFS_WEATHER_FIELDS));
  server.setResponse('_std.grb2', createRisingRtofsResponse);
  setEarthdataResponses(server);
  server.setResponse(
    '/erddap/griddap/',
    createNetcdfResponse({
      timesMs: [Date.parse(ERDDAP_RUN_TIME)],
      lats: [SEA_POSITION.lat],
      lons: [SEA_POSITION.lon],
      analysed_sst: [15],
      mask: Uint8Array.of(1),
      chlor_a: [4],
      kd_490: [0.34],
    }),
  );
  server.setResponse('.json?time', { body: { table: { rows: [[ERDDAP_RUN_TIME]] } } });
}
