import { BookingProofScreen } from './booking-proof-screen';
import { NameBoardScreen } from './name-board-screen';
import { OrderEditorScreen } from './order-editor-screen';
import { OrderScreen } from './order-screen';

export const orderScreens = {
  Order: OrderScreen,
  OrderEditor: OrderEditorScreen,
  BookingProof: BookingProofScreen,
  NameBoard: NameBoardScreen,
};
