import type { Client } from '@vtc/core/clients/client';
import { formatAddress } from '@vtc/core/identifiers/address';
import { formatPhone } from '@vtc/core/identifiers/phone';
import { formatSiret } from '@vtc/core/identifiers/siret';
import type { ReactNode } from 'react';
import { Card } from '../../ui/card';
import { Fact } from '../../ui/fact';
import { Section } from '../../ui/section';
import { LANGUAGE_LABELS, paymentTermsLabel } from './client-wording';

export function ClientDetails({ client }: { client: Client }): ReactNode {
  const { phone, address, siret, vatNumber } = client;
  return (
    <Section title="Fiche">
      <Card>
        <Fact label="Nom" value={client.name} />
        <Fact label="Contact" value={client.contactName} />
        <Fact label="Téléphone" value={phone && formatPhone(phone)} />
        <Fact label="E-mail" value={client.email} />
        <Fact label="Adresse" value={address && formatAddress(address)} />
        <Fact label="Forme juridique" value={client.legalForm} />
        <Fact
          label={client.siretVerified ? 'SIRET vérifié' : 'SIRET'}
          value={siret && formatSiret(siret)}
        />
        <Fact
          label={client.vatValid ? 'Numéro de TVA vérifié' : 'Numéro de TVA'}
          value={vatNumber}
        />
        <Fact label="E-mail de facturation" value={client.billingEmail} />
        <Fact label="Délai de paiement" value={paymentTermsLabel(client.paymentTermsDays)} />
        <Fact
          label="Relances automatiques"
          value={client.remindsAutomatically ? 'Activées' : 'Désactivées'}
        />
        <Fact label="Langue des documents" value={LANGUAGE_LABELS[client.language]} />
      </Card>
    </Section>
  );
}
