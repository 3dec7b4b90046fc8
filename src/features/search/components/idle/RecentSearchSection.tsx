import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { ListCard } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { ICON_BUTTON_INSET } from '@/components/layout/ScreenHeader';
import { Section } from '@/components/layout/Section';
import { Row } from '@/components/layout/Stack';

import { useRecentSearches } from '../../hooks/useRecentSearches';
import type { RecentSearch } from '../../recentSearches';

interface RecentSearchSectionProps {
  onSelect: (search: RecentSearch) => void;
}

export function RecentSearchSection({ onSelect }: RecentSearchSectionProps): ReactElement | null {
  const { searches, addSearch, removeSearch, clearSearches } = useRecentSearches();
  if (searches.length === 0) return null;

  function selectSearch(search: RecentSearch): void {
    onSelect(search);
    addSearch(search);
    Keyboard.dismiss();
  }

  return (
    <Section
      title="Recent searches"
      action={
        <Button
          variant="text"
          label="Clear all"
          accessibilityLabel="Clear all recent searches"
          onPress={clearSearches}
        />
      }
    >
      <ListCard>
        {searches.map((search) => (
          <Row key={search.query}>
            <View style={styles.query}>
              <ListRow
                icon={Clock01Icon}
                title={search.query}
                caption={search.mode === 'thematic' ? 'Thematic' : undefined}
                numberOfLines={1}
                trailing={null}
                onPress={() => selectSearch(search)}
              />
            </View>
            <IconButton
              icon={Cancel01Icon}
              color="onSurfaceVariant"
              label={`Remove ${search.query} from recent searches`}
              onPress={() => removeSearch(search)}
              style={styles.removeButton}
            />
          </Row>
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  query: { flex: 1 },
  removeButton: { marginRight: -ICON_BUTTON_INSET },
});
