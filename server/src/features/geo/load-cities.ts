import { sql } from 'kysely';
import type { Db } from '../../db/connection';
import type { Context } from '../../platform/context';
import type { Place } from '../../platform/ports';
import { fold } from './fold';

const BATCH = 5000;
const COUNTRY_ALIASES: Record<string, string[]> = {
  US: ['USA', 'America', 'United States of America'],
  GB: ['UK', 'Britain', 'Great Britain'],
  AE: ['UAE'],
  NL: ['Holland', 'The Netherlands'],
  TR: ['Turkey'],
  CZ: ['Czech Republic'],
};

const countryName = (code: string, language: string) =>
  new Intl.DisplayNames(language, { type: 'region' }).of(code) ?? code;
const regionKey = (place: Place) => `${place.countryCode}.${place.regionCode}`;

function toRegion(place: Place) {
  const { countryCode, regionCode, regionName } = place;
  const country = countryName(countryCode, 'en');
  const localCountry = countryName(countryCode, new Intl.Locale(`und-${countryCode}`).maximize().language);
  const regionForms = ['', regionName, regionCode, regionName.replace(/(\S)\S*/g, '$1')].map(fold);
  const countryForms = ['', country, localCountry, countryCode, ...(COUNTRY_ALIASES[countryCode] ?? [])].map(
    fold,
  );
  const qualifiers = new Set(regionForms.flatMap((region) => countryForms.map((form) => region + form)));
  return { code: regionKey(place), name: regionName, country, qualifiers: [...qualifiers] };
}

async function insertPlaces(db: Db, places: Place[]): Promise<void> {
  const rows = places.map((place) => ({
    id: place.id,
    name: place.name,
    region: regionKey(place),
    lat: place.lat,
    lng: place.lng,
    population: place.population,
    names: [...new Set([place.name, ...place.otherNames].map(fold))].filter(Boolean),
  }));
  await sql`
    with place as (
      select * from json_to_recordset(${JSON.stringify(rows)})
        as (id integer, name text, region text, lat float8, lng float8, population integer, names text[])
    ), city as (
      insert into cities select id, name, region, lat, lng, population from place
    )
    insert into city_names select folded, id, folded = names[1], population from place, unnest(names) as folded
  `.execute(db);
}

/** Fills the city tables on the first start. */
export async function loadCities({ db, gazetteer }: Context): Promise<void> {
  if (await db.selectFrom('cities').select('id').limit(1).executeTakeFirst()) return;
  await db.transaction().execute(async (tx) => {
    const regions = new Map<string, Place>();
    const batch: Place[] = [];
    for await (const place of gazetteer()) {
      regions.set(regionKey(place), place);
      if (batch.push(place) === BATCH) await insertPlaces(tx, batch.splice(0));
    }
    await insertPlaces(tx, batch);
    await tx
      .insertInto('regions')
      .values([...regions.values()].map(toRegion))
      .execute();
    await sql`analyze cities, city_names, regions`.execute(tx);
  });
}
