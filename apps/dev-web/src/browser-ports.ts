import { portablePorts } from '@vtc/mobile/src/adapters/portable-ports';
import type { Ports } from '@vtc/mobile/src/ports/ports';
import { devServerClock } from '@vtc/mobile/test/stand-ins/dev-server-clock';
import { standInPurchases } from '@vtc/mobile/test/stand-ins/stand-in-purchases';
import { browserAlarms } from './browser-alarms';
import { browserContacts } from './browser-contacts';
import { browserFilePicker } from './browser-file-picker';
import { browserImagePicker } from './browser-image-picker';
import { browserPush } from './browser-push';
import { browserSecrets } from './browser-secrets';
import { browserSharing } from './browser-sharing';
import { openBrowserSqlite } from './browser-sqlite';
import { BrowserDatePicker, BrowserPdfView } from './browser-views';
import { demoButton } from './demo-button';

export function browserPorts(serverUrl: string): Ports {
  const { clock, fetch } = devServerClock(localStorage);
  return {
    ...portablePorts,
    serverUrl,
    clock,
    fetch,
    openSqlite: openBrowserSqlite,
    secrets: browserSecrets(demoButton(serverUrl)),
    sharing: browserSharing,
    purchases: standInPurchases(serverUrl),
    push: browserPush(serverUrl),
    alarms: browserAlarms(clock),
    contacts: browserContacts,
    filePicker: browserFilePicker,
    imagePicker: browserImagePicker,
    // The default `card` sets `display: none` on covered screens. Their lists would then measure
    // rows of height 0 and render every item.
    stackOptions: { presentation: 'transparentModal' },
    DatePicker: BrowserDatePicker,
    PdfView: BrowserPdfView,
  };
}
