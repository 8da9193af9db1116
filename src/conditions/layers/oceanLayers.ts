import { calculateSstForecastTile } from '../calculations/sstForecast';
import { createReliefReader } from './depth/relief';
import type { OceanLayer } from './layerTypes';
import { fitDepthRange, fitSstRange, listTemperatureStops } from './scaleRanges';

// Night uses only reds and ambers, which preserve night vision, and none that resembles its brown
// land. Only a dangerous value is bright.
const NIGHT_RAMP = '#2A0208 #42030A #5A040B #73060B #8A0F08 #9A2203 #A53601 #AD4A03 #B35E04';
const NIGHT_HAZARD_RAMP = '#2A0208 #4A030A #6C050B #90080A #B21806 #CC3A03 #DE6205 #EB8A14 #F5B035';

// Each day ramp has equal steps of lightness, so that no part of it suggests a false edge.
const LAYERS_BY_ID = {
  sst: {
    name: 'SST',
    description:
      'Sea surface temperature. Slide back to see an edge move, or forward for the forecast. Tap the legend to narrow its range.',
    kind: 'image',
    tileLayer: 'sst',
    field: { variable: 'sstF' },
    unit: { quantity: 'temperature' },
    scale: { min: 50, max: 86 },
    colors: {
      day: '#062B5F #28309A #6533B3 #A03FA7 #D1528B #F66E60 #FF9B52 #FFC75A #FBF163',
      night: NIGHT_RAMP,
    },
    artwork: { shore: 0.05, offshore: 1, curvature: 46 },
    fitRange: fitSstRange,
    rangeControl: {
      label: 'Temperature range',
      limitLabels: { min: 'Coolest', max: 'Warmest' },
      resetLabel: 'Fit to Visible Water',
      listStops: listTemperatureStops,
    },
    dailyForecast: { tileLayer: 'sstForecast', calculateTile: calculateSstForecastTile },
    allowsBreaks: true,
  },
  chlorophyll: {
    name: 'Chlorophyll',
    description:
      'Water color by satellite, from clean blue to rich green. Gaps are clouds. Tap the legend to narrow its range.',
    kind: 'image',
    tileLayer: 'chlorophyll',
    field: { variable: 'chlorophyllMgM3' },
    unit: { symbol: 'mg/m³' },
    scale: { min: 0.03, max: 20, isLogarithmic: true },
    colors: {
      day: '#1D1A6F #003397 #01598E #087790 #03958F #2FB37B #72CB5E #B9DC4E #F7E967',
      night: NIGHT_RAMP,
    },
    artwork: { shore: 1, offshore: 0, curvature: -44 },
    rangeControl: {
      label: 'Chlorophyll range',
      limitLabels: { min: 'Bluest', max: 'Greenest' },
      resetLabel: 'Show Full Range',
      listStops: () => [0.03, 0.05, 0.07, 0.1, 0.15, 0.2, 0.3, 0.5, 0.7, 1, 1.5, 2, 3, 5, 10, 20],
    },
    hasCloudGaps: true,
    allowsBreaks: true,
  },
  depth: {
    name: 'Depth',
    description:
      'The shape of the bottom, lit from the northwest, with contours. Depths are approximate and not for navigation.',
    sourceLabel: 'Not for navigation',
    kind: 'survey',
    tileLayer: 'depth',
    field: { variable: 'depthFt' },
    unit: { quantity: 'depth' },
    scale: { min: 10, max: 10_000, isLogarithmic: true },
    colors: {
      day: '#F0FBF6 #BFEAE6 #8FD5DF #62BDDB #3FA1D1 #2983BF #1F65A6 #174887 #102C60',
      dusk: '#7FC4CC #5FADC0 #4496B4 #307FA5 #236893 #1A527E #133D66 #0D2A4D #071833',
      night: '#A8300A #962008 #821208 #6E0809 #590409 #440308 #300206 #1D0104 #0A0001',
    },
    artwork: { shore: 0.05, offshore: 0.95, curvature: -60 },
    fitRange: fitDepthRange,
    createRowReader: createReliefReader,
    allowsBreaks: true,
  },
  waves: {
    name: 'Waves',
    description:
      'Forecast height of open-water waves; bays show the nearest open water. Arrows point the way they travel.',
    kind: 'forecast',
    tileLayer: 'waves',
    field: { variable: 'waveHeightFt', fromDegVariable: 'waveFromDeg' },
    unit: { quantity: 'height' },
    scale: { min: 0, max: 12 },
    colors: {
      day: '#B8F2EA #74E0E6 #3CC5F2 #49A1F6 #6B79EA #834CCC #911E8C #81004B #63021D',
      night: NIGHT_HAZARD_RAMP,
    },
    artwork: { shore: 0.1, offshore: 0.8, curvature: 6, arrowDeg: 290 },
    printsValues: true,
  },
  wind: {
    name: 'Wind',
    description: 'Forecast sustained wind. Arrows point the way it blows.',
    kind: 'forecast',
    tileLayer: 'weather',
    field: { velocity: 'wind' },
    unit: { quantity: 'windSpeed' },
    scale: { min: 0, max: 30 },
    colors: {
      day: '#C0F7D8 #8DE8AE #4AD4B0 #10BABE #0B9BC9 #3576D5 #6745C6 #7C138C #710241',
      night: NIGHT_HAZARD_RAMP,
    },
    artwork: { shore: 0.15, offshore: 0.85, curvature: -22, arrowDeg: 135 },
    printsValues: true,
  },
  currents: {
    name: 'Currents',
    description:
      'Colors and arrows are forecast open-water surface currents, without the tide. Labels are tidal currents predicted at NOAA stations.',
    sourceLabel: 'Without tide',
    kind: 'forecast',
    tileLayer: 'currents',
    field: { velocity: 'current' },
    unit: { quantity: 'speed' },
    scale: { min: 0, max: 3 },
    colors: {
      day: '#1E346B #174796 #0363AB #0682AC #01A0AD #08BFA8 #60D992 #B7E970 #FCF47E',
      night: NIGHT_RAMP,
    },
    artwork: { shore: 0, offshore: 0.7, curvature: 26, arrowDeg: 40 },
    showsCurrentStations: true,
  },
  clarity: {
    name: 'Water Clarity',
    description: 'How far down you can see, estimated by satellite. Gaps are clouds.',
    sourceLabel: 'Estimate',
    kind: 'image',
    tileLayer: 'clarity',
    field: { variable: 'visibilityFt' },
    unit: { quantity: 'depth' },
    scale: { min: 0, max: 120 },
    colors: {
      day: '#E8CF8C #B1C76B #60BD7D #0AA894 #058E99 #00749A #00579F #0C389D #1D1F82',
      night: NIGHT_RAMP,
    },
    artwork: { shore: 0, offshore: 0.9, curvature: 18 },
    hasCloudGaps: true,
  },
} satisfies Record<string, OceanLayer>;

/** Stored in each user's layer selection, so an id must not change. */
export type OceanLayerId = keyof typeof LAYERS_BY_ID;

export const OCEAN_LAYERS: Record<OceanLayerId, OceanLayer> = LAYERS_BY_ID;

export const OCEAN_LAYER_IDS = Object.keys(LAYERS_BY_ID) as OceanLayerId[];
