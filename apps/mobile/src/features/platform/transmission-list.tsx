import { formatMonth } from '@vtc/core/calendar/format-dates';
import type { Id } from '@vtc/core/identifiers/id';
import { subjectOf } from '@vtc/core/platform/subject';
import { ATTENTION_STATUSES, type Transmission } from '@vtc/core/platform/transmission';
import { desc, inArray } from 'drizzle-orm';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Send from 'lucide-react-native/icons/send';
import { type ReactNode, useState } from 'react';
import { useLocalList } from '../../data/use-local-list';
import { useLocalQuery, useRecord } from '../../data/use-local-query';
import { navigate } from '../../navigation/navigate';
import { Amount } from '../../ui/amount';
import { Badge } from '../../ui/badge';
import { Choice } from '../../ui/choice';
import { EmptyState } from '../../ui/empty-state';
import { Stack } from '../../ui/layout';
import { PagedList } from '../../ui/paged-list';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { transmissionCollection, transmissions } from './tables';
import { TransmissionDetail } from './transmission-detail';
import { STATUS_BADGES } from './wording';

const NEEDS_ATTENTION = inArray(transmissions.status, ATTENTION_STATUSES);

const NOTHING_SENT = {
  icon: Send,
  title: 'Aucun envoi',
  hint: 'Vos prochaines factures et vos encaissements apparaîtront ici.',
};
const ALL_IS_WELL = {
  icon: CircleCheck,
  title: 'Rien à vérifier',
  hint: 'Aucun envoi n’est bloqué ni contesté.',
};

function ReportSheet({ id, onClose }: { id: Id; onClose(): void }): ReactNode {
  const { data: report } = useRecord(transmissionCollection, id);
  return (
    <Sheet title="Données pour les impôts" onClose={onClose}>
      {report && <TransmissionDetail transmission={report} />}
    </Sheet>
  );
}

export function TransmissionList({ header }: { header?: ReactNode }): ReactNode {
  const [isFiltered, setFiltered] = useState(false);
  const [reportId, setReportId] = useState<Id | null>(null);
  const { data: toCheck = 0 } = useLocalQuery(['transmissions', 'toCheck'], (db) =>
    db.$count(transmissions, NEEDS_ATTENTION),
  );
  const list = useLocalList(['transmissions', isFiltered], (db) =>
    db
      .select({ record: transmissions.record })
      .from(transmissions)
      .where(isFiltered ? NEEDS_ATTENTION : undefined)
      .orderBy(desc(transmissions.lastDay)),
  );
  const filters = [
    { value: false, label: 'Tous les envois' },
    { value: true, label: `À vérifier (${toCheck})` },
  ];
  const open = ({ id, invoiceId }: Transmission): void =>
    invoiceId ? navigate('Invoice', { invoiceId }) : setReportId(id);

  return (
    <>
      <PagedList
        list={list}
        header={
          <Stack>
            {header}
            <Choice
              label="Envois affichés"
              options={filters}
              value={isFiltered}
              onChange={setFiltered}
            />
          </Stack>
        }
        empty={<EmptyState {...(isFiltered ? ALL_IS_WELL : NOTHING_SENT)} />}
        keyOf={({ record }) => record.id}
        groupOf={({ record }) => formatMonth(record.to)}
        renderItem={({ record }) => (
          <Row
            title={subjectOf(record)}
            detail={record.reason ?? (record.isCorrection ? 'Rectificatif' : null)}
            trailing={
              <>
                <Amount amount={record.gross} />
                <Badge {...STATUS_BADGES[record.status]} />
              </>
            }
            onPress={() => open(record)}
          />
        )}
      />
      {reportId && <ReportSheet id={reportId} onClose={() => setReportId(null)} />}
    </>
  );
}
