import type { WreckFile } from '@domain/wrecks';
import type { BundledData } from '@/services/files';

export const bundledData: BundledData = {
  loadWreckFiles() {
    // Unlike a static import, a context also bundles when the generated catalog is absent.
    const context = require.context('../../assets/wrecks', false, /\.json$/);
    const fileNames = context.keys();
    return fileNames.map((fileName) => context<WreckFile>(fileName));
  },
};
