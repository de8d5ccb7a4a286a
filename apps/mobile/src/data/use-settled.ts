import { useEffect, useState } from 'react';

const PAUSE_MS = 300;

/** A text once the driver has paused in typing it, so that a request is not made for each letter. */
export function useSettled(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}
