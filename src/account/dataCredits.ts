type DataCredit = { source: string; usage: string; url: string };

export const DATA_CREDITS: { title: string; credits: DataCredit[] }[] = [
  {
    title: 'Tides and weather',
    credits: [
      {
        source: 'NOAA Tides and Currents',
        usage: 'Tides, water levels and station currents',
        url: 'https://tidesandcurrents.noaa.gov',
      },
      {
        source: 'Neaps tide database',
        usage: 'Stations, and the constants for computed tides and currents',
        url: 'https://github.com/openwatersio/tide-database',
      },
      {
        source: '© OpenStreetMap contributors',
        usage: 'Coastline and time zones, under the Open Database License (ODbL)',
        url: 'https://www.openstreetmap.org/copyright',
      },
      {
        source: 'National Weather Service',
        usage: 'Marine forecasts and advisories',
        url: 'https://www.weather.gov/marine',
      },
      {
        source: 'National Data Buoy Center',
        usage: 'Buoy readings',
        url: 'https://www.ndbc.noaa.gov',
      },
      {
        source: 'NOAA NCEP',
        usage: 'GFS and GFS-Wave forecast models',
        url: 'https://nomads.ncep.noaa.gov',
      },
      {
        source: 'PacIOOS, University of Hawaii',
        usage: 'Wave and wind forecasts',
        url: 'https://www.pacioos.hawaii.edu',
      },
    ],
  },
  {
    title: 'Satellites and radar',
    credits: [
      {
        source: 'NASA JPL and MEaSUREs',
        usage: 'MUR sea surface temperature',
        url: 'https://podaac.jpl.nasa.gov',
      },
      {
        source: 'NOAA CoastWatch',
        usage: 'Chlorophyll and clarity; surface currents with Copernicus and AVISO+',
        url: 'https://coastwatch.noaa.gov',
      },
      {
        source: 'NASA Ocean Color',
        usage: 'MODIS water clarity',
        url: 'https://oceancolor.gsfc.nasa.gov',
      },
      {
        source: 'NOAA IOOS',
        usage: 'Coastal radar currents',
        url: 'https://ioos.noaa.gov',
      },
    ],
  },
  {
    title: 'Wrecks and notices',
    credits: [
      {
        source: 'NOAA Office of Coast Survey',
        usage: 'Charted and surveyed wrecks',
        url: 'https://nauticalcharts.noaa.gov',
      },
      {
        source: 'Florida Fish and Wildlife Conservation Commission',
        usage: 'Vessels sunk as reefs',
        url: 'https://myfwc.com',
      },
      {
        source: 'U.S. Coast Guard Navigation Center',
        usage: 'Notices to mariners and safety broadcasts',
        url: 'https://www.navcen.uscg.gov',
      },
    ],
  },
];
