import ArrowUpRight01Icon from '@hugeicons/core-free-icons/ArrowUpRight01Icon';
import Settings01Icon from '@hugeicons/core-free-icons/Settings01Icon';
import UnavailableIcon from '@hugeicons/core-free-icons/UnavailableIcon';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/controls/IconButton';
import { Touchable } from '@/components/controls/Touchable';
import { Notice } from '@/components/feedback/Notice';
import { Icon } from '@/components/Icon';
import { HorizontalScroller } from '@/components/layout/HorizontalScroller';
import { Section } from '@/components/layout/Section';
import { Text } from '@/components/Text';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { createThemedStyles } from '@/themes/theme';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/themes/tokens';

import { useOpenLink } from '../hooks/useOpenLink';
import { useResearchLinks } from '../hooks/useResearchLinks';
import { listDisabledReasons, type NamedLink } from '../linkMessages';
import { resolveLink, type ResearchedBook } from '../resolveLink';

const BUTTON_HEIGHT = 44;

function ResearchButton({ name, link }: NamedLink): ReactElement {
  const styles = useStyles();
  const openLink = useOpenLink(link);
  const [disabledReason] = listDisabledReasons([{ name, link }]);
  const isDisabled = link.kind !== 'ready';
  return (
    <Touchable
      label={name}
      accessibilityHint={disabledReason ?? 'Opens in the browser'}
      disabled={isDisabled}
      onPress={openLink.run}
      hitSlop={(TOUCH_TARGET_SIZE - BUTTON_HEIGHT) / 2}
      style={[styles.button, isDisabled && styles.disabledButton]}
    >
      <Text variant="caption">{name}</Text>
      <Icon source={isDisabled ? UnavailableIcon : ArrowUpRight01Icon} size={16} isInline />
    </Touchable>
  );
}

/** One button for each enabled link, and below them the reason for each that is disabled. */
export function ResearchRow({ book }: { book: ResearchedBook }): ReactElement | null {
  const navigation = useAppNavigation();
  const { data: links = [], isSuccess, isError } = useResearchLinks();
  const buttons = links
    .filter(({ enabled }) => enabled)
    .map(({ id, name, template }) => ({ id, name, link: resolveLink(template, book) }));
  // While the links load, the row keeps its height, so the content below it does not move.
  if (isSuccess && buttons.length === 0) return null;

  return (
    <Section title="Research">
      <HorizontalScroller>
        {buttons.map(({ id, ...buttonProps }) => (
          <ResearchButton key={id} {...buttonProps} />
        ))}
        <IconButton
          icon={Settings01Icon}
          label="Edit research links"
          color="onSurfaceVariant"
          onPress={() => navigation.navigate('ResearchLinks')}
        />
      </HorizontalScroller>
      {listDisabledReasons(buttons).map((reason) => (
        <Notice key={reason} message={reason} />
      ))}
      {isError && <Notice tone="error" message="Your research links could not be loaded." />}
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  disabledButton: { borderStyle: 'dashed' },
}));
