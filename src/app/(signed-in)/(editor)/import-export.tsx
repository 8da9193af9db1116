export { ImportExportScreen as default } from '@/import-export/components/ImportExportScreen';
