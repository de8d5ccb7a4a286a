import { type FlatFare, reversed } from '@vtc/core/flat-fares/flat-fare';
import type { Id } from '@vtc/core/identifiers/id';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { type ReactNode, useState } from 'react';
import { Field } from '../../forms/field';
import { Button } from '../../ui/button';
import { Rows } from '../../ui/card';
import { Inline } from '../../ui/layout';
import { FlatFareRow } from './flat-fare-row';
import { useFlatFaresOf } from './use-flat-fares';

const OFFERED_AT_FIRST = 3;

interface FlatFareOffersProps {
  clientId: Id;
  /** Given the fare in the direction that the driver chose. */
  onPick(flatFare: FlatFare): void;
}

export function FlatFareOffers({ clientId, onPick }: FlatFareOffersProps): ReactNode {
  const all = useFlatFaresOf(clientId);
  const [showsAll, setShowsAll] = useState(false);
  const [isReversed, setReversed] = useState(false);
  if (all.length === 0) return null;

  const offered = showsAll ? all : all.slice(0, OFFERED_AT_FIRST);
  return (
    <Field label="Forfaits">
      <Rows>
        {(isReversed ? offered.map(reversed) : offered).map((flatFare) => (
          <FlatFareRow
            key={flatFare.id}
            flatFare={flatFare}
            detail={flatFare.clientId && 'Tarif de ce client'}
            onPress={() => onPick(flatFare)}
          />
        ))}
      </Rows>
      <Inline spread wrap>
        <Button
          label="Inverser le sens"
          variant="link"
          icon={ArrowLeftRight}
          onPress={() => setReversed(!isReversed)}
        />
        {offered.length < all.length && (
          <Button label="Tous les forfaits" variant="link" onPress={() => setShowsAll(true)} />
        )}
      </Inline>
    </Field>
  );
}
