import { DocumentPreviewScreen } from './document-preview-screen';

export const documentScreens = { DocumentPreview: DocumentPreviewScreen };
