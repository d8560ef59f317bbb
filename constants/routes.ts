import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Item, Location } from '@warehouse/core/model/catalogue';
import type { TaskQuery } from '@warehouse/core/wire/task-lists';

export type Routes = {
  Home: { screen: 'Tasks' | 'Search' | 'Manage' | 'Settings' } | undefined;
  TaskDetail: { taskId: string };
  Execution: ({ taskId: string } | { walk: true }) & {
    lineId?: string;
    /** A code that was scanned on the Summary. */
    scanned?: string;
  };
  Summary: { taskId: string } | { walk: true };
  Sync: undefined;
  Import: undefined;
  Export: undefined;
  ExportLayout: undefined;
  PastExports: undefined;
  TaskEditor: { taskId: string } | undefined;
  Catalogue: undefined;
  ItemDetail: { item: Item };
  ItemEditor: { item: Item } | undefined;
  LocationEditor: { location: Location } | undefined;
  Team: undefined;
  ScannerSetup: undefined;
  Attention: undefined;
  LineHistory: { taskId: string; lineId: string };
  Labels: undefined;
  Today: undefined;
  TodayTasks: { title: string; query: TaskQuery };
  Exceptions: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
