import { ExportScreen } from './export-screen';

export const exportScreens = { Export: ExportScreen };
