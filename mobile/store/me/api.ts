import type { Dispatch } from '@reduxjs/toolkit';
import { endpoints, type Endpoint, type Me } from '@second-take/contract';
import { api } from '@/store/api';
import { defineRoute, type ArgumentOf } from '@/store/api/route';

export const meApi = api.injectEndpoints({
  endpoints: (build) => ({ getMe: build.query({ ...defineRoute(endpoints.getMe), providesTags: ['Me'] }) }),
});

/** Merges `change`, such as `likesLeft` from a swipe response, into the cached `GET /me` response. */
export const patchMe = (change: Partial<Me>) =>
  meApi.util.updateQueryData('getMe', undefined, (me) => Object.assign(me, change));

interface MutationLifecycle {
  dispatch: Dispatch;
  queryFulfilled: Promise<{ data: Me }>;
}

/** These mutations return the complete `Me`, which replaces the cached one. */
const defineMeMutation = <E extends Endpoint>(endpoint: E) => ({
  ...defineRoute(endpoint),
  async onQueryStarted(_: ArgumentOf<E>, { dispatch, queryFulfilled }: MutationLifecycle) {
    const [reply] = await Promise.allSettled([queryFulfilled]);
    if (reply.status === 'rejected') return;
    const me = { endpointName: 'getMe', arg: undefined, value: reply.value.data } as const;
    dispatch(meApi.util.upsertQueryEntries([me], { ignoreEarlierFetches: true }));
  },
});

export const meMutationsApi = meApi.injectEndpoints({
  endpoints: (build) => ({
    updateProfile: build.mutation(defineMeMutation(endpoints.updateProfile)),
    setPreferences: build.mutation(defineMeMutation(endpoints.setPreferences)),
    setLocation: build.mutation(defineMeMutation(endpoints.setLocation)),
    updateSettings: build.mutation(defineMeMutation(endpoints.updateSettings)),
    goLive: build.mutation(defineMeMutation(endpoints.goLive)),
  }),
});

export const {
  useGetMeQuery,
  useUpdateProfileMutation,
  useSetPreferencesMutation,
  useSetLocationMutation,
  useUpdateSettingsMutation,
  useGoLiveMutation,
} = meMutationsApi;

const selectMeQuery = meApi.endpoints.getMe.select();

export const selectMe = (state: Parameters<typeof selectMeQuery>[0]): Me | undefined =>
  selectMeQuery(state).data;
