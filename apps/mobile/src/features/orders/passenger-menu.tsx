import { TO_DRIVE } from '@vtc/core/orders/agenda';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Presentation from 'lucide-react-native/icons/presentation';
import User from 'lucide-react-native/icons/user';
import { type ReactNode, useState } from 'react';
import { navigate } from '../../navigation/navigate';
import { Rows } from '../../ui/card';
import { Row } from '../../ui/row';
import { MessagesSheet } from './messages-sheet';
import { passengerNameOf, type Ride } from './rides';

export function PassengerMenu({ ride }: { ride: Ride }): ReactNode {
  const [isWriting, setWriting] = useState(false);
  const { order, client } = ride;
  return (
    <Rows>
      {TO_DRIVE.includes(order.status) && (
        <>
          <Row icon={MessageSquare} title="Envoyer un message" onPress={() => setWriting(true)} />
          <Row
            icon={Presentation}
            title="Afficher la pancarte"
            onPress={() => navigate('NameBoard', { name: passengerNameOf(ride) })}
          />
        </>
      )}
      <Row
        icon={User}
        title="Fiche du client"
        onPress={() => navigate('Client', { clientId: client.id })}
      />
      {isWriting && <MessagesSheet ride={ride} onClose={() => setWriting(false)} />}
    </Rows>
  );
}
