import type { Report } from '@vtc/core/documents/report';
import { formatSiret } from '@vtc/core/identifiers/siret';
import type { Layout } from '../page/write-pdf';
import { footer, letterhead, lines } from './stationery';
import { table } from './table';
import { GAP, TYPE } from './theme';
import { labelled } from './words';

type Row = Report['rows'][number];

export function reportLayout(report: Report): Layout {
  const { seller, title, subtitle, createdAt } = report;
  const facts = [labelled('SIRET', formatSiret(seller.siret))];
  const columns = report.columns.map((column, index) => ({
    ...column,
    value: ({ cells }: Row) => cells[index] ?? '',
    detail: ({ details }: Row) => details?.[index] ?? '',
  }));
  const notes = lines(report.notes, TYPE.small);
  return {
    title: `${title} – ${subtitle}`,
    author: seller.name,
    createdAt,
    footer: footer(seller, title),
    sections: [
      letterhead({ seller, logo: null, title, subtitle, facts }),
      ...table(columns, report.rows, {
        getStyle: ({ isTotal }) => ({
          ...(isTotal ? TYPE.strong : TYPE.body),
          size: TYPE.detail.size,
        }),
        staysWithPrevious: ({ isTotal = false }) => isTotal,
      }),
      notes && { block: notes, spaceBefore: GAP.panel },
    ],
  };
}
