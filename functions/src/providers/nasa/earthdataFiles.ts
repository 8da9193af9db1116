import { createReadStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import type { File as Hdf5File } from 'h5wasm/node';
import { z } from 'zod';

import { MINUTE_MS } from '@domain/durations';

import { ignoreNotFound, type HttpClient } from '../httpClient';
import { memoizeLoader } from '../memoizeLoader';

// Returns an unexpired token of the account, creating one if needed. Tokens last 60 days.
const TOKEN_URL = 'https://urs.earthdata.nasa.gov/api/users/find_or_create_token';

// Shorter than the interval of the schedules, so that each invocation gets a current token.
const TOKEN_REUSE_MS = 5 * MINUTE_MS;

const HDF5_SIGNATURE = Buffer.from('\x89HDF\r\n\x1a\n', 'latin1');

const tokenSchema = z.object({ access_token: z.string().min(1) });

export type EarthdataOptions = {
  /** `username:password` of the operator's NASA Earthdata account. */
  earthdataLogin: string;
  /** The package is 4 MB of WebAssembly, so only the functions that read a file load it. */
  importH5wasm(): Promise<typeof import('h5wasm/node')>;
};

/**
 * Downloads the NetCDF-4 file at `url` and calls `readFile`, after which the file is closed and
 * deleted. Resolves to whether the file is published.
 */
export type EarthdataReader = (url: string, readFile: (file: Hdf5File) => void) => Promise<boolean>;

export function createEarthdataReader(
  httpClient: HttpClient,
  { earthdataLogin, importH5wasm }: EarthdataOptions,
  getTimeMs: () => number,
): EarthdataReader {
  async function fetchToken(): Promise<string> {
    if (!earthdataLogin.includes(':')) throw new Error('EARTHDATA_LOGIN must be username:password');
    const credentials = Buffer.from(earthdataLogin.trim()).toString('base64');
    const body = await httpClient.postForJson(TOKEN_URL, `Basic ${credentials}`);
    return tokenSchema.parse(body).access_token;
  }

  // A rejection is shared too, because repeated attempts with a wrong password can lock the account.
  const loadTokenOutcome = memoizeLoader(
    () => Promise.allSettled([fetchToken()]),
    TOKEN_REUSE_MS,
    getTimeMs,
  );

  async function readHdf5File(filePath: string, readFile: (file: Hdf5File) => void) {
    const h5wasm = await importH5wasm();
    // By default, a corrupt chunk is only printed, and reads as uninitialized memory.
    (await h5wasm.ready).activate_throwing_error_handler();
    const file = new h5wasm.File(filePath, 'r');
    try {
      readFile(file);
    } finally {
      file.close();
    }
  }

  return async (url, readFile) => {
    const [token] = await loadTokenOutcome();
    if (token.status === 'rejected') throw token.reason;
    const authorization = `Bearer ${token.value}`;
    const directory = await mkdtemp(path.join(tmpdir(), 'earthdata-'));
    const filePath = path.join(directory, 'download.nc');
    try {
      const download = httpClient.downloadFile(url, filePath, authorization);
      if ((await ignoreNotFound(download)) === null) return false;
      if (!(await isHdf5File(filePath))) {
        throw new Error(`${url} is not HDF5; Earthdata returns its login page for a refused token`);
      }
      await readHdf5File(filePath, readFile);
      return true;
    } finally {
      await rm(directory, { recursive: true });
    }
  };
}

async function isHdf5File(filePath: string): Promise<boolean> {
  const prefix = await buffer(createReadStream(filePath, { end: HDF5_SIGNATURE.length - 1 }));
  return HDF5_SIGNATURE.equals(prefix);
}
