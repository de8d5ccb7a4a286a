/** French is what the law asks for. English is only ever printed beside it. */
export interface Wording {
  fr: string;
  en: string;
}
