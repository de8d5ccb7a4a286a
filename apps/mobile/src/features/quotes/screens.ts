import { QuotesScreen } from './quotes-screen';

export const quoteScreens = { Quotes: QuotesScreen };
