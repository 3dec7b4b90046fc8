import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useMemo, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { AnnotationDetailScreen } from '@/features/annotations/screens/AnnotationDetailScreen';
import {
  AnnotationEditorScreen,
  QuoteScanScreen,
} from '@/features/annotations/screens/AnnotationEditorScreen';
import { QuoteBookPickerScreen } from '@/features/annotations/screens/QuoteBookPickerScreen';
import { BackupScreen } from '@/features/export/screens/BackupScreen';
import { ImportScreen } from '@/features/import/screens/ImportScreen';
import { BookDetailScreen } from '@/features/library/screens/BookDetailScreen';
import { BookFormScreen } from '@/features/library/screens/BookFormScreen';
import { CrossRefEditorScreen } from '@/features/library/screens/CrossRefEditorScreen';
import { CrossRefPickerScreen } from '@/features/library/screens/CrossRefPickerScreen';
import { DuplicateBooksScreen } from '@/features/organize/screens/DuplicateBooksScreen';
import { LabelsScreen } from '@/features/organize/screens/LabelsScreen';
import { MergeBooksScreen } from '@/features/organize/screens/MergeBooksScreen';
import { MergePickerScreen } from '@/features/organize/screens/MergePickerScreen';
import { ResearchLinkEditorScreen } from '@/features/research/screens/ResearchLinkEditorScreen';
import { ResearchLinkPresetsScreen } from '@/features/research/screens/ResearchLinkPresetsScreen';
import { ResearchLinksScreen } from '@/features/research/screens/ResearchLinksScreen';
import { ScanIsbnScreen } from '@/features/scanner/screens/ScanIsbnScreen';
import { AllMatchesScreen } from '@/features/search/screens/AllMatchesScreen';
import { BookSearchScreen } from '@/features/search/screens/BookSearchScreen';
import { PassagesScreen } from '@/features/search/screens/PassagesScreen';
import { AboutScreen } from '@/features/settings/screens/AboutScreen';
import { AppearanceScreen } from '@/features/settings/screens/AppearanceScreen';
import { CreditsScreen } from '@/features/settings/screens/CreditsScreen';
import { LicensesScreen } from '@/features/settings/screens/LicensesScreen';
import { LicenseTextScreen } from '@/features/settings/screens/LicenseTextScreen';
import { QuoteImageScreen } from '@/features/sharing/screens/QuoteImageScreen';
import { SharedItemScreen } from '@/features/sharing/screens/SharedItemScreen';
import { RecentlyDeletedScreen } from '@/features/sync/screens/RecentlyDeletedScreen';
import { useTheme, type Theme } from '@/themes/theme';

import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

function createNavigationTheme({ dark, colors }: Theme): NavigationTheme {
  return {
    dark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.primary,
    },
  };
}

export function RootNavigator(): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const animation = useReducedMotion() ? 'fade' : 'default';

  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={hideSplashScreen}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />

        <Stack.Screen name="BookDetail" component={BookDetailScreen} />
        <Stack.Screen name="BookForm" component={BookFormScreen} />
        <Stack.Screen name="ScanIsbn" component={ScanIsbnScreen} />
        <Stack.Screen name="CrossRefPicker" component={CrossRefPickerScreen} />
        <Stack.Screen name="CrossRefEditor" component={CrossRefEditorScreen} />

        <Stack.Screen name="AnnotationDetail" component={AnnotationDetailScreen} />
        <Stack.Screen name="AnnotationEditor" component={AnnotationEditorScreen} />
        <Stack.Screen name="QuoteBookPicker" component={QuoteBookPickerScreen} />
        <Stack.Screen name="QuoteScan" component={QuoteScanScreen} />

        <Stack.Screen name="Passages" component={PassagesScreen} />
        <Stack.Screen name="AllMatches" component={AllMatchesScreen} />
        <Stack.Screen name="BookSearch" component={BookSearchScreen} />

        <Stack.Screen name="Labels" component={LabelsScreen} />
        <Stack.Screen name="DuplicateBooks" component={DuplicateBooksScreen} />
        <Stack.Screen name="MergePicker" component={MergePickerScreen} />
        <Stack.Screen name="MergeBooks" component={MergeBooksScreen} />

        <Stack.Screen name="SharedItem" component={SharedItemScreen} />
        <Stack.Screen name="QuoteImage" component={QuoteImageScreen} />

        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />

        <Stack.Screen name="ResearchLinks" component={ResearchLinksScreen} />
        <Stack.Screen name="ResearchLinkPresets" component={ResearchLinkPresetsScreen} />
        <Stack.Screen name="ResearchLinkEditor" component={ResearchLinkEditorScreen} />

        <Stack.Screen name="Appearance" component={AppearanceScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Credits" component={CreditsScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
        <Stack.Screen name="LicenseText" component={LicenseTextScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
