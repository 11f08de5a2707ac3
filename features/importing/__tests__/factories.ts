export function buildImportedItem(fields = {}) {
  return {
    name: 'Sol',
    quantity: 1,
    condition: 'fair',
    conditionAssessed: true,
    description: 'Parquet rayé',
    confidence: 0.9,
    catalogKey: 'floor',
    category: 'floor',
    materials: [],
    defects: [],
    cleanliness: null,
    workingOrder: null,
    isBlank: false,
    ...fields,
  };
}

export const importedSink = buildImportedItem({
  name: 'Évier',
  condition: 'good',
  description: '',
  catalogKey: 'sink',
  category: 'equipment',
});

export function buildImportedReport(items = [buildImportedItem(), importedSink], fields = {}) {
  return {
    rooms: [{ name: 'Cuisine', roomType: 'kitchen', items }],
    inspectionDate: '2024-03-01',
    meters: [
      {
        kind: 'electricity',
        status: 'read',
        value: 18402,
        offPeakValue: 9117,
        unit: 'kWh',
        meterNumber: '0412',
        location: '',
      },
    ],
    keys: [{ label: 'Badge', purpose: 'Immeuble', count: 2 }],
    isExact: false,
    ...fields,
  };
}
