import {
  convertToPropertyFields,
  createPropertyFormValues,
  createPropertySchema,
} from '../domain/propertyForm';

function createValues(changes) {
  const address = { addressLine1: '14 rue des Lilas', postcode: '69003', city: 'Lyon' };
  return { ...createPropertyFormValues(address, 'fr'), ...changes };
}

test.each([
  ['surfaceM2', '45,5', 45.5],
  ['surfaceM2', '45.5 m²', 45.5],
  ['surfaceM2', '45m2', 45],
  ['postcode', '01 000', '01000'],
  ['roomCount', 'T3', 3],
  ['roomCount', 'studio', 1],
  ['addressLine1', '  8 quai Ney ', '8 quai Ney'],
])('%s typed as %j is stored as %j', (field, text, expectedValue) => {
  const values = createValues({ [field]: text });

  expect(createPropertySchema('fr').isValidSync(values)).toBe(true);
  expect(convertToPropertyFields(values, 'fr')[field]).toBe(expectedValue);
});

test.each([
  ['postcode', '1000', 'properties.validation.postcode'],
  ['surfaceM2', '0', 'properties.validation.surface'],
  ['surfaceM2', '1.200', 'common.validation.ambiguousNumber'],
  ['roomCount', '2,5', 'properties.validation.roomCount'],
  ['city', '  ', 'common.validation.required'],
])('%s typed as %j is refused with %s', (field, text, expectedMessage) => {
  const values = createValues({ [field]: text });

  expect(() => createPropertySchema('fr').validateSync(values)).toThrow(expectedMessage);
});
