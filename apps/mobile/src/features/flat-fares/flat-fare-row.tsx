import type { FlatFare } from '@vtc/core/flat-fares/flat-fare';
import { priceTotals } from '@vtc/core/vat/price-totals';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { Amount } from '../../ui/amount';
import { Row } from '../../ui/row';
import { routeInWords } from '../orders/rides';
import { useTransferVatRate } from './use-flat-fares';

interface FlatFareRowProps {
  flatFare: FlatFare;
  detail?: string | null;
  onPress(): void;
}

/** Like a ride's row, it shows what the client pays. */
export function FlatFareRow({ flatFare, ...row }: FlatFareRowProps): ReactNode {
  const { gross } = priceTotals(flatFare.fare, flatFare.priceBasis, useTransferVatRate());
  return (
    <Row
      {...row}
      icon={Tag}
      title={routeInWords({ ...flatFare, stops: [] })}
      trailing={<Amount amount={gross} />}
    />
  );
}
