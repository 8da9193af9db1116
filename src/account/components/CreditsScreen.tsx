import { useOpenWebPage } from '@/ui/hooks/useAction';
import { Row } from '@/ui/Row';
import { ScrollBody } from '@/ui/ScrollBody';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

type DataCredit = { source: string; usage: string; url: string };

const DATA_CREDITS: { title: string; credits: DataCredit[] }[] = [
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
        usage: 'GFS, GFS-Wave and RTOFS forecast models',
        url: 'https://nomads.ncep.noaa.gov',
      },
    ],
  },
  {
    title: 'Satellites',
    credits: [
      {
        source: 'NASA JPL and MEaSUREs',
        usage: 'MUR sea surface temperature',
        url: 'https://podaac.jpl.nasa.gov',
      },
      {
        source: 'NOAA CoastWatch',
        usage: 'Backup source of satellite images',
        url: 'https://coastwatch.noaa.gov',
      },
      {
        source: 'NASA Ocean Biology DAAC',
        usage: 'VIIRS chlorophyll and water clarity',
        url: 'https://oceancolor.gsfc.nasa.gov',
      },
    ],
  },
  {
    title: 'Depths, places, wrecks and notices',
    credits: [
      {
        source: 'NOAA NCEI',
        usage: 'Depths, from its elevation models',
        url: 'https://www.ncei.noaa.gov',
      },
      {
        source: 'GeoNames',
        usage: 'Towns, canyons and banks, under CC BY 4.0',
        url: 'https://www.geonames.org',
      },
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

export function CreditsScreen() {
  const openWebPage = useOpenWebPage();

  return (
    <Sheet title="Data Credits">
      <ScrollBody>
        {DATA_CREDITS.map(({ title, credits }) => (
          <Section key={title} title={title}>
            {credits.map(({ source, usage, url }) => (
              <Row
                key={source}
                title={source}
                subtitle={usage}
                hasChevron
                onPress={() => openWebPage(url)}
              />
            ))}
          </Section>
        ))}
        <Text variant="caption" align="center">
          None of these organizations endorses Saltmark.
        </Text>
      </ScrollBody>
    </Sheet>
  );
}
