import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { ResultSheet } from '@/components/result/ResultSheet';
import { closeScanResult } from '@/services/scanner/scanResult';
import { useScannerStore } from '@/store/scannerStore';

/** Mounted at the root, so that an unsaved result can be reopened from any screen. */
export function ScanResultHost() {
  const result = useScannerStore((state) => state.result);
  const pathname = usePathname();
  // A link that opens another screen closes the sheet.
  useEffect(() => closeScanResult, [pathname]);
  return <ResultSheet result={result} onClose={closeScanResult} />;
}
