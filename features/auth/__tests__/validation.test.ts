import { optionalEmailRule } from '../domain/validation';

test.each(['', ' Camille.Roy+edl@example.fr ', 'agence@immobilière.example.com'])(
  'the email address %j is accepted',
  (email) => {
    expect(optionalEmailRule.isValidSync(email)).toBe(true);
  },
);

test.each([
  'camille@example',
  'camille,roy@example.fr',
  'camille@example..fr',
  'camille@example.fr,',
])('the email address %j is refused', (email) => {
  expect(optionalEmailRule.isValidSync(email)).toBe(false);
});
