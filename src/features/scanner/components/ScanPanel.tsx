import BarcodeScanIcon from '@hugeicons/core-free-icons/BarcodeScanIcon';
import KeyboardIcon from '@hugeicons/core-free-icons/KeyboardIcon';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { ActivityIndicator, Divider } from 'react-native-paper';

import { Switch } from '@/components/controls/Switch';
import { ListRow } from '@/components/layout/ListRow';
import { useBottomInset } from '@/components/layout/useContentPadding';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/services/useServices';
import { useLayout } from '@/themes/layout';
import { createThemedStyles, useTheme } from '@/themes/theme';
import { RADII, SPACING } from '@/themes/tokens';

import { BatchList } from './BatchList';
import type { BatchScan } from '../hooks/useBatchScan';

const LOOKUP_MESSAGE = 'Looking up this book…';

interface PanelProps {
  list?: ReactNode;
  /** Rows, which scroll when large text makes them too tall. */
  children: ReactNode;
}

function Panel({ list, children }: PanelProps): ReactElement {
  const styles = useStyles();
  const { gutter, height } = useLayout();
  const padding = { paddingHorizontal: gutter, paddingBottom: useBottomInset() };
  const maxRowsHeight = height * (list ? 0.22 : 0.4);
  return (
    <View style={[styles.panel, padding]}>
      {list}
      {list && <Divider bold />}
      <ScrollView bounces={false} style={[styles.rows, { maxHeight: maxRowsHeight }]}>
        {children}
      </ScrollView>
    </View>
  );
}

interface ScanPanelProps {
  batch: BatchScan;
  isBatchMode: boolean;
  onBatchModeChange: (isBatchMode: boolean) => void;
  onTypeIsbn: () => void;
}

export function ScanPanel({
  batch,
  isBatchMode,
  onBatchModeChange,
  onTypeIsbn,
}: ScanPanelProps): ReactElement {
  const hasEntries = batch.entries.length > 0;
  const hasProvider = useServices().lookupProviders.length > 0;
  const caption =
    useIsOnline() || !hasProvider
      ? 'Add a whole shelf in one go'
      : 'Offline: details are filled in later';

  return (
    <Panel list={hasEntries && <BatchList batch={batch} />}>
      <ListRow
        icon={BarcodeScanIcon}
        title="Keep scanning"
        caption={hasEntries ? undefined : caption}
        trailing={<Switch label="Keep scanning" value={isBatchMode} onChange={onBatchModeChange} />}
      />
      <Divider bold />
      <ListRow icon={KeyboardIcon} title="Type the ISBN instead" onPress={onTypeIsbn} />
    </Panel>
  );
}

interface LookupPanelProps {
  isbn13: string;
  onSkip: () => void;
}

export function LookupPanel({ isbn13, onSkip }: LookupPanelProps): ReactElement {
  useAnnouncement(LOOKUP_MESSAGE);
  return (
    <Panel>
      <ListRow
        leading={<ActivityIndicator aria-hidden size={22} color={useTheme().colors.accent} />}
        title={LOOKUP_MESSAGE}
        caption={`ISBN ${isbn13}`}
      />
      <Divider bold />
      <ListRow icon={KeyboardIcon} title="Type the details instead" onPress={onSkip} />
    </Panel>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    maxHeight: '48%',
    paddingTop: SPACING.sm,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  rows: { flexGrow: 0, flexShrink: 0 },
}));
