export { exportBackup, exportCsv } from './backup';
export { applyImport, previewImport } from './import';
export { readSource } from '../domain/import/read-source';
