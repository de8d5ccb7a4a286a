import { err, ok, type Result } from 'neverthrow';

type Answer<Value> = Promise<Result<Value, 'unavailable'>>;

export interface Token {
  text: string;
  /** Without it, the token serves until it is refused. */
  isStale?(): boolean;
}

interface TokenSource<Reply> {
  issue(): Answer<Token>;
  refusesToken(reply: Reply): boolean;
}

type Call<Reply> = (token: string) => Answer<Reply>;

/**
 * Makes calls with one token, which is issued once however many of them wait for it. A call whose
 * token is refused is made once more, with a new one.
 */
export function sharedToken<Reply>({
  issue,
  refusesToken,
}: TokenSource<Reply>): (call: Call<Reply>) => Answer<Reply> {
  let kept: Token | undefined;
  let issuing: Answer<Token> | undefined;

  async function currentToken(): Answer<Token> {
    if (kept && !kept.isStale?.()) return ok(kept);
    issuing ??= issue().finally(() => {
      issuing = undefined;
    });
    const issued = await issuing;
    kept = issued.unwrapOr(undefined);
    return issued;
  }

  async function attempt(call: Call<Reply>, { isLast }: { isLast: boolean }): Answer<Reply> {
    const token = await currentToken();
    if (token.isErr()) return err(token.error);
    const reply = await call(token.value.text);
    if (reply.isErr() || !refusesToken(reply.value)) return reply;
    // Another call may have replaced it already.
    if (kept === token.value) kept = undefined;
    return isLast ? reply : attempt(call, { isLast: true });
  }

  return (call) => attempt(call, { isLast: false });
}
