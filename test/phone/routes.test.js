import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { ServicesProvider } from '../../context/services.js';
import { createHeadlessApp, replay } from '../../dev/simulation/headlessApp.js';
import { openSqlJsDatabase } from '../../dev/simulation/sqlJsDatabase.js';
import * as shapes from '../../utils/present/charts/shapes.js';
import { fault, quick } from '../support/scenarios.js';

let app;
let run;
let confirm;

async function prepare(device) {
  // renderRouter turns on fake timers, under which the database would never open.
  jest.useRealTimers();
  const database = await openSqlJsDatabase();
  ({ run } = await replay(quick([fault('linkDown', 101, 20)]), { database }));
  confirm = jest.fn(async () => true);
  app = await createHeadlessApp(quick(), {
    database,
    confirm,
    signalPermission: { status: async () => 'granted' },
    outbox: { canMail: async () => true, clear: async () => {} },
    ...device,
  });
}

const show = (initialUrl) =>
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesProvider services={app.services}>{children}</ServicesProvider>,
  });

async function showLiveTest() {
  await app.start();
  await app.clock.advance(40_000);
  show('/live');
  await screen.findByText('4:20');
}

beforeEach(() => prepare());

test.each([
  ['/', 'Harbour Café'],
  ['/new-test', 'Start test'],
  ['/live', 'No test is running'],
  ['/settings', 'Default recipient'],
  ['/sites/SITE', 'Peak times'],
  ['/runs/RUN', 'Not ready for a card terminal'],
  ['/runs/RUN/events', 'Wi-Fi connection lost. Offline for 20 s.'],
  ['/runs/RUN/report', 'Open email'],
  ['/sites/gone', 'Site not found'],
  ['/runs/gone', 'Test not found'],
  ['/nowhere', 'Page not found'],
])('%s renders', async (path, landmark) => {
  show(path.replace('SITE', run.siteId).replace('RUN', run.id));
  expect(await screen.findByText(landmark)).toBeOnTheScreen();
});

test("the countdown's tick redraws no chart", async () => {
  const drawChart = jest.spyOn(shapes, 'chartShapes');
  await showLiveTest();
  for (const chart of screen.getAllByLabelText(/ chart\./))
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });
  expect(drawChart).toHaveBeenCalledTimes(3);

  act(() => app.services.liveRun.store.setState({ elapsedMs: 40_700 }));
  expect(screen.getByText('4:19')).toBeOnTheScreen();
  expect(drawChart).toHaveBeenCalledTimes(3);
});

test('going back from Live test asks as Stop does', async () => {
  await showLiveTest();
  confirm.mockResolvedValueOnce(false);
  await act(async () => router.back());
  expect(confirm).toHaveBeenCalledWith(expect.objectContaining({ title: 'Stop the test?' }));
  expect(screen.getByText('4:20')).toBeOnTheScreen();

  await act(async () => router.back());
  expect(await screen.findByText('The test is incomplete')).toBeOnTheScreen();
});

test('going back from the editor returns to the site', async () => {
  show(`/sites/${run.siteId}`);
  fireEvent.press(await screen.findByText('Rename'));
  await act(async () => router.back());
  expect(screen.getByText('Peak times')).toBeOnTheScreen();
});

test('a screen reader can delete a run', async () => {
  show(`/sites/${run.siteId}`);
  fireEvent(await screen.findByText(/Wi-Fi · 5 min/), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  expect(await screen.findByText(/None here/)).toBeOnTheScreen();
  expect(confirm).toHaveBeenCalledTimes(1);
});

test('with no probe address, New test leads to where it is entered', async () => {
  await prepare({ builtInAddresses: {} });
  show('/new-test');
  expect(await screen.findByRole('button', { name: 'Start test' })).toBeDisabled();
  fireEvent.press(screen.getByText('Enter the addresses'));
  expect(await screen.findByLabelText('Test file address')).toHaveDisplayValue('');
});

test('folding Advanced away does not let a bad address replace the saved one', async () => {
  const testFileUrl = 'https://own.example/file';
  await app.services.settings.update({ testFileUrl });
  show('/settings?open=advanced');
  fireEvent.changeText(await screen.findByLabelText('Test file address'), 'http://own.example/file');
  fireEvent.press(screen.getByText('Advanced'));
  fireEvent.press(await screen.findByText('Save'));
  await screen.findByText(/starts with https|Settings saved/);
  expect(app.services.settings.store.getState().testFileUrl).toBe(testFileUrl);
  expect(screen.getByText(/starts with https/)).toBeOnTheScreen();
});

test('a database that will not open gets a message, and another try', async () => {
  await prepare({ openDatabase: jest.fn(async () => app.db).mockRejectedValueOnce(new Error('locked')) });
  show('/');
  expect(await screen.findByText(/Nothing has been deleted/)).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Try again'));
  expect(await screen.findByText('Harbour Café')).toBeOnTheScreen();
});

test('a screen that crashes offers a way home', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await app.db.execAsync("UPDATE summaries SET json = '{}'");
  show(`/runs/${run.id}`);
  await screen.findByText('Something went wrong');
  fireEvent.press(screen.getByText('Go to Home'));
  await waitFor(() => expect(screen.getByText('New test')).toBeOnTheScreen());
  logError.mockRestore();
});
