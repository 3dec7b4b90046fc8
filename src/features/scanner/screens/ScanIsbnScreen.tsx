import { useState, type ReactElement } from 'react';

import { useDisclosure } from '@/hooks/useDisclosure';
import type { ScreenProps } from '@/navigation/routes';

import { BarcodeScanner } from '../components/BarcodeScanner';
import { LookupPanel, ScanPanel } from '../components/ScanPanel';
import { TypeIsbnSheet } from '../components/TypeIsbnSheet';
import { useBatchScan } from '../hooks/useBatchScan';
import { useSingleScan } from '../hooks/useSingleScan';

export function ScanIsbnScreen({ navigation }: ScreenProps<'ScanIsbn'>): ReactElement {
  const [isBatchMode, setIsBatchMode] = useState(false);
  const singleScan = useSingleScan();
  const batchScan = useBatchScan();
  const isbnSheet = useDisclosure();
  const { scanIsbn } = isBatchMode ? batchScan : singleScan;

  const panel = singleScan.activeIsbn ? (
    <LookupPanel isbn13={singleScan.activeIsbn.isbn13} onSkip={singleScan.skipLookup} />
  ) : (
    <ScanPanel
      batch={batchScan}
      isBatchMode={isBatchMode}
      onBatchModeChange={setIsBatchMode}
      onTypeIsbn={isbnSheet.open}
    />
  );

  return (
    <>
      <BarcodeScanner
        onIsbn={scanIsbn}
        isPaused={isbnSheet.isOpen || singleScan.activeIsbn !== null}
        isCompact={batchScan.entries.length > 0}
        alternative={{ label: 'Manual entry', onPress: () => navigation.replace('BookForm', {}) }}
        panel={panel}
      />
      <TypeIsbnSheet isOpen={isbnSheet.isOpen} onClose={isbnSheet.close} onIsbn={scanIsbn} />
    </>
  );
}
