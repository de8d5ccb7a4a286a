import type { PreviewedClient, RowProblem } from '@vtc/core/client-imports/import-preview';
import { CLIENTS_PER_BATCH } from '@vtc/core/contract/features/client-imports';
import { LIMITS } from '@vtc/core/contract/limits';
import type { Problem } from '@vtc/core/contract/problems';
import { toProblem } from '@vtc/core/contract/problems';
import { routes } from '@vtc/core/contract/routes';
import type { Id } from '@vtc/core/identifiers/id';
import { countOf } from '@vtc/core/text/count-of';
import { chunk } from 'es-toolkit/array/chunk';
import type { Result } from 'neverthrow';
import { err, ok } from 'neverthrow';
import { useState } from 'react';
import type { Action } from '../../data/use-action';
import { useAction } from '../../data/use-action';
import { openTab } from '../../navigation/navigate';
import { usePorts, useWorkspace } from '../../session/contexts';
import { useToast } from '../../ui/toast';

/** Its id is made once, at the preview, so that sending it again after a cut adds nothing. */
export type Candidate = PreviewedClient & { id: Id };

export interface PreviewedFile {
  name: string;
  candidates: Candidate[];
  problems: RowProblem[];
}

export function useFilePreview(): { file: PreviewedFile | null; choose: Action } {
  const { filePicker, newId } = usePorts();
  const { session, device } = useWorkspace();
  const [file, setFile] = useState<PreviewedFile | null>(null);

  async function pickAndPreview(): Promise<Result<PreviewedFile | null, Problem>> {
    const picked = await filePicker.pick();
    if (!picked) return ok(file);
    if (picked.size > LIMITS.uploadedFile)
      return err(toProblem({ code: 'too_large', maxBytes: LIMITS.uploadedFile }));

    // The server looks for duplicates, so it must have the clients added offline.
    await device.sync();
    const preview = await session.call(routes.previewClientImport, { body: await picked.read() });
    return preview.map(({ clients, problems }) => ({
      name: picked.name,
      candidates: clients.map((client) => ({ ...client, id: newId() })),
      problems,
    }));
  }

  return { file, choose: useAction(pickAndPreview, { onDone: (previewed) => setFile(previewed) }) };
}

interface ClientImport {
  chosen: Candidate[];
  isChosen(candidate: Candidate): boolean;
  toggle(candidate: Candidate): void;
  /** From 0 to 1. */
  progress: number;
  add: Action;
}

/** Every client of the file starts ticked, except the duplicates. */
export function useClientImport(candidates: Candidate[]): ClientImport {
  const { session, device } = useWorkspace();
  const toast = useToast();
  const [ticks, setTicks] = useState<Record<Id, boolean>>({});
  const [progress, setProgress] = useState(0);
  const isChosen = ({ id, duplicate }: Candidate): boolean => ticks[id] ?? !duplicate;
  const chosen = candidates.filter(isChosen);

  async function sendBatches(): Promise<Result<void, Problem>> {
    const batches = chunk(chosen, CLIENTS_PER_BATCH);
    setProgress(0);
    for (const [index, clients] of batches.entries()) {
      const added = await session.call(routes.addClientBatch, { body: { clients } });
      if (added.isErr()) return err(added.error);
      // The last step is the sync that brings them back.
      setProgress((index + 1) / (batches.length + 1));
    }
    return device.sync();
  }

  const add = useAction(sendBatches, {
    onDone: () => toast(countOf(chosen.length, 'client importé', 'clients importés')),
    navigateOnDone: () => openTab('Clients'),
  });
  const toggle = (candidate: Candidate): void =>
    setTicks({ ...ticks, [candidate.id]: !isChosen(candidate) });
  return { chosen, isChosen, toggle, progress, add };
}
