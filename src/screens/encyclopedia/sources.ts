// Proper names, the same in every language. tests/field/encyclopedia.test.ts does the comparing.
export const plantSources = [
  'FAO EcoCrop',
  'LiteFarm',
  'Open Food Facts',
  'University of Illinois Extension',
  'Colorado State University Extension',
  'Higher Ground Farm',
];

export const animalSources = [
  'Merck Veterinary Manual',
  'Tasks for the Veterinary Assistant',
  'Penn Vet',
  'University of Maryland Extension',
  'Mississippi State University Extension',
  'Kentucky Equine Research',
  'Worldwide Veterinary Service',
  'British Alpaca Society',
  'Kerala Agricultural University',
];
