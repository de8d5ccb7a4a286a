import FileSearch from 'lucide-react-native/icons/file-search';
import type { ReactNode } from 'react';
import { navigate } from '../../navigation/navigate';
import { Row } from '../../ui/row';
import type { SharedDocument } from './use-share-document';

export function PreviewRow(document: SharedDocument): ReactNode {
  return (
    <Row
      icon={FileSearch}
      title="Aperçu du PDF"
      onPress={() => navigate('DocumentPreview', document)}
    />
  );
}
