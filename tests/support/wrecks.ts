export function buildWreck(fields = {}) {
  return { id: 'wreck-1', lat: 27.5, lon: -83, source: 'Test source', ...fields };
}

/** Replaces the wrecks that are bundled with the app on `device`. */
export function setBundledWrecks(device, wrecks) {
  device.services.bundledData.loadWreckFiles = () => [{ wrecks }];
}
