import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import PdfRendererView from 'react-native-pdf-renderer';
import { Loaded } from '../ui/loaded';
import { download } from './downloads';

/** Drawn by PDFKit on iOS and PdfRenderer on Android, which both want a local file. */
export function NativePdfView({ url }: { url: string }): ReactNode {
  const file = useQuery({
    queryKey: ['preview', url],
    queryFn: () => download({ url, fileName: `${randomUUID()}.pdf` }),
  });
  return <Loaded query={file}>{(source) => <PdfRendererView source={source} />}</Loaded>;
}
