import type { ReactElement } from 'react';

import { Card } from '@/components/layout/Card';
import { Screen } from '@/components/layout/Screen';
import { Stack } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { joinDetails } from '@/domain/formatting';
import type { ScreenProps } from '@/navigation/routes';

import { getPackageId, loadLicenseIndex } from '../licenseIndex';

export function LicenseTextScreen({ route }: ScreenProps<'LicenseText'>): ReactElement {
  const { packageId } = route.params;
  const { packages, texts } = loadLicenseIndex();
  const licensedPackage = packages.find((candidate) => getPackageId(candidate) === packageId);
  if (!licensedPackage) throw new Error(`packageId ${packageId} is not in the license index`);

  const { name, version, license, textIndexes } = licensedPackage;
  return (
    <Screen title="Licence">
      <Stack gap="xs">
        <Text role="heading" variant="bodyStrong">
          {name}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {joinDetails([version, license])}
        </Text>
      </Stack>
      {textIndexes.map((textIndex) => (
        <Card key={textIndex}>
          <Text variant="caption" selectable>
            {texts[textIndex]}
          </Text>
        </Card>
      ))}
    </Screen>
  );
}
