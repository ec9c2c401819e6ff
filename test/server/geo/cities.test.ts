import { expect, test } from 'vitest';
import { geoNames } from '../../../server/src/adapters/gazetteer';
import { addMember } from '../../support/members';
import { serverForFile } from '../../support/server-for-file';

const server = await serverForFile({ adapters: { gazetteer: geoNames } });
const { api } = await addMember(server);
const find = async (query) => (await api.findCity({ body: { query } })).items;

test.each([
  ['paris', 'Paris', 'France'],
  ['Paris, Texas', 'Paris', 'Texas'],
  ['paris tx usa', 'Paris', 'Texas'],
  ['London, Ont.', 'London', 'Ontario'],
  ['london uk', 'London', 'England'],
  ['Vancouver, BC', 'Vancouver', 'Canada'],
  ['  SAO   PAULO ', 'São Paulo', 'Brazil'],
  ['Sa\u0303o Paulo, Brasil', 'São Paulo', 'Brazil'],
  ['München', 'Munich', 'Germany'],
  ['muenchen', 'Munich', 'Germany'],
  ['Lisboa', 'Lisbon', 'Portugal'],
  ['lisb', 'Lisbon', 'Portugal'],
  ['Porto', 'Porto', 'Portugal'],
  ['lodz', 'Łódź', 'Poland'],
  ['Москва', 'Moscow', 'Russia'],
  ['東京', 'Tokyo', 'Japan'],
  ['서울', 'Seoul', 'South Korea'],
  ['القاهرة', 'Cairo', 'Egypt'],
  ['İSTANBUL', 'Istanbul', 'Istanbul'],
  ['saint johns, canada', "St. John's", 'Canada'],
  ['winston salem', 'Winston-Salem', 'North Carolina'],
  ['New York', 'New York City', 'New York'],
  ['Washington, D.C.', 'Washington', 'United States'],
])('%s finds %s first', async (query, name, area) => {
  const [best] = await find(query);
  expect(best.name).toBe(name);
  expect([best.region, best.country]).toContain(area);
});

test('namesakes are all offered', async () => {
  expect((await find('Springfield')).map(({ region }) => region)).toEqual(
    expect.arrayContaining(['Illinois', 'Missouri', 'Massachusetts']),
  );
});

test.each(['%', '___', 'qqqzzzxxx'])('%s finds nothing', async (query) => {
  expect(await find(query)).toEqual([]);
});

test('a position in a neighbourhood is named for its city, and one at sea has no name', async () => {
  const placeAt = async (lat, lng) => (await api.setLocation({ body: { lat, lng } })).profile.place;
  expect([await placeAt(51.54, -0.14), await placeAt(38.74, -9.15), await placeAt(30, -40)]).toEqual([
    'London',
    'Lisbon',
    null,
  ]);
});
