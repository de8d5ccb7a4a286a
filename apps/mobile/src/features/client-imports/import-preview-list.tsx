import type { RowProblem } from '@vtc/core/client-imports/import-preview';
import { countOf } from '@vtc/core/text/count-of';
import { partition } from 'es-toolkit/array/partition';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useMemo } from 'react';
import { EmptyState } from '../../ui/empty-state';
import { Icon } from '../../ui/icon';
import { List } from '../../ui/list';
import { Row } from '../../ui/row';
import { clientSummary, SHARED_DETAIL_LABELS } from '../clients/client-wording';
import type { Candidate, PreviewedFile } from './use-client-import';

type Entry = { key: string; group: string } & ({ problem: RowProblem } | { candidate: Candidate });

/** What needs a look comes first. */
function entriesOf({ candidates, problems }: PreviewedFile): Entry[] {
  const [duplicates, newcomers] = partition(candidates, ({ duplicate }) => duplicate !== null);
  const under = (group: string, members: Candidate[]): Entry[] =>
    members.map((candidate) => ({ key: candidate.id, group, candidate }));
  const leftOut = countOf(
    problems.length,
    'information laissée de côté',
    'informations laissées de côté',
  );
  return [
    ...problems.map((problem, place) => ({ key: String(place), group: leftOut, problem })),
    ...under(countOf(duplicates.length, 'doublon possible', 'doublons possibles'), duplicates),
    ...under(countOf(newcomers.length, 'nouveau client', 'nouveaux clients'), newcomers),
  ];
}

function detailOf(candidate: Candidate): string {
  const { duplicate } = candidate;
  return duplicate
    ? `Même ${SHARED_DETAIL_LABELS[duplicate.shares]} que « ${duplicate.name} »`
    : clientSummary(candidate);
}

interface ImportPreviewListProps {
  file: PreviewedFile;
  isChosen(candidate: Candidate): boolean;
  onToggle(candidate: Candidate): void;
}

export function ImportPreviewList({ file, isChosen, onToggle }: ImportPreviewListProps): ReactNode {
  const entries = useMemo(() => entriesOf(file), [file]);

  function renderEntry(entry: Entry): ReactNode {
    if ('problem' in entry) {
      return (
        <Row
          leading={<Icon glyph={TriangleAlert} color="warning" />}
          title={`Ligne ${entry.problem.row}`}
          detail={entry.problem.message}
        />
      );
    }
    const { candidate } = entry;
    return (
      <Row
        title={candidate.name}
        detail={detailOf(candidate)}
        checked={isChosen(candidate)}
        onPress={() => onToggle(candidate)}
      />
    );
  }

  return (
    <List
      items={entries}
      keyOf={({ key }) => key}
      groupOf={({ group }) => group}
      renderItem={renderEntry}
      empty={
        <EmptyState
          icon={SearchX}
          title="Aucun client dans ce fichier"
          hint="Il n’y a rien sous sa ligne de titres."
        />
      }
    />
  );
}
