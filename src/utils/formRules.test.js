import { registrationRules, ticketRules } from './formRules';

describe('the seats rule', () => {
  test.each(['1', '60', ' 14 '])('accepts %j', (text) => {
    expect(registrationRules.seats.validate(text)).toBe(true);
  });

  test.each(['', '0', '61', '2.5', '1e1', '-3'])('refuses %j', (text) => {
    expect(registrationRules.seats.validate(text)).toBe('Enter a number from 1 to 60.');
  });
});

describe('the message rules', () => {
  const { minLength, maxLength } = ticketRules.message.validate;

  test('count an emoji as one character', () => {
    expect(maxLength('🚐'.repeat(1000))).toBe(true);
  });

  test('refuse 1,001 characters', () => {
    expect(maxLength('a'.repeat(1001))).toBe('Use 1000 characters or fewer.');
  });

  test('ignore surrounding spaces', () => {
    expect(minLength('  Too short  ')).toBe('Write at least 10 characters.');
  });
});
