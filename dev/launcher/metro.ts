import { getPorts } from '../emulatorSettings';
import { startServer } from './processes';

function startMetro(projectRoot: string, port: number, flags: string[]): Promise<void> {
  return startServer({
    name: `metro-${port}`,
    command: 'expo',
    args: ['start', projectRoot, `--port=${port}`, ...flags],
    readyPattern: /Waiting on/,
  });
}

export function startPhoneServer(isLanEnabled: boolean): Promise<void> {
  return startMetro('dev', getPorts().metro, [
    '--dev-client',
    isLanEnabled ? '--lan' : '--localhost',
  ]);
}

export function startPreviewServer(): Promise<void> {
  return startMetro('dev/preview', getPorts().preview, ['--localhost']);
}

export function getPreviewUrl(): string {
  return `http://localhost:${getPorts().preview}`;
}
