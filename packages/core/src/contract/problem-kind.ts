export interface ProblemKind<Facts> {
  status: number;
  /** The French sentence that the driver reads. */
  describe(facts: Facts): string;
}

export function problemKind<Facts = unknown>(
  status: number,
  wording: string | ((facts: Facts) => string),
): ProblemKind<Facts> {
  return { status, describe: typeof wording === 'string' ? () => wording : wording };
}
