export default `
create table regions (
  code text primary key,
  name text not null,
  country text not null,
  -- Folded ways to write this region or its country after a city's name.
  qualifiers text[] not null
);

create table cities (
  id integer primary key,
  name text not null,
  region_code text not null,
  lat double precision not null,
  lng double precision not null,
  population integer not null
);
create index on cities (lat, lng);

create table city_names (
  folded text collate "C" not null,
  city_id integer not null,
  is_main boolean not null,
  population integer not null
);
create index on city_names (folded);
create index city_names_large on city_names (folded) where population >= 15000;
`;
