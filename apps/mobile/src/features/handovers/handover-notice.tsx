import { formatInstant } from '@vtc/core/calendar/format-dates';
import { routes } from '@vtc/core/contract/routes';
import type { Handover } from '@vtc/core/handovers/handover';
import { handoverNews } from '@vtc/core/handovers/handover-news';
import { formatMoney } from '@vtc/core/money/format-money';
import type { BookingOrder } from '@vtc/core/orders/order';
import { isCancelled } from '@vtc/core/orders/order-life';
import { compact } from 'es-toolkit/array/compact';
import type { ReactNode } from 'react';
import { useSave } from '../../data/use-save';
import { useServerAction } from '../../data/use-server-action';
import { Notice, ProblemNotice } from '../../ui/notice';
import { NotificationsPrompt } from '../notifications/notifications-prompt';
import { useProfile } from '../profile/use-profile';
import { acknowledgeCommand } from './commands';
import { UnsentChangeNotice } from './unsent-change-notice';
import { useLatestHandover } from './use-handovers';

function whoBillsWhom({ side, subcontracted, partnerName, price }: Handover): string {
  if (side === 'partner') {
    return subcontracted
      ? `Course en sous-traitance : vous facturez ${partnerName}, et n’encaissez rien auprès du passager.`
      : `Course confiée par ${partnerName} : c’est vous qui facturez le client.`;
  }
  return subcontracted
    ? `${partnerName} a accepté cette course pour ${formatMoney(price)} TTC, hors suppléments. Vous facturez votre client.`
    : `${partnerName} a accepté cette course et la facturera. Pensez à prévenir votre client.`;
}

function AwaitedAnswer({
  handover: { id, partnerName, expiresAt },
}: {
  handover: Handover;
}): ReactNode {
  const deadline = formatInstant(expiresAt, useProfile().timeZone);
  const withdraw = useServerAction(routes.withdrawHandover, () => ({ params: { id } }));
  return (
    <>
      <Notice action={{ label: 'Retirer la proposition', onPress: withdraw.run }}>
        {`Proposée à ${partnerName}. Sans réponse avant le ${deadline}, la course vous revient.`}
      </Notice>
      <ProblemNotice problem={withdraw.problem} />
      <NotificationsPrompt>Soyez prévenu dès que votre partenaire répond.</NotificationsPrompt>
    </>
  );
}

function Upset({ handover }: { handover: Handover }): ReactNode {
  const { body } = handoverNews(handover, useProfile().timeZone);
  const acknowledge = useSave((save) => save(acknowledgeCommand, { params: { id: handover.id } }));
  return (
    <Notice tone="warning" action={{ label: 'C’est noté', onPress: acknowledge.run }}>
      {compact([body, handover.changeSummary]).join('\n')}
    </Notice>
  );
}

/** For the sender: how the partner's copy differs from what was offered. */
function CopyDifferences({ handover }: { handover: Handover }): ReactNode {
  const { side, changeSummary, partnerName } = handover;
  if (side !== 'sender' || !changeSummary) return null;
  return <Notice tone="muted">{`Sur le bon de ${partnerName}\n${changeSummary}`}</Notice>;
}

/** For an order's screen: where the ride stands with a partner, if it has been with one. */
export function HandoverNotice({ order }: { order: BookingOrder }): ReactNode {
  const handover = useLatestHandover(order.id);
  if (!handover) return null;
  return (
    <>
      <UnsentChangeNotice order={order} handover={handover} />
      {handover.needsAttention ? (
        <Upset handover={handover} />
      ) : (
        <CopyDifferences handover={handover} />
      )}
      {handover.status === 'returned' && handover.side === 'partner' && (
        <Notice tone="muted">{`Course rendue à ${handover.partnerName}.`}</Notice>
      )}
      {handover.status === 'pending' && <AwaitedAnswer handover={handover} />}
      {handover.status === 'accepted' && !isCancelled(order) && (
        <Notice tone="positive">{whoBillsWhom(handover)}</Notice>
      )}
    </>
  );
}
