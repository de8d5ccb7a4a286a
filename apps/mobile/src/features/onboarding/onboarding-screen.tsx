import { useSetAtom } from 'jotai';
import { type ReactNode, useState } from 'react';
import { signOutAtom } from '../../session/atoms';
import { usePorts } from '../../session/contexts';
import { BillingStep } from './billing-step';
import { type Business, BusinessStep } from './business-step';
import { type Registered, SiretStep } from './siret-step';

/** Shown until the mirror holds a profile, which its last step creates. */
export function OnboardingScreen(): ReactNode {
  const ports = usePorts();
  const signOut = useSetAtom(signOutAtom);
  const [registered, setRegistered] = useState<Registered | null>(null);
  const [business, setBusiness] = useState<Business | null>(null);

  if (!registered) return <SiretStep onNext={setRegistered} onBack={() => signOut(ports)} />;
  if (!business)
    return <BusinessStep {...registered} onNext={setBusiness} onBack={() => setRegistered(null)} />;
  return (
    <BillingStep
      seller={{ ...business, siret: registered.siret }}
      onBack={() => setBusiness(null)}
    />
  );
}
