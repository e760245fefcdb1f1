import { codeInAddress } from '@duocmua/domain/trace';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useSettings } from '@/config';
import { useAppNavigation } from '@/features/shell';

import type { QrScannerProps } from '@/device';

type Scanner = Pick<QrScannerProps, 'isActive' | 'onScan'> & {
  /** Why the last code in view couldn't be opened. */
  fault: string | null;
};

function useIsInForeground(): boolean {
  const [state, setState] = useState(AppState.currentState);
  useEffect(() => {
    const watch = AppState.addEventListener('change', setState);
    return () => watch.remove();
  }, []);
  return state !== 'background';
}

export function useScanner(): Scanner {
  const navigation = useAppNavigation();
  const { publicBaseUrl } = useSettings();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const [fault, setFault] = useState<string | null>(null);
  // The camera reports a code again with every frame.
  const hasLeft = useRef(false);

  function onScan(text: string): void {
    const code = codeInAddress(text, publicBaseUrl);
    if (!code.ok) {
      setFault(code.fault);
    } else if (!hasLeft.current && navigation.isFocused()) {
      hasLeft.current = true;
      navigation.replace('Batch', { code: code.value });
    }
  }

  return { isActive: isFocused && isInForeground, onScan, fault };
}
