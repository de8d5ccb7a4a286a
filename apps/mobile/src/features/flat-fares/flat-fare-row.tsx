import type { FlatFare } from '@vtc/core/flat-fares/flat-fare';
import { priceTotals } from '@vtc/core/vat/price-totals';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { Row } from '../../ui/row';
import { GrossPrice } from '../orders/gross-price';
import { routeInWords } from '../orders/rides';
import { useTransferVatRate } from './use-flat-fares';

interface FlatFareRowProps {
  flatFare: FlatFare;
  detail?: string | null;
  onPress(): void;
}

/** Like a ride's row, it shows what the client pays. */
export function FlatFareRow({ flatFare, ...row }: FlatFareRowProps): ReactNode {
  const { gross, vat } = priceTotals(flatFare.fare, flatFare.priceBasis, useTransferVatRate());
  return (
    <Row
      {...row}
      icon={Tag}
      title={routeInWords({ ...flatFare, stops: [] })}
      trailing={<GrossPrice gross={gross} vat={vat} />}
    />
  );
}
