import { formatIban } from '@vtc/core/identifiers/iban';
import { formatSiret } from '@vtc/core/identifiers/siret';
import { legalNameOf } from '@vtc/core/law/seller-mentions';
import { formatMoney } from '@vtc/core/money/format-money';
import type { ReactNode } from 'react';
import { useLocalQuery } from '../../data/use-local-query';
import { navigate } from '../../navigation/navigate';
import { Badge } from '../../ui/badge';
import { Rows } from '../../ui/card';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { invoices } from '../invoices/tables';
import { useProfile } from './use-profile';
import { vatRegimeLabel } from './vat-options';

/** A mention that the law asks for: its value, or a call to give it. */
function mention(detail: string | null | undefined): { detail?: string; trailing?: ReactNode } {
  return detail ? { detail } : { trailing: <Badge label="À compléter" tone="warning" /> };
}

export function ProfileScreen(): ReactNode {
  const profile = useProfile();
  const issued = useLocalQuery(['any-invoice'], (db) =>
    db.select({ id: invoices.id }).from(invoices).limit(1),
  );
  const fares = `${formatMoney(profile.perKmRate)} le km, ${formatMoney(profile.minFare)} au minimum`;

  return (
    <Screen title="Profil">
      <Rows>
        <Row
          title="Entreprise"
          detail={`${legalNameOf(profile)} · ${formatSiret(profile.siret)}`}
          onPress={() => navigate('Business')}
        />
        <Row title="Tarifs" detail={fares} onPress={() => navigate('Fares')} />
        <Row title="TVA" detail={vatRegimeLabel(profile.vatRate)} onPress={() => navigate('Vat')} />
        <Row
          title="Compte bancaire"
          detail={formatIban(profile.iban)}
          onPress={() => navigate('Iban')}
        />
        <Row title="Véhicule" detail={profile.vehicle?.model} onPress={() => navigate('Vehicle')} />
      </Rows>
      <Section title="Sur vos documents">
        <Rows>
          <Row
            title="Registre des VTC"
            {...mention(profile.vtcRegistration)}
            onPress={() => navigate('VtcRegistration')}
          />
          <Row
            title="Assurance"
            {...mention(profile.insurance?.insurer)}
            onPress={() => navigate('Insurance')}
          />
          <Row
            title="Médiateur"
            {...mention(profile.mediator?.name)}
            onPress={() => navigate('Mediator')}
          />
          <Row title="Conditions de transport" onPress={() => navigate('CarriageTerms')} />
          <Row title="Logo" onPress={() => navigate('Logo')} />
          {issued.data?.length === 0 && (
            <Row
              title="Numérotation"
              detail="Pour poursuivre celle d’un autre outil"
              onPress={() => navigate('Numbering')}
            />
          )}
        </Rows>
      </Section>
    </Screen>
  );
}
