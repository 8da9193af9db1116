import { chromium, type Browser } from 'playwright-core';
import { findSystemExecutable } from './executables';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function launchChromium(): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM_PATH ?? EXECUTABLE_NAMES.map(findSystemExecutable).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH; set CHROMIUM_PATH');
  return chromium.launch({
    executablePath,
    // Keeps the browser on loopback.
    args: [
      '--disable-quic',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    ],
  });
}
