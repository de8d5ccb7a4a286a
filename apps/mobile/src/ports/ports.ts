import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { Clock } from '@vtc/core/calendar/clock';
import type { Fetch } from '@vtc/core/contract/api-client';
import type { Id } from '@vtc/core/identifiers/id';
import type { ComponentType } from 'react';
import type { Alarms } from './alarms';
import type { Contacts } from './contacts';
import type { DatePickerProps } from './date-picker';
import type { FilePicker } from './file-picker';
import type { ImagePicker } from './image-picker';
import type { Purchases } from './purchases';
import type { Push } from './push';
import type { Secrets } from './secrets';
import type { Sharing } from './sharing';
import type { OpenSqlite } from './sqlite';

/** The clock and everything outside the app. Only an entry point builds these. */
export interface Ports {
  serverUrl: string;
  fetch: Fetch;
  clock: Clock;
  newId(): Id;
  openSqlite: OpenSqlite;
  secrets: Secrets;
  /** Calls back when the phone gains or loses its network. Returns how to stop listening. */
  onNetworkChange(listener: () => void): () => void;
  sharing: Sharing;
  purchases: Purchases;
  push: Push;
  alarms: Alarms;
  contacts: Contacts;
  filePicker: FilePicker;
  imagePicker: ImagePicker;
  /** Overrides for the stack navigator. Unset on a phone. */
  stackOptions?: NativeStackNavigationOptions;
  DatePicker: ComponentType<DatePickerProps>;
  /** Fills its parent with the PDF at `url`. */
  PdfView: ComponentType<{ url: string; title: string }>;
}
