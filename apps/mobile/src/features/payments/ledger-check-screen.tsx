import { type LedgerCheck, paymentRoutes } from '@vtc/core/contract/features/payments';
import { countOf } from '@vtc/core/text/count-of';
import type { ReactNode } from 'react';
import { freshOnly } from '../../data/fresh-only';
import { useServerQuery } from '../../data/use-server-query';
import { Card } from '../../ui/card';
import { Fact } from '../../ui/fact';
import { Loaded } from '../../ui/loaded';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';

const FAULTS = {
  altered: 'Une écriture a été altérée',
  missing: 'Une écriture a disparu',
  unchained: 'Un document ou un paiement manque au registre',
};

function Verdict({ intactEntries, fault, hash }: LedgerCheck): ReactNode {
  const checked = countOf(intactEntries, 'écriture vérifiée', 'écritures vérifiées');
  if (fault) {
    return (
      <Notice tone="danger">{`${FAULTS[fault]}, après ${checked}. Signalez-le à l’éditeur, dont l’adresse figure sur la fiche de l’application.`}</Notice>
    );
  }
  return (
    <>
      <Notice tone="positive">{`Votre registre est intact\u00a0: ${checked}.`}</Notice>
      {intactEntries > 0 && (
        <Card>
          <Fact
            label="Empreinte de la dernière écriture"
            value={hash.match(/.{1,8}/g)?.join(' ')}
          />
        </Card>
      )}
    </>
  );
}

export function LedgerCheckScreen(): ReactNode {
  const check = useServerQuery(paymentRoutes.checkLedger, {});
  return (
    <Screen title="Intégrité des factures">
      <Text color="muted">
        Chaque facture, avoir et paiement est scellé à la suite du précédent. En cas de contrôle
        fiscal, cet écran montre que rien n’a été changé ni retiré.
      </Text>
      <Loaded query={freshOnly(check)}>{(result) => <Verdict {...result} />}</Loaded>
    </Screen>
  );
}
