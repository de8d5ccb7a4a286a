import { routes } from '@vtc/core/contract/routes';
import { onWrite } from '../../http/handlers';
import type { Feature } from '../feature';
import { acceptQuote, declineQuote } from './answer-quote';
import { issueQuote } from './issue-quote';
import { quoteRecords } from './tables';

export const quoteFeature: Feature = {
  handlers: [
    onWrite(routes.issueQuote, (write, { body }) => issueQuote(write, body)),
    onWrite(routes.acceptQuote, (write, { params, body }) =>
      acceptQuote(write, params.id, body.orderId),
    ),
    onWrite(routes.declineQuote, (write, { params }) => declineQuote(write, params.id)),
  ],
  feeds: { quote: quoteRecords },
};
