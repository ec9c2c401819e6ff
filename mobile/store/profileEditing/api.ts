import { endpoints, type Me } from '@second-take/contract';
import { api } from '@/store/api';
import { defineRoute } from '@/store/api/route';
import { meApi } from '@/store/me/api';

const updateCachedProfile = (update: (profile: Me['profile']) => void) =>
  meApi.util.updateQueryData('getMe', undefined, ({ profile }) => update(profile));

export const profileEditingApi = api.injectEndpoints({
  endpoints: (build) => ({
    updateIntro: build.mutation({
      ...defineRoute(endpoints.updateMedia),
      invalidatesTags: ['Me'],
      async onQueryStarted(_, { dispatch, queryFulfilled }) {
        const [result] = await Promise.allSettled([queryFulfilled]);
        if (result.status === 'rejected') return;
        const video = result.value.data;
        dispatch(
          updateCachedProfile((profile) => {
            profile.video = video;
            if (profile.nextVideo?.id === video.id) profile.nextVideo = null;
          }),
        );
      },
    }),

    deleteMedia: build.mutation({
      ...defineRoute(endpoints.deleteMedia),
      invalidatesTags: ['Me'],
      async onQueryStarted({ params }, { dispatch, queryFulfilled }) {
        const [result] = await Promise.allSettled([queryFulfilled]);
        if (result.status === 'rejected') return;
        dispatch(
          updateCachedProfile((profile) => {
            profile.photos = profile.photos.filter(({ id }) => id !== params.id);
            if (profile.nextVideo?.id === params.id) profile.nextVideo = null;
          }),
        );
      },
    }),

    orderPhotos: build.mutation({
      ...defineRoute(endpoints.orderPhotos),
      invalidatesTags: ['Me'],
      // An optimistic update, so that a dropped tile stays in its new slot.
      onQueryStarted({ body: { ids } }, { dispatch, queryFulfilled }) {
        const patch = dispatch(
          updateCachedProfile(({ photos }) => {
            photos.sort((left, right) => ids.indexOf(left.id) - ids.indexOf(right.id));
          }),
        );
        queryFulfilled.catch(patch.undo);
      },
    }),

    findCity: build.query({ ...defineRoute(endpoints.findCity), keepUnusedDataFor: 0 }),
  }),
});

export const { useUpdateIntroMutation, useOrderPhotosMutation, useFindCityQuery } = profileEditingApi;
