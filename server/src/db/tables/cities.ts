export interface CityTables {
  regions: { code: string; name: string; country: string; qualifiers: string[] };
  cities: { id: number; name: string; regionCode: string; lat: number; lng: number; population: number };
  cityNames: { folded: string; cityId: number; isMain: boolean; population: number };
}
