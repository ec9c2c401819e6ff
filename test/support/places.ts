import type { Place } from '../../server/src/platform/ports';

export const LISBON = { lat: 38.71667, lng: -9.13333 };

/** Loading every city takes seconds, so only the tests of the city look-up do that. */
export const fewPlaces = (): Place[] =>
  [
    {
      name: 'Lisbon',
      otherNames: ['Lisboa'],
      regionCode: '14',
      regionName: 'Lisbon',
      countryCode: 'PT',
      ...LISBON,
    },
    {
      name: 'Paris',
      otherNames: [],
      regionCode: '11',
      regionName: 'Île-de-France',
      countryCode: 'FR',
      lat: 48.85,
      lng: 2.35,
    },
    {
      name: 'Porto',
      otherNames: ['Oporto'],
      regionCode: '17',
      regionName: 'Porto',
      countryCode: 'PT',
      lat: 41.15,
      lng: -8.61,
    },
    {
      name: 'Paris',
      otherNames: [],
      regionCode: 'TX',
      regionName: 'Texas',
      countryCode: 'US',
      lat: 33.66,
      lng: -95.56,
    },
  ].map((place, index) => ({ ...place, id: index, population: 500_000 - index * 150_000 }));
