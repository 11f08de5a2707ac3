import { sortByStreet } from '../domain/sortByStreet';

test('addresses sort by street, then by number and suffix', () => {
  const addresses = [
    'Les Granges',
    '8 quai Ney',
    '2 rue Neuve',
    '2 bis rue Neuve',
    '14B, rue Neuve',
  ];
  const properties = addresses.toReversed().map((addressLine1) => ({ addressLine1 }));

  const sortedProperties = sortByStreet(properties);

  expect(sortedProperties.map(({ addressLine1 }) => addressLine1)).toEqual(addresses);
});
