import { useEffect, useState } from 'react';

const PAUSE_MS = 150;

/** Typed text once the typing pauses, so that each key is not a call. */
export function useSettled(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}
