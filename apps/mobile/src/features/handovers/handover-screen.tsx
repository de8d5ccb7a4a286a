import { formatInstant } from '@vtc/core/calendar/format-dates';
import type { Id } from '@vtc/core/identifiers/id';
import { billOrders } from '@vtc/core/invoices/bill-orders';
import { formatMoney } from '@vtc/core/money/format-money';
import type { BookingOrder } from '@vtc/core/orders/order';
import type { Partnership } from '@vtc/core/partners/partnership';
import Handshake from 'lucide-react-native/icons/handshake';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useRecord } from '../../data/use-local-query';
import { CheckField, ChoiceField } from '../../forms/choice-field';
import { FormScreen } from '../../forms/form-screen';
import { TextField } from '../../forms/text-field';
import { navigate } from '../../navigation/navigate';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Loaded } from '../../ui/loaded';
import { Notice } from '../../ui/notice';
import { RouteLine } from '../../ui/route-line';
import { Screen } from '../../ui/screen';
import { Sign } from '../../ui/sign';
import { Text } from '../../ui/text';
import { placesOf } from '../orders/rides';
import { orderCollection } from '../orders/tables';
import { CHECK_PAPERS, partnerName, usePartnerships } from '../partners/use-partnerships';
import { useProfile } from '../profile/use-profile';
import { useHandoverForm } from './use-handover-form';

const TITLE = 'Confier la course';

function HandoverEditor({
  order,
  partners,
}: {
  order: BookingOrder;
  partners: Partnership[];
}): ReactNode {
  const profile = useProfile();
  const { form, send } = useHandoverForm(order.id, partners);
  const { control } = form;
  const subcontracted = useWatch({ control, name: 'subcontracted' });
  const clientPrice = `${formatMoney(billOrders([order], profile).gross)} TTC`;
  const options = partners.map((each) => ({ value: each.partnerId, label: partnerName(each) }));

  return (
    <FormScreen title={TITLE} form={form} action={send} submitLabel="Proposer la course">
      <Sign>
        <Text variant="heading">{formatInstant(order.scheduledAt, profile.timeZone)}</Text>
        <RouteLine places={placesOf(order)} />
      </Sign>
      <ChoiceField
        control={control}
        name="partnerId"
        label="Partenaire"
        hint={CHECK_PAPERS}
        options={options}
      />
      <CheckField
        control={control}
        name="subcontracted"
        label="Je garde le client"
        hint="Vous facturez le client, et votre partenaire vous facture."
      />
      {subcontracted ? (
        <TextField
          control={control}
          name="subcontractPrice"
          kind="money"
          label="Prix du partenaire (TTC)"
          hint={`Il ne verra pas le prix du client, ${clientPrice}. Il recevra le nom et le téléphone du passager ou, à défaut, ceux du client.`}
        />
      ) : (
        <Notice tone="muted">
          {`Votre partenaire facturera ${clientPrice} au client, dont il recevra les coordonnées en acceptant.`}
        </Notice>
      )}
      <TextField
        control={control}
        name="message"
        kind="paragraphs"
        label="Message (facultatif)"
        hint="Les notes de la course ne sont pas transmises."
      />
    </FormScreen>
  );
}

function NoPartner(): ReactNode {
  return (
    <Screen title={TITLE}>
      <EmptyState
        icon={Handshake}
        title="Aucun partenaire"
        hint="Invitez un confrère. Dès qu’il aura accepté, vous pourrez lui confier cette course."
      >
        <Button label="Voir mes partenaires" onPress={() => navigate('Partners')} />
      </EmptyState>
    </Screen>
  );
}

export function HandoverScreen({ orderId }: { orderId: Id }): ReactNode {
  const order = useRecord(orderCollection, orderId);
  return (
    <Loaded query={usePartnerships()} screenTitle={TITLE}>
      {({ partnerships }) => {
        const partners = partnerships.filter(({ status }) => status === 'active');
        if (partners.length === 0) return <NoPartner />;
        return (
          <Loaded query={order} screenTitle={TITLE}>
            {(value) => <HandoverEditor order={value} partners={partners} />}
          </Loaded>
        );
      }}
    </Loaded>
  );
}
