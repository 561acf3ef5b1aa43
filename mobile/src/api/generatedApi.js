import { baseApi as api } from './baseApi';
export const addTagTypes = [
    'payments',
    'cards',
    'agenda',
    'events',
    'registrations',
    'bookings',
    'courts',
    'sessions',
    'coaches',
    'admin',
    'notifications',
    'notificationToggles',
    'ratings',
    'me',
];
const injectedRtkApi = api
    .enhanceEndpoints({
    addTagTypes,
})
    .injectEndpoints({
    endpoints: (build) => ({
        sendSignInEmail: build.mutation({
            query: (queryArg) => ({
                url: `/api/auth/emails`,
                method: 'POST',
                body: queryArg.signInEmailRequest,
            }),
            invalidatesTags: [],
        }),
        signInWithCode: build.mutation({
            query: (queryArg) => ({ url: `/api/auth/code`, method: 'POST', body: queryArg.codeSignIn }),
            invalidatesTags: [],
        }),
        signInWithLink: build.mutation({
            query: (queryArg) => ({ url: `/api/auth/link`, method: 'POST', body: queryArg.linkSignIn }),
            invalidatesTags: [],
        }),
        signOut: build.mutation({
            query: () => ({ url: `/api/auth/session`, method: 'DELETE' }),
            invalidatesTags: [],
        }),
        getCheckout: build.query({
            query: (queryArg) => ({
                url: `/api/checkout/${encodeURIComponent(String(queryArg.kind))}/${encodeURIComponent(String(queryArg.purchaseId))}`,
            }),
            providesTags: ['payments'],
        }),
        payForPurchase: build.mutation({
            query: (queryArg) => ({
                url: `/api/checkout/${encodeURIComponent(String(queryArg.kind))}/${encodeURIComponent(String(queryArg.purchaseId))}/payment`,
                method: 'POST',
                body: queryArg.paymentCreate,
            }),
            invalidatesTags: [
                'payments',
                'cards',
                'agenda',
                'events',
                'registrations',
                'bookings',
                'courts',
                'sessions',
                'coaches',
            ],
        }),
        listCourts: build.query({
            query: (queryArg) => ({
                url: `/api/courts`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ['courts'],
        }),
        createCourt: build.mutation({
            query: (queryArg) => ({ url: `/api/courts`, method: 'POST', body: queryArg.courtInput }),
            invalidatesTags: ['courts'],
        }),
        listRetiredCourts: build.query({
            query: (queryArg) => ({
                url: `/api/courts/retired`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ['courts'],
        }),
        getCourt: build.query({
            query: (queryArg) => ({
                url: `/api/courts/${encodeURIComponent(String(queryArg.courtId))}`,
            }),
            providesTags: ['courts'],
        }),
        addCourtPhoto: build.mutation({
            query: (queryArg) => ({
                url: `/api/courts/${encodeURIComponent(String(queryArg.courtId))}/photos`,
                method: 'POST',
                body: queryArg.bodyAddCourtPhoto,
            }),
            invalidatesTags: ['courts'],
        }),
        removeCourtPhoto: build.mutation({
            query: (queryArg) => ({
                url: `/api/courts/${encodeURIComponent(String(queryArg.courtId))}/photos`,
                method: 'DELETE',
                params: {
                    url: queryArg.url,
                },
            }),
            invalidatesTags: ['courts'],
        }),
        suggestCourtCorrection: build.mutation({
            query: (queryArg) => ({
                url: `/api/courts/${encodeURIComponent(String(queryArg.courtId))}/corrections`,
                method: 'POST',
                body: queryArg.courtCorrectionCreate,
            }),
            invalidatesTags: ['admin'],
        }),
        listEvents: build.query({
            query: (queryArg) => ({
                url: `/api/events`,
                params: {
                    lat: queryArg.lat,
                    lng: queryArg.lng,
                    radiusMiles: queryArg.radiusMiles,
                    type: queryArg['type'],
                    division: queryArg.division,
                    skillLevel: queryArg.skillLevel,
                    startFrom: queryArg.startFrom,
                    startBefore: queryArg.startBefore,
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ['events'],
        }),
        createEvent: build.mutation({
            query: (queryArg) => ({ url: `/api/events`, method: 'POST', body: queryArg.eventCreate }),
            invalidatesTags: ['events'],
        }),
        listCourtEvents: build.query({
            query: (queryArg) => ({
                url: `/api/courts/${encodeURIComponent(String(queryArg.courtId))}/events`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ['events'],
        }),
        getEvent: build.query({
            query: (queryArg) => ({
                url: `/api/events/${encodeURIComponent(String(queryArg.eventId))}`,
            }),
            providesTags: ['events'],
        }),
        deleteDraftEvent: build.mutation({
            query: (queryArg) => ({
                url: `/api/events/${encodeURIComponent(String(queryArg.eventId))}`,
                method: 'DELETE',
            }),
            invalidatesTags: ['events'],
        }),
        publishEvent: build.mutation({
            query: (queryArg) => ({
                url: `/api/events/${encodeURIComponent(String(queryArg.eventId))}/publish`,
                method: 'POST',
            }),
            invalidatesTags: ['events'],
        }),
        followEvent: build.mutation({
            query: (queryArg) => ({
                url: `/api/events/${encodeURIComponent(String(queryArg.eventId))}/follow`,
                method: 'PUT',
            }),
            invalidatesTags: ['events'],
        }),
        unfollowEvent: build.mutation({
            query: (queryArg) => ({
                url: `/api/events/${encodeURIComponent(String(queryArg.eventId))}/follow`,
                method: 'DELETE',
            }),
            invalidatesTags: ['events'],
        }),
        listAnnouncements: build.query({
            query: (queryArg) => ({
                url: `/api/events/${encodeURIComponent(String(queryArg.eventId))}/announcements`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ['events'],
        }),
        listNotifications: build.query({
            query: (queryArg) => ({
                url: `/api/notifications`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ['notifications'],
        }),
        countUnreadNotifications: build.query({
            query: () => ({ url: `/api/notifications/unread-count` }),
            providesTags: ['notifications'],
        }),
        markNotificationsRead: build.mutation({
            query: (queryArg) => ({
                url: `/api/notifications/read`,
                method: 'POST',
                body: queryArg.notificationReadRequest,
            }),
            invalidatesTags: ['notifications'],
        }),
        listNotificationToggles: build.query({
            query: () => ({ url: `/api/notifications/toggles` }),
            providesTags: ['notificationToggles'],
        }),
        updateNotificationToggle: build.mutation({
            query: (queryArg) => ({
                url: `/api/notifications/toggles`,
                method: 'PUT',
                body: queryArg.notificationToggle,
            }),
            invalidatesTags: ['notificationToggles'],
        }),
        registerDeviceToken: build.mutation({
            query: (queryArg) => ({
                url: `/api/notifications/device-token`,
                method: 'PUT',
                body: queryArg.deviceTokenCreate,
            }),
            invalidatesTags: [],
        }),
        getPaymentAvailability: build.query({
            query: () => ({ url: `/api/payments/availability` }),
            providesTags: [],
        }),
        listPayments: build.query({
            query: (queryArg) => ({
                url: `/api/payments`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ['payments'],
        }),
        listSavedCards: build.query({
            query: () => ({ url: `/api/cards` }),
            providesTags: ['cards'],
        }),
        saveCard: build.mutation({
            query: (queryArg) => ({
                url: `/api/cards`,
                method: 'POST',
                body: queryArg.savedCardCreate,
            }),
            invalidatesTags: ['cards'],
        }),
        setDefaultCard: build.mutation({
            query: (queryArg) => ({
                url: `/api/cards/${encodeURIComponent(String(queryArg.cardId))}/default`,
                method: 'PUT',
            }),
            invalidatesTags: ['cards'],
        }),
        removeSavedCard: build.mutation({
            query: (queryArg) => ({
                url: `/api/cards/${encodeURIComponent(String(queryArg.cardId))}`,
                method: 'DELETE',
            }),
            invalidatesTags: ['cards'],
        }),
        getLeaderboard: build.query({
            query: (queryArg) => ({
                url: `/api/rankings/${encodeURIComponent(String(queryArg.division))}`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ['ratings'],
        }),
        getPlayerRatings: build.query({
            query: (queryArg) => ({
                url: `/api/players/${encodeURIComponent(String(queryArg.userId))}/ratings`,
            }),
            providesTags: ['ratings'],
        }),
        listRatingHistory: build.query({
            query: (queryArg) => ({
                url: `/api/players/${encodeURIComponent(String(queryArg.userId))}/ratings/${encodeURIComponent(String(queryArg.division))}/history`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ['ratings'],
        }),
        getCurrentUser: build.query({
            query: () => ({ url: `/api/me` }),
            providesTags: ['me'],
        }),
        updateProfile: build.mutation({
            query: (queryArg) => ({
                url: `/api/me/profile`,
                method: 'PUT',
                body: queryArg.profileUpdate,
            }),
            invalidatesTags: ['me'],
        }),
        requestRole: build.mutation({
            query: (queryArg) => ({
                url: `/api/me/role-requests`,
                method: 'POST',
                body: queryArg.roleRequestCreate,
            }),
            invalidatesTags: ['me'],
        }),
        searchCities: build.query({
            query: (queryArg) => ({
                url: `/api/cities`,
                params: {
                    query: queryArg.query,
                },
            }),
            providesTags: [],
        }),
    }),
    overrideExisting: false,
});
export { injectedRtkApi as api };
export const { useSendSignInEmailMutation, useSignInWithCodeMutation, useSignInWithLinkMutation, useSignOutMutation, useGetCheckoutQuery, usePayForPurchaseMutation, useListCourtsQuery, useCreateCourtMutation, useListRetiredCourtsQuery, useGetCourtQuery, useAddCourtPhotoMutation, useRemoveCourtPhotoMutation, useSuggestCourtCorrectionMutation, useListEventsQuery, useCreateEventMutation, useListCourtEventsQuery, useGetEventQuery, useDeleteDraftEventMutation, usePublishEventMutation, useFollowEventMutation, useUnfollowEventMutation, useListAnnouncementsQuery, useListNotificationsQuery, useCountUnreadNotificationsQuery, useMarkNotificationsReadMutation, useListNotificationTogglesQuery, useUpdateNotificationToggleMutation, useRegisterDeviceTokenMutation, useGetPaymentAvailabilityQuery, useListPaymentsQuery, useListSavedCardsQuery, useSaveCardMutation, useSetDefaultCardMutation, useRemoveSavedCardMutation, useGetLeaderboardQuery, useGetPlayerRatingsQuery, useListRatingHistoryQuery, useGetCurrentUserQuery, useUpdateProfileMutation, useRequestRoleMutation, useSearchCitiesQuery, } = injectedRtkApi;
