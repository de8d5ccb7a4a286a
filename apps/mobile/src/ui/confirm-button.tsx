import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useState } from 'react';
import { Button } from './button';
import { GuardedButton } from './guarded-button';
import { Sheet } from './sheet';
import { Text } from './text';

interface ConfirmButtonProps {
  label: string;
  icon?: LucideIcon;
  variant?: 'danger' | 'secondary' | 'link';
  question: string;
  /** What will happen, and what cannot be undone. */
  consequence: string;
  confirmLabel: string;
  /** What to offer in place of « Ne rien changer ». */
  alternative?: { label: string; onPress(): void };
  isPending?: boolean;
  disabled?: boolean;
  onConfirm(): void;
}

/** A destructive action, which asks first. */
export function ConfirmButton({
  question,
  consequence,
  confirmLabel,
  alternative,
  onConfirm,
  ...button
}: ConfirmButtonProps): ReactNode {
  const [isAsking, setAsking] = useState(false);

  function confirm(): void {
    setAsking(false);
    onConfirm();
  }

  function declineConfirmation(): void {
    setAsking(false);
    alternative?.onPress();
  }

  return (
    <>
      <Button variant="danger" {...button} onPress={() => setAsking(true)} />
      {isAsking && (
        <Sheet title={question} onClose={() => setAsking(false)}>
          <Text>{consequence}</Text>
          <GuardedButton variant="danger" label={confirmLabel} onPress={confirm} />
          <Button
            label={alternative?.label ?? 'Ne rien changer'}
            variant="secondary"
            onPress={declineConfirmation}
          />
        </Sheet>
      )}
    </>
  );
}
