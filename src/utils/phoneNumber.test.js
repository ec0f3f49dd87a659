import { formatPhoneInput, parsePhoneNumber } from './phoneNumber';

describe('parsePhoneNumber', () => {
  test.each([
    '+44 20 7946 0958',
    '+44 (0)20 7946-0958',
    '0044 20 7946 0958',
    '(0044) 20.7946.0958',
    '\u202A+44\u00A020 7946 0958\u202C',
  ])('accepts %j', (text) => expect(parsePhoneNumber(text)).toBe('+442079460958'));

  test.each(['', '020 7946 0958', '+44 20', 'call me'])('refuses %j', (text) => {
    expect(parsePhoneNumber(text)).toBeNull();
  });
});

describe('formatPhoneInput', () => {
  test('groups appended digits', () => {
    expect(formatPhoneInput('+1 4155', '+1 415')).toBe('+1 415 5');
  });

  test('leaves an edit in the middle as typed', () => {
    expect(formatPhoneInput('+1 45 555', '+1 415 555')).toBe('+1 45 555');
  });
});
