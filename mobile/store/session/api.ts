import { endpoints } from '@second-take/contract';
import { api } from '@/store/api';
import { defineRoute } from '@/store/api/route';

export const { useGetSupportQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getSupport: build.query(defineRoute(endpoints.support)),
  }),
});
