import type { ReactElement } from 'react';

import { Card } from '@/components/layout/Card';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { Text } from '@/components/Text';

import { useCredits } from '../hooks/useCredits';

export function CreditsScreen(): ReactElement {
  const credits = useCredits();
  return (
    <Screen title="Credits">
      {credits.map(({ title, text }) => (
        <Section key={title} title={title}>
          <Card>
            <Text variant="caption" selectable>
              {text}
            </Text>
          </Card>
        </Section>
      ))}
    </Screen>
  );
}
