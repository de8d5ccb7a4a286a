import { formatMonth } from '@vtc/core/calendar/format-dates';
import type { ReactElement, ReactNode } from 'react';
import { useLocalList } from '../../data/use-local-list';
import { PagedList } from '../../ui/paged-list';
import { DocumentRow } from './document-row';
import { type DocumentCriteria, selectDocuments } from './queries';

interface DocumentListProps extends DocumentCriteria {
  header?: ReactElement;
  empty?: ReactElement;
}

export function DocumentList({ header, empty, ...criteria }: DocumentListProps): ReactNode {
  const list = useLocalList(['documents', criteria], (db) => selectDocuments(db, criteria));
  return (
    <PagedList
      list={list}
      scrollResetKey={`${criteria.filter} ${criteria.search}`}
      keyOf={({ document }) => document.id}
      groupOf={({ document }) => formatMonth(document.issuedOn)}
      renderItem={({ document }) => (
        <DocumentRow document={document} hidesClient={Boolean(criteria.clientId)} />
      )}
      header={header}
      empty={empty}
    />
  );
}
