import { ImportExportScreen } from '@/import-export/components/ImportExportScreen';

export default function ImportExportRoute() {
  return <ImportExportScreen />;
}
