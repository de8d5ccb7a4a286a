import type { UseQueryResult } from '@tanstack/react-query';
import type { Logo } from '@vtc/core/contract/features/logo';
import { LIMITS } from '@vtc/core/contract/limits';
import { type Problem, toProblem } from '@vtc/core/contract/problems';
import { routes } from '@vtc/core/contract/routes';
import { err, ok, type Result } from 'neverthrow';
import { type Action, useAction } from '../../data/use-action';
import { useServerQuery } from '../../data/use-server-query';
import { usePorts, useWorkspace } from '../../session/contexts';

interface LogoEditor {
  logo: UseQueryResult<Logo, Problem>;
  change: Action<'choose' | 'remove'>;
}

export function useLogo(): LogoEditor {
  const { imagePicker } = usePorts();
  const { session } = useWorkspace();
  const logo = useServerQuery(routes.getLogo, {});

  async function choose(): Promise<Result<unknown, Problem>> {
    const image = await imagePicker.pick();
    if (!image) return ok();
    const maxBytes = LIMITS.uploadedFile;
    if (image.size > maxBytes) return err(toProblem({ code: 'too_large', maxBytes }));
    return session.call(routes.saveLogo, { body: await image.read() });
  }

  const change = useAction(
    (kind: 'choose' | 'remove') =>
      kind === 'choose' ? choose() : session.call(routes.removeLogo, {}),
    { onDone: () => logo.refetch() },
  );
  return { logo, change };
}
