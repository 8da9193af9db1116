declare module 'magvar' {
  /** Returns the World Magnetic Model's declination in degrees, east positive. */
  export function magvar(lat: number, lon: number, altitudeKm: number, date: Date): number;
}
