import { useEffect, useState } from 'react';
import { recallCaptured, rememberCaptured } from '@/services/files/remembered';

/** Whether exports add the lot and tracking columns. The device remembers it. */
export function useCapturedSwitch(): [boolean, (captured: boolean) => void] {
  const [captured, setCaptured] = useState(false);
  useEffect(() => void recallCaptured().then(setCaptured), []);
  const change = (next: boolean): void => {
    setCaptured(next);
    void rememberCaptured(next);
  };
  return [captured, change];
}
