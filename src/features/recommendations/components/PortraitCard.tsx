import SquareLock02Icon from '@hugeicons/core-free-icons/SquareLock02Icon';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { Button } from '@/components/controls/Button';
import { Chip, ChipGroup } from '@/components/controls/Chip';
import { Notice } from '@/components/feedback/Notice';
import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';
import { Card } from '@/components/layout/Card';
import { Row, Stack } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { DESCRIPTOR_LABELS } from '@/domain/recommendations/descriptors';
import type { WeightedDescriptor } from '@/domain/recommendations/recommendationSchemas';
import { SPACING } from '@/themes/tokens';

import { LabelBars } from './LabelBars';
import type { PortraitLabel } from '../portrait/buildPortrait';

interface PortraitCardProps {
  labels: readonly PortraitLabel[];
  /** Exactly the descriptors that a request sends. */
  descriptors: readonly WeightedDescriptor[];
  onAdjust: () => void;
}

export function PortraitCard({ labels, descriptors, onAdjust }: PortraitCardProps): ReactElement {
  const privacyMessage =
    descriptors.length > 0
      ? 'Only these general descriptors are sent. Your own words stay on this phone.'
      : 'You have left out every descriptor. Use Adjust to choose at least one.';

  return (
    <Card>
      <Row>
        <Text role="heading" variant="heading" style={styles.title}>
          Your reading portrait
        </Text>
        <Button
          variant="text"
          label="Adjust"
          accessibilityLabel="Adjust what is sent"
          onPress={onAdjust}
          style={styles.adjustButton}
        />
      </Row>
      <LabelBars labels={labels} />
      <Divider bold />
      <Notice icon={SquareLock02Icon} message={privacyMessage} />
      <ChipGroup>
        {descriptors.map(({ key }) => (
          <Chip key={key} tone="accent" label={DESCRIPTOR_LABELS[key]} />
        ))}
      </ChipGroup>
    </Card>
  );
}

export function PortraitSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Card>
        <Stack>
          <SkeletonBlock width="60%" height={24} />
          <SkeletonBlock />
          <SkeletonBlock width="80%" />
          <SkeletonBlock width="65%" />
          <SkeletonBlock width="50%" />
          <SkeletonBlock height={120} />
        </Stack>
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  adjustButton: { marginVertical: -SPACING.md },
});
