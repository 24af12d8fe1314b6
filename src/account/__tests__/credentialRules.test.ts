import { getCodeError, getEmailError, getNewPasswordError } from '../credentialRules';

test.each([' Player@Example.COM ', 'first.last+gig@bücher.example'])(
  'accepts the address "%s"',
  email => {
    expect(getEmailError(email)).toBeNull();
  },
);

test.each(['player', 'player @example.com'])('refuses the address "%s"', email => {
  expect(getEmailError(email)).toBe('That does not look like an email address.');
});

test.each(['123456', ' 123 456 ', '123-456', '１２３４５６'])('accepts the code "%s"', code => {
  expect(getCodeError(code)).toBeNull();
});

test('counts a password in code points, as the server does', () => {
  expect(getNewPasswordError('🎹'.repeat(7))).toBe('Use at least 8 characters.');
});
