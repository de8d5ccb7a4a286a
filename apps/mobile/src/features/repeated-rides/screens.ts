import { RepeatOrderScreen } from './repeat-order-screen';

export const repeatedRideScreens = { RepeatOrder: RepeatOrderScreen };
