/** `1 course`, `1 250 courses`. In French, zero takes the singular. */
export function countOf(count: number, singular: string, plural = `${singular}s`): string {
  const grouped = String(count).replace(/\B(?=(\d{3})+$)/g, '\u00a0');
  return `${grouped}\u00a0${count < 2 ? singular : plural}`;
}
