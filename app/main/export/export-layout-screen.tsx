import type { Placement } from '@warehouse/core/wire/export';
import type { ReactNode } from 'react';
import { ListHeading } from '@/components/list-heading';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { Notice } from '@/components/ui/notice';
import { Segmented } from '@/components/ui/segmented';
import { Text } from '@/components/ui/text';
import { OwnColumns } from './own-columns';
import { useExportSetup } from './use-export-setup';

const FORMATS = [
  { value: 'csv', label: 'CSV' },
  { value: 'xlsx', label: 'Excel (.xlsx)' },
] as const;
const RECENT_LAYOUTS = 10;

export function ExportLayoutScreen(): ReactNode {
  const { query, setup, change, error } = useExportSetup();
  if (!setup) {
    return (
      <Screen title="Export layout">
        <QueryState query={query} />
      </Screen>
    );
  }
  const { format, ownColumns, layouts } = setup;
  const place = (layoutId: string, placement: Placement | undefined): void => {
    const { [layoutId]: _replaced, ...others } = ownColumns;
    change({ ownColumns: placement ? { ...others, [layoutId]: placement } : others });
  };
  return (
    <Screen title="Export layout" footer={error && <Notice>Not saved: {error}</Notice>}>
      <Segmented
        label="File type"
        options={FORMATS}
        value={format}
        onChange={(next) => change({ format: next })}
      />
      <Text ink="quiet">
        Results come in the 13 standard columns. Tasks from an imported file can go back in its own columns
        instead.
      </Text>
      {layouts.length > 0 && <ListHeading>Files you have imported</ListHeading>}
      {layouts
        .filter(({ id }, index) => index < RECENT_LAYOUTS || id in ownColumns)
        .map((layout) => (
          <OwnColumns
            key={layout.id}
            layout={layout}
            placement={ownColumns[layout.id]}
            onChange={(placement) => place(layout.id, placement)}
          />
        ))}
    </Screen>
  );
}
