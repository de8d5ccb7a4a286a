import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { ProblemNotice } from '../../ui/notice';
import { type SharedDocument, useShareDocument } from './use-share-document';

export function ShareDocumentButton(document: SharedDocument): ReactNode {
  const share = useShareDocument(document);
  return (
    <>
      <ProblemNotice problem={share.problem} />
      <Button label="Partager" icon={Share} isPending={share.isPending} onPress={share.run} />
    </>
  );
}
