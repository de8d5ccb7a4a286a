import { BusinessScreen } from './business-screen';
import { CarriageTermsScreen } from './carriage-terms-screen';
import { FaresScreen } from './fares-screen';
import { IbanScreen } from './iban-screen';
import { InsuranceScreen } from './insurance-screen';
import { MediatorScreen } from './mediator-screen';
import { NumberingScreen } from './numbering-screen';
import { ProfileScreen } from './profile-screen';
import { VatRegimeScreen } from './vat-regime-screen';
import { VatScreen } from './vat-screen';
import { VehicleScreen } from './vehicle-screen';
import { VtcRegistrationScreen } from './vtc-registration-screen';

export const profileScreens = {
  Profile: ProfileScreen,
  Business: BusinessScreen,
  Fares: FaresScreen,
  Vat: VatScreen,
  VatRegime: VatRegimeScreen,
  Iban: IbanScreen,
  Vehicle: VehicleScreen,
  VtcRegistration: VtcRegistrationScreen,
  Insurance: InsuranceScreen,
  Mediator: MediatorScreen,
  CarriageTerms: CarriageTermsScreen,
  Numbering: NumberingScreen,
};
