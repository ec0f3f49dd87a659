import { screen } from '@testing-library/react-native';

import { faults } from '../../test/inMemoryServer';
import { mountApp, pressButton, pressElement, typeText } from '../../test/renderApp';
import { startApp } from '../../test/startApp';

const PHONE = '+14155550177';

async function fillForm({ name = 'Lena Ortiz', plate = '8KXT214', seats = '14' } = {}) {
  await typeText('Full name', name);
  await typeText('Vehicle plate', plate);
  await typeText('Vehicle seats', seats);
  await pressElement(screen.getByRole('checkbox'));
}

describe('RegistrationScreen', () => {
  let app;

  beforeEach(async () => {
    app = await startApp({ status: 'signedOut' });
    await app.signIn({ phone: PHONE });
    await mountApp(app);
  });

  test('creates a pending driver and leads to PIN setup', async () => {
    await fillForm({ name: ' Lena Ortiz ', plate: '8kxt214' });
    await pressButton('Register');

    expect(app.server.drivers.get(PHONE)).toMatchObject({
      name: 'Lena Ortiz',
      plate: '8KXT214',
      seats: 14,
      status: 'pending',
    });
    expect(screen.getByText('Create a PIN')).toBeVisible();
  });

  test('shows an error for each empty field', async () => {
    await pressButton('Register');

    expect(screen.getByText('Enter your full name.')).toBeVisible();
    expect(screen.getByText('Enter your vehicle’s plate.')).toBeVisible();
    expect(screen.getByText('Enter a number from 1 to 60.')).toBeVisible();
    expect(screen.getByText('Accept the terms to continue.')).toBeVisible();
  });

  test('toasts the terms error when it is the only one', async () => {
    await fillForm();
    await pressElement(screen.getByRole('checkbox'));
    await pressButton('Register');

    expect(screen.getAllByText('Accept the terms to continue.')).toHaveLength(2);
  });

  test('marks a field that the server refuses', async () => {
    const fields = { plate: 'is invalid' };
    app.server.intercept('registerDriver', faults.apiError(400, 'invalid_request', { fields }));
    await fillForm();
    await pressButton('Register');

    expect(screen.getByText(/^This wasn’t accepted/)).toBeVisible();
  });

  test('keeps the values when the server is unreachable', async () => {
    app.server.intercept('registerDriver', faults.unreachable);
    await fillForm();
    await pressButton('Register');

    expect(screen.getByText(/^Can’t reach the server/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Lena Ortiz');
  });

  test('opens the terms', async () => {
    await pressElement(screen.getByRole('link', { name: 'Read the terms' }));

    expect(app.controls.store.getState().openedUrls).toEqual([app.server.config.termsUrl]);
  });

  test('returns to Phone entry after a confirmation', async () => {
    await pressButton('Back');
    await pressButton('Leave');

    expect(screen.getByLabelText('Phone number')).toBeVisible();
  });
});
