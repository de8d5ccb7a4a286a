import { FlatFaresScreen } from './flat-fares-screen';

export const flatFareScreens = { FlatFares: FlatFaresScreen };
