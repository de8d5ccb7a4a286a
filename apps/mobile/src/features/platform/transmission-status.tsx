import type { Id } from '@vtc/core/identifiers/id';
import { desc, eq, or } from 'drizzle-orm';
import type { ReactNode } from 'react';
import { useLocalQuery } from '../../data/use-local-query';
import { Card } from '../../ui/card';
import { Section } from '../../ui/section';
import { transmissions } from './tables';
import { TransmissionDetail } from './transmission-detail';

/** Where a document, and all that follows it, stands at the platform. Nothing if it never went there. */
export function TransmissionStatus({ documentId }: { documentId: Id }): ReactNode {
  const isDocument = eq(transmissions.id, documentId);
  const { data: rows } = useLocalQuery(['transmissions', documentId], (db) =>
    db
      .select({ record: transmissions.record })
      .from(transmissions)
      .where(or(isDocument, eq(transmissions.invoiceId, documentId)))
      .orderBy(desc(isDocument), transmissions.lastDay),
  );
  if (!rows?.length) return null;
  return (
    <Section title="Plateforme agréée">
      <Card>
        {rows.map(({ record }) => (
          <TransmissionDetail key={record.id} transmission={record} />
        ))}
      </Card>
    </Section>
  );
}
