import { skipToken } from '@reduxjs/toolkit/query/react';
import { useEffect, useState } from 'react';
import { useFindCityQuery } from '@/store/profileEditing/api';

const DEBOUNCE_MS = 300;

export function useCitySearch(query: string) {
  const [debouncedQuery, setDebouncedQuery] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedQuery(query), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [query]);
  return useFindCityQuery(debouncedQuery === undefined ? skipToken : { body: { query: debouncedQuery } });
}
