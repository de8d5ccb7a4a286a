import { QuoteEditorScreen } from './quote-editor-screen';
import { QuoteScreen } from './quote-screen';
import { QuotesScreen } from './quotes-screen';

export const quoteScreens = {
  Quotes: QuotesScreen,
  Quote: QuoteScreen,
  QuoteEditor: QuoteEditorScreen,
};
