import { HandoverScreen } from './handover-screen';
import { InboxScreen } from './inbox-screen';

export const handoverScreens = { Inbox: InboxScreen, Handover: HandoverScreen };
