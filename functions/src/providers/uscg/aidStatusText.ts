const HAZARD_CODE = 'HAZ NAV';

// The codes of a discrepancy's DISCREP_STATUS and of a temporary change's TC_STATUS.
const PHRASES_BY_CODE: Record<string, string> = {
  [HAZARD_CODE]: 'Hazard to navigation',
  MISSING: 'Missing',
  ADRIFT: 'Adrift',
  SINKING: 'Sinking',
  LEANING: 'Leaning',
  'OFF STA': 'Not at its charted position',
  'OFF STATION': 'Not at its charted position',
  'BUOY DMGD': 'Buoy damaged',
  'STRUCT DEST': 'Structure destroyed',
  'STRUCT DMGD': 'Structure damaged',
  'STRUCT MISSING': 'Structure missing',
  'LT EXT': 'Light out',
  'LT IMCH': 'Light shows the wrong color or rhythm',
  'REDUCED INT': 'Light dimmer than normal',
  'REDUCED INTENSITY': 'Light dimmer than normal',
  'NIGHT LT BURNING DAY': 'Light stays on by day',
  'MSLD SIG': 'Shows a misleading signal',
  'DAYMK MISSING': 'Daymark missing',
  'DAYMK DMGD': 'Daymark damaged',
  'DAYMK IMCH': 'Daymark differs from the chart',
  'DBD DEST': 'Dayboard destroyed',
  'DBD DMGD': 'Dayboard damaged',
  'TMK MISSING': 'Topmark missing',
  VEGETATION: 'Overgrown',
  'SS INOP': 'Sound signal out',
  'SS IMCH': 'Sound signal differs from the chart',
  'RAC INOP': 'Radar beacon out',
  'RBN IMCH': 'Radio beacon differs from the chart',
  'AIS INOP': 'AIS signal out',
  'AIS IMCH': 'AIS signal differs from the chart',
  TRLB: 'Temporarily replaced by a lighted buoy',
  TRUB: 'Temporarily replaced by an unlighted buoy',
  TRLT: 'Temporarily replaced by a light',
  TRDBN: 'Temporarily replaced by a daybeacon',
  TRSAIS: 'Temporarily replaced by an AIS signal',
  'OTHER DISC AIDS IN AREA': 'Other aids in the area are also faulty',
  'STATUS UNREPORTED': 'No details reported',
  OTHER: 'No details reported',
  ESTABLISHED: 'Newly placed',
  DISCONTINUED: 'Taken out of service',
  'DISCONTINUED FOR DREDGING': 'Taken out of service for dredging',
  RELOCATED: 'Moved',
  'RELOCATED FOR DREDGING': 'Moved for dredging',
};

function listCodes(status: string): string[] {
  return status.split('/').map((code) => code.trim());
}

/** Turns "LT EXT/SINKING" into "Light out. Sinking." An unknown code stays as it is. */
export function formatAidStatus(status = 'STATUS UNREPORTED'): string {
  return listCodes(status)
    .map((code) => `${PHRASES_BY_CODE[code.toUpperCase()] ?? code}.`)
    .join(' ');
}

export function hasHazardCode(status = ''): boolean {
  return listCodes(status).includes(HAZARD_CODE);
}
