import type { Language } from '@vtc/core/clients/client';
import { type ReadyMessageKind, readyMessage } from '@vtc/core/orders/ready-messages';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { useSharing } from '../../data/use-sharing';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Choice, type Option } from '../../ui/choice';
import { Inline } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useProfile } from '../profile/use-profile';
import { smsLink, whatsAppLink } from './message-links';
import { passengerPhoneOf, type Ride } from './rides';

const KINDS: Option<ReadyMessageKind>[] = [
  { value: 'confirmed', label: 'Confirmation' },
  { value: 'onMyWay', label: 'En route' },
  { value: 'arrived', label: 'Sur place' },
];

const LANGUAGES: Option<Language>[] = [
  { value: 'fr', label: 'En français' },
  { value: 'en', label: 'En anglais' },
];

export function MessagesSheet({ ride, onClose }: { ride: Ride; onClose(): void }): ReactNode {
  const { openLink, shareText } = useSharing();
  const [kind, setKind] = useState<ReadyMessageKind>('confirmed');
  const [language, setLanguage] = useState(ride.client.language);
  const text = readyMessage(kind, { order: ride.order, profile: useProfile(), language });
  const phone = passengerPhoneOf(ride);
  return (
    <Sheet title="Message au passager" onClose={onClose}>
      <Choice<ReadyMessageKind>
        label="Message"
        layout="segmented"
        options={KINDS}
        value={kind}
        onChange={setKind}
      />
      <Choice<Language>
        label="Langue"
        layout="segmented"
        options={LANGUAGES}
        value={language}
        onChange={setLanguage}
      />
      <Card>
        <Text selectable>{text}</Text>
      </Card>
      <Inline wrap align="stretch">
        {phone && (
          <>
            <Button
              variant="tile"
              label="WhatsApp"
              icon={MessageCircle}
              onPress={() => openLink(whatsAppLink(phone, text))}
            />
            <Button
              variant="tile"
              label="SMS"
              icon={MessageSquare}
              onPress={() => openLink(smsLink(phone, text))}
            />
          </>
        )}
        <Button variant="tile" label="Partager" icon={Share} onPress={() => shareText(text)} />
      </Inline>
    </Sheet>
  );
}
