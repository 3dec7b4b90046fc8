import Search01Icon from '@hugeicons/core-free-icons/Search01Icon';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { Row, Stack } from '@/components/layout/Stack';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLayout } from '@/themes/layout';

import type { Autofill } from '../../hooks/useAutofill';

interface LookupNoticeProps {
  autofill: Autofill;
  hasCover: boolean;
}

interface LookupStatus {
  message: string;
  tone?: 'success';
  retry?: () => void;
}

function describeCoverLookup({ coverLookup }: Autofill, isOnline: boolean): LookupStatus {
  if (coverLookup.state.kind === 'unavailable') {
    return { tone: 'success', message: 'Found by its ISBN, without a cover.' };
  }
  if (coverLookup.state.kind === 'failed') {
    const retry = isOnline ? coverLookup.retry : undefined;
    return { message: 'Found by its ISBN. The cover will be fetched later.', retry };
  }
  return { tone: 'success', message: 'Found by its ISBN.' };
}

function describeLookup(
  { autofill, hasCover }: LookupNoticeProps,
  isOnline: boolean,
): LookupStatus | null {
  const { state, retry } = autofill.detailsLookup;
  switch (state.kind) {
    case 'idle':
      return null;
    case 'loading':
      return { message: 'Looking up this ISBN…' };
    case 'found':
      return describeCoverLookup(autofill, isOnline);
    case 'notFound':
      return hasCover
        ? { message: 'No details found for this ISBN.' }
        : { message: 'No details found for this ISBN. Photograph the cover, or type them in.' };
    case 'failed':
      return isOnline
        ? { message: 'The lookup did not finish.', retry }
        : { message: 'You are offline, so this ISBN could not be looked up.' };
  }
}

export function LookupNotice(props: LookupNoticeProps): ReactElement | null {
  const status = describeLookup(props, useIsOnline());
  const isLoading = props.autofill.detailsLookup.state.kind === 'loading';
  const Container = useLayout().isLargeText ? Stack : Row;
  useAnnouncement(status?.message);

  if (!status) return null;
  return (
    <Container gap="md">
      <View style={styles.message}>
        <Notice
          message={status.message}
          tone={status.tone}
          icon={isLoading ? Search01Icon : undefined}
        />
      </View>
      {status.retry && (
        <Button
          variant="text"
          label="Try again"
          onPress={status.retry}
          style={styles.retryButton}
        />
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, flexShrink: 1 },
  retryButton: { alignSelf: 'flex-start' },
});
