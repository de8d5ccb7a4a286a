import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import PdfRendererView from 'react-native-pdf-renderer';
import { Loaded } from '../ui/loaded';
import { Notice } from '../ui/notice';
import { download } from './downloads';

/** Drawn by PDFKit on iOS and PdfRenderer on Android, which both want a local file. */
export function NativePdfView({ url }: { url: string }): ReactNode {
  const file = useQuery({
    queryKey: ['preview', url],
    queryFn: () => download({ url, fileName: `${randomUUID()}.pdf` }),
  });
  const [unreadableSource, setUnreadableSource] = useState<string>();

  return (
    <Loaded query={file}>
      {(source) =>
        source === unreadableSource ? (
          <Notice tone="danger" action={{ label: 'Réessayer', onPress: () => file.refetch() }}>
            Ce document n’a pas pu être affiché.
          </Notice>
        ) : (
          <PdfRendererView source={source} onError={() => setUnreadableSource(source)} />
        )
      }
    </Loaded>
  );
}
