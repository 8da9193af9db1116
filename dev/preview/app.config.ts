import type { ExpoConfig } from 'expo/config';
import packageJson from '../../package.json';

const config: ExpoConfig = {
  name: 'Saltmark preview',
  slug: 'saltmark-preview',
  version: packageJson.version,
  platforms: ['web'],
  web: { bundler: 'metro', output: 'single' },
  experiments: { reactCompiler: true },
};

export default config;
