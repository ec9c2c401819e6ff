import { endpoints } from '@second-take/contract';
import { api } from '@/store/api';
import { defineRoute } from '@/store/api/route';

export const { useRequestCodeMutation, useExportAccountMutation, useGetSupportQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    requestCode: build.mutation(defineRoute(endpoints.requestCode)),
    // As a mutation, the export is never cached on the device.
    exportAccount: build.mutation(defineRoute(endpoints.exportAccount)),
    getSupport: build.query(defineRoute(endpoints.support)),
  }),
});
