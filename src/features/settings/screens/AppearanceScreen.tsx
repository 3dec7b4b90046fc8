import type { ReactElement } from 'react';

import { QuoteSlip } from '@/components/annotations/QuoteSlip';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { Stack } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { appearanceStore } from '@/stores/appearanceStore';
import { usePersistedStore } from '@/stores/persistedStore';

import { AppearanceChoice } from '../components/AppearanceChoice';
import { TextSizeChoice } from '../components/TextSizeChoice';

export function AppearanceScreen(): ReactElement {
  const [settings, updateSettings] = usePersistedStore(appearanceStore);
  return (
    <Screen title="Appearance">
      <Section title="Colours">
        <AppearanceChoice
          value={settings.appearance}
          onChange={(appearance) => updateSettings({ appearance })}
        />
      </Section>
      <Section title="Text size">
        <Stack>
          <TextSizeChoice
            value={settings.textScale}
            onChange={(textScale) => updateSettings({ textScale })}
          />
          <QuoteSlip text="Some books are to be tasted, others to be swallowed, and some few to be chewed and digested.">
            <Text variant="caption" color="onQuoteSurfaceVariant">
              Francis Bacon · Of Studies
            </Text>
          </QuoteSlip>
          <Text variant="caption" color="onSurfaceVariant">
            Endleaf follows the text size set on your phone. A larger size here adds to it.
          </Text>
        </Stack>
      </Section>
    </Screen>
  );
}
