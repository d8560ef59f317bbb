import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import type { Routes } from '@/constants/routes';
import { useColors } from '@/context/theme-context';
import { AttentionScreen } from './attention/attention-screen';
import { CatalogueScreen } from './catalogue/catalogue-screen';
import { ItemDetailScreen } from './catalogue/item-detail-screen';
import { ItemEditorScreen } from './catalogue/item-editor-screen';
import { LocationEditorScreen } from './catalogue/location-editor-screen';
import { ExecutionScreen } from './execution/execution-screen';
import { ExportLayoutScreen } from './export/export-layout-screen';
import { ExportScreen } from './export/export-screen';
import { PastExportsScreen } from './export/past-exports-screen';
import { ImportScreen } from './import/import-screen';
import { LabelsScreen } from './labels/labels-screen';
import { screenLayout } from './screen-layout';
import { ScannerSetupScreen } from './settings/scanner-setup-screen';
import { SummaryScreen } from './summary/summary-screen';
import { SyncScreen } from './sync/sync-screen';
import { Tabs } from './tabs';
import { LineHistoryScreen } from './task-detail/line-history-screen';
import { TaskDetailScreen } from './task-detail/task-detail-screen';
import { TaskEditorScreen } from './task-editor/task-editor-screen';
import { TeamScreen } from './team/team-screen';
import { ExceptionsScreen } from './today/exceptions-screen';
import { TodayScreen } from './today/today-screen';
import { TodayTasksScreen } from './today/today-tasks-screen';

const Stack = createNativeStackNavigator<Routes>();

/** Makes a browser's Back and Forward work. Every screen stays at /, since the other paths are the API's. */
const BROWSER_HISTORY: LinkingOptions<Routes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState: () => '/',
  getStateFromPath: () => undefined,
};

export function Navigator(): ReactNode {
  const { ground, card, text, hairline, accent } = useColors();
  const colors = {
    ...DefaultTheme.colors,
    background: ground,
    card,
    text,
    border: hairline,
    primary: accent.text,
  };
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors }}
      linking={BROWSER_HISTORY}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenLayout={screenLayout} screenOptions={{ headerShown: false, freezeOnBlur: true }}>
        <Stack.Screen name="Home" component={Tabs} />
        <Stack.Screen name="TaskDetail" component={TaskDetailScreen} />
        <Stack.Screen name="Execution" component={ExecutionScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen name="Summary" component={SummaryScreen} />
        <Stack.Screen name="Sync" component={SyncScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="ExportLayout" component={ExportLayoutScreen} />
        <Stack.Screen name="PastExports" component={PastExportsScreen} />
        <Stack.Screen name="TaskEditor" component={TaskEditorScreen} />
        <Stack.Screen name="Catalogue" component={CatalogueScreen} />
        <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
        <Stack.Screen name="ItemEditor" component={ItemEditorScreen} />
        <Stack.Screen name="LocationEditor" component={LocationEditorScreen} />
        <Stack.Screen name="Team" component={TeamScreen} />
        <Stack.Screen name="ScannerSetup" component={ScannerSetupScreen} />
        <Stack.Screen name="Labels" component={LabelsScreen} />
        <Stack.Screen name="Attention" component={AttentionScreen} />
        <Stack.Screen name="LineHistory" component={LineHistoryScreen} />
        <Stack.Screen name="Today" component={TodayScreen} />
        <Stack.Screen name="TodayTasks" component={TodayTasksScreen} />
        <Stack.Screen name="Exceptions" component={ExceptionsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
