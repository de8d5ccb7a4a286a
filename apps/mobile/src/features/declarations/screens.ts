import { DeclarationsScreen } from './declarations-screen';
import { OutsideTakingsScreen } from './outside-takings-screen';
import { TakingsEditorScreen } from './takings-editor-screen';
import { TaxSettingsScreen } from './tax-settings-screen';
import { YearlyBooksScreen } from './yearly-books-screen';

export const declarationScreens = {
  Declarations: DeclarationsScreen,
  OutsideTakings: OutsideTakingsScreen,
  TakingsEditor: TakingsEditorScreen,
  TaxSettings: TaxSettingsScreen,
  YearlyBooks: YearlyBooksScreen,
};
