import type { Problem } from '@vtc/core/contract/problems';
import type { Result } from 'neverthrow';
import { useState } from 'react';
import type { RemoteFile } from '../ports/sharing';
import { useWorkspace } from '../session/contexts';
import type { Session } from '../session/session';
import { type Action, type ActionOptions, useAction } from './use-action';
import { useSharing } from './use-sharing';

// The size is an estimate, so the bar stops short of its end.
const MOST_PERCENT = 95;

interface Link {
  url: string;
  estimatedBytes?: number;
}

interface Download<Input> extends ActionOptions<void, Input> {
  /** A ZIP by default. */
  mimeType?: RemoteFile['mimeType'];
  nameOf(input: Input): string;
  linkTo(input: Input, session: Session): Promise<Result<Link, Problem>>;
}

export interface SharedDownload<Input = void> extends Action<Input> {
  percent: number;
}

/** Sends what is still on the phone, downloads a file and opens the share sheet on it. */
export function useSharedDownload<Input = void>({
  mimeType = 'application/zip',
  nameOf,
  linkTo,
  ...options
}: Download<Input>): SharedDownload<Input> {
  const { session, device } = useWorkspace();
  const { shareFile } = useSharing();
  const [percent, setPercent] = useState(0);

  const action = useAction(async (input: Input) => {
    setPercent(0);
    const synced = await device.sync();
    if (synced.isErr()) return synced;
    return (await linkTo(input, session)).asyncAndThen(({ url, estimatedBytes }) =>
      shareFile({
        url,
        fileName: nameOf(input),
        mimeType,
        onProgress: (bytes) =>
          setPercent(Math.min(MOST_PERCENT, Math.round((100 * bytes) / (estimatedBytes || 1)))),
      }),
    );
  }, options);
  return { ...action, percent };
}
