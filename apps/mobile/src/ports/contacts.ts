import type { Result } from 'neverthrow';

/** As the address book has them: unchecked, and empty where it has nothing. */
export interface PickedContact {
  name: string;
  phone: string;
  email: string;
}

export interface Contacts {
  /** Null when the driver picks nobody. */
  pick(): Promise<Result<PickedContact | null, 'denied'>>;
}
