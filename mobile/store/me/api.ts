import type { Dispatch } from '@reduxjs/toolkit';
import { endpoints, type Endpoint, type Me } from '@second-take/contract';
import { api } from '@/store/api';
import { defineRoute, type ArgumentOf } from '@/store/api/route';

export const meApi = api.injectEndpoints({
  endpoints: (build) => ({ getMe: build.query({ ...defineRoute(endpoints.getMe), providesTags: ['Me'] }) }),
});

const selectMeQuery = meApi.endpoints.getMe.select();

type ApiState = Parameters<typeof selectMeQuery>[0];

export const selectMe = (state: ApiState): Me | undefined => selectMeQuery(state).data;

/** Merges `change`, such as `likesLeft` from a swipe response, into the cached `GET /me` response. */
export const patchMe = (change: Partial<Me>) =>
  meApi.util.updateQueryData('getMe', undefined, (me) => Object.assign(me, change));

interface MutationLifecycle {
  dispatch: Dispatch;
  getState: () => ApiState;
  queryFulfilled: Promise<{ data: Me }>;
}

/** These mutations return the complete `Me`, which replaces the cached one. */
const defineMeMutation = <E extends Endpoint>(endpoint: E) => ({
  ...defineRoute(endpoint),
  async onQueryStarted(_: ArgumentOf<E>, { dispatch, getState, queryFulfilled }: MutationLifecycle) {
    const meAtRequest = selectMe(getState());
    const [reply] = await Promise.allSettled([queryFulfilled]);
    if (reply.status === 'rejected') return;
    const hasConcurrentUpdate = selectMe(getState()) !== meAtRequest;
    const me = { endpointName: 'getMe', arg: undefined, value: reply.value.data } as const;
    dispatch(meApi.util.upsertQueryEntries([me], { ignoreEarlierFetches: true }));
    // Responses can arrive out of order, so this one may lack the concurrent update.
    if (hasConcurrentUpdate) dispatch(meApi.util.invalidateTags(['Me']));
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
