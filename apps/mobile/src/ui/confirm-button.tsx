import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useState } from 'react';
import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

interface ConfirmButtonProps {
  label: string;
  icon?: LucideIcon;
  variant?: 'danger' | 'link';
  question: string;
  /** What will happen, and what cannot be undone. */
  consequence: string;
  confirmLabel: string;
  isPending?: boolean;
  onConfirm(): void;
}

/** A destructive action, which asks first. */
export function ConfirmButton({
  question,
  consequence,
  confirmLabel,
  onConfirm,
  ...button
}: ConfirmButtonProps): ReactNode {
  const [isAsking, setAsking] = useState(false);

  function confirm(): void {
    setAsking(false);
    onConfirm();
  }

  return (
    <>
      <Button variant="danger" {...button} onPress={() => setAsking(true)} />
      {isAsking && (
        <Sheet title={question} onClose={() => setAsking(false)}>
          <Text>{consequence}</Text>
          <Button label={confirmLabel} variant="danger" onPress={confirm} />
        </Sheet>
      )}
    </>
  );
}
