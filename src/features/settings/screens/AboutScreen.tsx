import LicenseIcon from '@hugeicons/core-free-icons/LicenseIcon';
import QuillWrite01Icon from '@hugeicons/core-free-icons/QuillWrite01Icon';
import Constants from 'expo-constants';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ListCard } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { Stack } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import type { ScreenProps } from '@/navigation/routes';
import { SPACING } from '@/themes/tokens';

import appIcon from '../../../../assets/images/icon-rounded.png';
import { PrivacySummary } from '../components/PrivacySummary';

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  const version = Constants.expoConfig?.version;
  return (
    <Screen title="About">
      <Stack gap="xs">
        <Image aria-hidden alt="" source={appIcon} style={styles.icon} />
        <Text role="heading" variant="display" align="center">
          Endleaf
        </Text>
        <Text variant="quote" color="onSurfaceVariant" align="center">
          A private reading notebook
        </Text>
        {version !== undefined && (
          <Text variant="caption" color="onSurfaceVariant" align="center" selectable>
            Version {version}
          </Text>
        )}
      </Stack>
      <PrivacySummary />
      <Section title="With thanks">
        <ListCard>
          <ListRow
            icon={QuillWrite01Icon}
            title="Credits"
            caption="Type, icons and sources"
            onPress={() => navigation.navigate('Credits')}
          />
          <ListRow
            icon={LicenseIcon}
            title="Licences"
            caption="Open-source software and fonts"
            onPress={() => navigation.navigate('Licenses')}
          />
        </ListCard>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  icon: { width: 96, height: 96, alignSelf: 'center', marginBottom: SPACING.sm },
});
