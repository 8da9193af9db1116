/** Creates a tile with 1° cells at 0°N 0°E. Each variable is a list of time steps, each of rows. */
export function createTile(stepsByVariable, overrides = {}) {
  const [steps] = Object.values(stepsByVariable);
  const values = Object.fromEntries(
    Object.entries(stepsByVariable).map(([variable, variableSteps]) => [
      variable,
      Float32Array.from(variableSteps.flat(2)),
    ]),
  );
  return {
    originLat: 0,
    originLon: 0,
    cellSizeDeg: 1,
    rowCount: steps[0].length,
    columnCount: steps[0][0].length,
    timesMs: steps.map((_, timeIndex) => timeIndex * 3 * 3_600_000),
    values,
    ...overrides,
  };
}
