import { ClientImportScreen } from './client-import-screen';

export const clientImportScreens = { ClientImport: ClientImportScreen };
