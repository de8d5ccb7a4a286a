import { formatPhone } from '@vtc/core/identifiers/phone';
import type { Partnership } from '@vtc/core/partners/partnership';
import type { ReactNode } from 'react';
import { Fact } from '../../ui/fact';

export function PartnerFacts({
  partnership: { email, business },
}: {
  partnership: Partnership;
}): ReactNode {
  return (
    <>
      <Fact label="E-mail" value={email} />
      {business && (
        <>
          <Fact label="Téléphone" value={formatPhone(business.phone)} />
          <Fact label="Registre des VTC" value={business.vtcRegistration ?? 'Non renseigné'} />
        </>
      )}
    </>
  );
}
