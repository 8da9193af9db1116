import type { ExpoConfig } from 'expo/config';
import { createAppConfig } from '../config/createAppConfig';

// The manifest that Metro serves to a development build. The native project, which holds the
// keys, is generated from the repository root. This project root has no routes to type.
const config: ExpoConfig = {
  ...createAppConfig({ assetRoot: '../assets' }),
  experiments: { typedRoutes: false, reactCompiler: true },
};

export default config;
