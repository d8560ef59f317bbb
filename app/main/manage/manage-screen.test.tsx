import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '@/app/app';
import { makeItem, makeLocation, makeTask } from '@/core/test/fixtures';
import { createMemoryServer, members } from '@/services/api/test/memory-server';
import { storeSignIn } from '@/services/session/test/stored-sign-in';

jest.mock('expo-camera', () => ({ useCameraPermissions: () => [null, jest.fn(), jest.fn()] }));

const find = (text) => screen.findByText(text, {}, { timeout: 20_000 });
const fill = (label, text) => act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

async function tap(...texts) {
  for (const text of texts) {
    const target = screen.queryByLabelText(text) ?? (await find(text));
    await act(async () => fireEvent.press(target));
  }
}

async function openAsSupervisor(calls) {
  const catalogue = {
    listItems: () => ({ items: [makeItem('SKU-1')], next: null }),
    listLocations: () => ({ locations: [makeLocation('DOCK')], next: null }),
    listItemTasks: () => [],
  };
  const server = createMemoryServer([], { calls: { ...catalogue, ...calls } });
  await storeSignIn(server, members.supervisor);
  render(<App createApi={server.createApi} />);
  return server;
}

test('a task is made by hand, assigned and published', async () => {
  const server = await openAsSupervisor({
    createTask: ({ lines, operationId, publish, ...fields }) =>
      server.put(makeTask(lines, { ...fields, status: 'draft', publishedAt: null })),
  });
  await tap('Manage', 'Enter the lines by hand');
  await fill('Reference', 'SO-7');
  await tap('Add line');
  await fill('SKU', 'sku');
  await fill('Quantity', '4');
  await tap('SKU-1', 'Done', 'Save draft', 'Task actions', 'Assign', 'Operator 2', 'Publish');
  expect(server.task('task')).toMatchObject({
    reference: 'SO-7',
    status: 'open',
    assigneeName: 'Operator 2',
    lines: [{ sku: 'SKU-1', expectedQty: 4 }],
  });
});

test('a location and an item are edited', async () => {
  const update = jest.fn((id, input) => ({ id, ...input }));
  await openAsSupervisor({ updateLocation: update, updateItem: update });
  await tap('Manage', 'Locations & Items', 'DOCK');
  await fill('Aisle', '3');
  await tap('Save', 'Items', 'SKU-1', 'Edit item');
  await fill('Barcode 1', '4006381333931');
  await tap('Save');
  expect(update.mock.calls).toMatchObject([
    ['location-DOCK', { aisle: 3, bay: null }, { aisle: null }],
    ['item-SKU-1', { barcodes: ['4006381333931'] }, { barcodes: [] }],
  ]);
});

test('Team, Search and the scanner setup open', async () => {
  await openAsSupervisor({ search: () => ({ tasks: [], items: [makeItem('SKU-1')] }) });
  await tap('Manage', 'Team');
  expect(await find('ABCD2345')).toBeOnTheScreen();
  await tap('Back', 'Search');
  fireEvent.changeText(screen.getByRole('searchbox'), 'sku');
  expect(await find('1 item')).toBeOnTheScreen();
  await tap('Settings', 'Bluetooth scanner setup');
  expect(await find(/scan any label to find its suffix/)).toBeOnTheScreen();
});
