import { screen } from '@testing-library/react-native';

import { buildAppConfig } from '../../test/builders';
import { createInMemoryServer, faults } from '../../test/inMemoryServer';
import { openTab, pressButton, pressElement, renderApp, typeText } from '../../test/renderApp';

const SUBJECT = 'Side door sticks';
const MESSAGE = 'It needs two tries to close.';

async function renderContactSupport(options) {
  const app = await renderApp(options);
  await openTab('Profile');
  await pressButton('Contact support');
  return app;
}

async function fillForm() {
  await typeText('Subject', SUBJECT);
  await typeText('Message', MESSAGE);
}

async function addPhoto() {
  await pressButton('Add a photo');
  await pressButton('Take a photo');
}

const getTickets = (server) => [...server.tickets.values()];

describe('the message', () => {
  test('creates a ticket and returns to Profile', async () => {
    const { server } = await renderContactSupport();
    await fillForm();
    await pressButton('Send message');

    expect(getTickets(server)).toMatchObject([{ subject: SUBJECT, message: MESSAGE }]);
    expect(screen.getByText('Message sent')).toBeOnTheScreen();
    expect(screen.getByText('Vehicle plate')).toBeVisible();
  });

  test('needs a subject and ten characters', async () => {
    await renderContactSupport();
    await typeText('Message', 'Too short');
    await pressButton('Send message');

    expect(screen.getByText('Enter a subject.')).toBeVisible();
    expect(screen.getByText('Write at least 10 characters.')).toBeVisible();
  });

  test('counts its characters', async () => {
    await renderContactSupport();
    await fillForm();

    expect(screen.getByText('28 / 1000')).toBeVisible();
  });

  test('names the trip that it was opened from', async () => {
    const { server, trips } = await renderApp({ trips: [{}] });
    await pressElement(screen.getByText('Harbor Hotel'));
    await pressButton('Contact support about this trip');
    await fillForm();
    expect(screen.getByText(/^Trip at .* to Terminal 2$/)).toBeVisible();
    await pressButton('Send message');

    expect(getTickets(server)).toMatchObject([{ tripId: trips[0].id }]);
  });

  test('makes one ticket when it is sent again after a lost response', async () => {
    const { server } = await renderContactSupport();
    server.intercept('createTicket', faults.lostResponse, 1);
    await fillForm();
    await pressButton('Send message');
    await pressButton('Send message');

    expect(server.getRequests('createTicket')).toHaveLength(2);
    expect(getTickets(server)).toHaveLength(1);
  });

  test('delivers an edit that follows a lost response', async () => {
    const { server } = await renderContactSupport();
    server.intercept('createTicket', faults.lostResponse, 1);
    await fillForm();
    await pressButton('Send message');
    await typeText('Message', 'Now it does not close at all.');
    await pressButton('Send message');

    expect(getTickets(server).at(-1).message).toBe('Now it does not close at all.');
  });

  test('is kept when the driver declines to discard it', async () => {
    await renderContactSupport();
    await fillForm();
    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(MESSAGE);
  });

  test('is discarded after a confirmation', async () => {
    await renderContactSupport();
    await fillForm();
    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.getByText('Vehicle plate')).toBeVisible();
  });
});

describe('the photo', () => {
  test('is added to the same ticket after a failed upload', async () => {
    const { server } = await renderContactSupport();
    server.intercept('putTicketAttachment', faults.unreachable, 1);
    await fillForm();
    await addPhoto();
    await pressButton('Send message');
    expect(screen.getByText(/^Your message was sent, but the photo wasn’t/)).toBeVisible();
    await pressButton('Send message');

    expect(getTickets(server)).toMatchObject([{ hasAttachment: true }]);
  });

  test('can be removed', async () => {
    const { server } = await renderContactSupport();
    await fillForm();
    await addPhoto();
    await pressButton('Remove photo');
    await pressButton('Send message');

    expect(getTickets(server)).toMatchObject([{ hasAttachment: false }]);
  });

  test('links to settings when the camera is not permitted', async () => {
    const { controls } = await renderContactSupport({ phoneState: { isCameraPermitted: false } });
    await addPhoto();
    await pressButton(/allowed to use your camera/);

    expect(controls.store.getState().openedUrls).toEqual(['settings:app']);
  });

  test('is not offered when the server stores none', async () => {
    const server = createInMemoryServer();
    server.config = buildAppConfig({ attachmentsEnabled: false });
    await renderContactSupport({ server });

    expect(screen.queryByText('Add a photo')).toBeNull();
  });
});

describe('the shortcuts', () => {
  test.each([
    ['Call', 'tel:+14155550199'],
    ['Email', 'mailto:support@example.com'],
  ])('%s opens %s', async (label, expectedUrl) => {
    const { controls } = await renderContactSupport();
    await pressButton(label);

    expect(controls.store.getState().openedUrls).toEqual([expectedUrl]);
  });

  test('show the number when no app can call it', async () => {
    await renderContactSupport({ phoneState: { canOpenLinks: false } });
    await pressButton('Call');

    expect(screen.getByText('Call support at +14155550199')).toBeOnTheScreen();
  });

  test('appear after Retry when the contacts failed to load', async () => {
    const server = createInMemoryServer();
    const removeFault = server.intercept('getAppConfig', faults.unreachable);
    await renderContactSupport({ server });
    removeFault();
    await pressButton('Retry');

    expect(screen.getByRole('button', { name: 'Call' })).toBeEnabled();
  });
});
