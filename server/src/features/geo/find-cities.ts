import type { City, Position } from '@second-take/contract';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { foldedWords } from './fold';
import { radians } from './grid';

const RESULTS = 8;
const NEARBY_DEGREES = 0.5;

/**
 * Every way to read the text as a name followed by a region or country is tried, since people leave out
 * the comma. Size ranks the finds, with a lead for a main name and a handicap for an unfinished one.
 */
export async function findCities({ db }: Context, query: string): Promise<City[]> {
  const words = foldedWords(query);
  const names = words.map((_, index) => words.slice(0, index + 1).join(''));
  const qualifiers = words.map((_, index) => words.slice(index + 1).join(''));
  const whole = words.join('');
  const { rows } = await sql<City>`
    with found as (
      select city_id, qualifier, ln(population + 1) + is_main::int * 2 - (qualifier <> '')::int * 3 as score
      from unnest(${names}::text[], ${qualifiers}::text[]) as reading (name, qualifier)
      join city_names on folded = reading.name
      union all (
        select distinct city_id, '', ln(population) - 4 as score from city_names
        where ${whole.length >= 3} and population >= 15000 and folded like ${`${whole}%`}
        order by score desc limit ${RESULTS}
      )
    )
    select cities.name, regions.name as region, regions.country, cities.lat, cities.lng
    from found
    join cities on cities.id = found.city_id
    join regions on regions.code = cities.region_code
    where exists (select from unnest(regions.qualifiers) as form where starts_with(form, found.qualifier))
    group by cities.id, regions.code
    order by max(found.score) desc, cities.id
    limit ${RESULTS}
  `.execute(db);
  return rows;
}

/** A large city reaches further than a small one, so a position in a suburb is named for its city. */
export async function nearestCityName({ db }: Context, { lat, lng }: Position): Promise<string | null> {
  const lngScale = Math.max(0.1, Math.cos(radians(lat)));
  const city = await db
    .selectFrom('cities')
    .select('name')
    .where((eb) => eb.between('lat', lat - NEARBY_DEGREES, lat + NEARBY_DEGREES))
    .where((eb) => eb.between('lng', lng - NEARBY_DEGREES / lngScale, lng + NEARBY_DEGREES / lngScale))
    .orderBy(sql`sqrt((lat - ${lat}) ^ 2 + ((lng - ${lng}) * ${lngScale}) ^ 2) - sqrt(population) / 15000`)
    .limit(1)
    .executeTakeFirst();
  return city?.name ?? null;
}
