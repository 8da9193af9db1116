import * as logger from 'firebase-functions/logger';

import { HISTORY_DAY_COUNT } from '@domain/conditions/keys';
import { DAY_MS, HOUR_MS } from '@domain/durations';

import { listDailyRunTimesMs, type GridSource } from '../gridSource';
import type { HttpClient } from '../httpClient';
import { formatUrlDate } from '../provider';
import { createEmptyTiles, type ImageField } from '../tiles/tileBuilder';
import { convertKelvinToFahrenheit, estimateVisibilityFt } from '../tiles/unitConversions';
import {
  createEarthdataReader,
  type EarthdataOptions,
  type EarthdataReader,
} from './earthdataFiles';
import { fillTilesFromNetcdf4 } from './fillTilesFromNetcdf4';

const MUR_BASE_URL =
  'https://archive.podaac.earthdata.nasa.gov/podaac-ops-cumulus-protected/MUR-JPL-L4-GLOB-v4.1';
const VIIRS_BASE_URL = 'https://oceandata.sci.gsfc.nasa.gov/ob/getfile';

// NOAA-20 and NOAA-21. They pass at different times, so each fills some of the other's gaps.
const VIIRS_SATELLITES = ['JPSS1', 'JPSS2'];

type NasaProduct = {
  name: string;
  field: ImageField;
  timeOfDayMs: number;
  minDelayMs: number;
  /** Lists the files of one day. Each fills the gaps that those before it leave. */
  listUrls(fileDate: string): string[];
};

const MUR: NasaProduct = {
  name: 'NASA JPL MUR',
  field: {
    layer: 'sst',
    name: 'analysed_sst',
    landMaskName: 'mask',
    convertValue: convertKelvinToFahrenheit,
  },
  timeOfDayMs: 9 * HOUR_MS,
  minDelayMs: 20 * HOUR_MS,
  listUrls: (fileDate) => [
    `${MUR_BASE_URL}/${fileDate}090000-JPL-L4_GHRSST-SSTfnd-MUR-GLOB-v02.0-fv04.1.nc`,
  ],
};

function defineViirsProduct(suite: string, field: ImageField): NasaProduct {
  return {
    name: 'NASA VIIRS',
    field,
    timeOfDayMs: 12 * HOUR_MS,
    // A day's last passes, over the Pacific, end early on the next UTC day.
    minDelayMs: DAY_MS,
    listUrls: (fileDate) =>
      VIIRS_SATELLITES.map(
        (satellite) =>
          `${VIIRS_BASE_URL}/${satellite}_VIIRS.${fileDate}.L3m.DAY.${suite}.${field.name}.4km.NRT.nc`,
      ),
  };
}

const VIIRS_CHLOROPHYLL = defineViirsProduct('CHL', { layer: 'chlorophyll', name: 'chlor_a' });
const VIIRS_CLARITY = defineViirsProduct('KD', {
  layer: 'clarity',
  name: 'Kd_490',
  convertValue: estimateVisibilityFt,
});

export function createNasaSources(
  httpClient: HttpClient,
  options: EarthdataOptions,
  getTimeMs: () => number,
) {
  const readEarthdataFile = createEarthdataReader(httpClient, options, getTimeMs);
  return {
    mur: createSource(readEarthdataFile, MUR),
    viirsChlorophyll: createSource(readEarthdataFile, VIIRS_CHLOROPHYLL),
    viirsClarity: createSource(readEarthdataFile, VIIRS_CLARITY),
  };
}

function createSource(readEarthdataFile: EarthdataReader, product: NasaProduct): GridSource {
  const { name, field, timeOfDayMs, minDelayMs } = product;
  return {
    name,
    kind: 'satellite',
    cadenceMs: DAY_MS,
    listRunTimesMs: (nowMs) =>
      listDailyRunTimesMs(nowMs, { timeOfDayMs, minDelayMs, dayCount: HISTORY_DAY_COUNT }),

    async fetchRun(runMs, areas) {
      const tiles = createEmptyTiles(field.layer, areas, [runMs]);
      const errors: unknown[] = [];
      let fileCount = 0;
      for (const url of product.listUrls(formatUrlDate(runMs))) {
        try {
          const isPublished = await readEarthdataFile(url, (file) =>
            fillTilesFromNetcdf4(tiles, file, field),
          );
          if (isPublished) fileCount++;
        } catch (error) {
          errors.push(error);
        }
      }
      if (fileCount === 0 && errors.length > 0) throw errors[0];
      for (const error of errors) logger.error(`One ${field.name} file of ${name} failed`, error);
      return fileCount > 0 ? tiles : null;
    },
  };
}
