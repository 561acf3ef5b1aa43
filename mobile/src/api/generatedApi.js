import { baseApi as api } from './baseApi';
export const addTagTypes = [
    'events',
    'payouts',
    'me',
    'admin',
    'coaches',
    'agenda',
    'bookings',
    'payments',
    'courts',
    'chat',
    'blocks',
    'messages',
    'cards',
    'registrations',
    'sessions',
    'matches',
    'ratings',
    'upNext',
    'notifications',
    'notificationToggles',
    'teams',
];
const injectedRtkApi = api
    .enhanceEndpoints({
    addTagTypes,
})
    .injectEndpoints({
    endpoints: (build) => ({
        checkAccountDeletion: build.query({
            query: () => ({ url: `/api/me/deletion-check` }),
            providesTags: ['events', 'payouts'],
        }),
        getCurrentUser: build.query({
            query: () => ({ url: `/api/me` }),
            providesTags: ['me'],
        }),
        deleteAccount: build.mutation({
            query: () => ({ url: `/api/me`, method: 'DELETE' }),
            invalidatesTags: [],
        }),
        getContact: build.query({
            query: () => ({ url: `/api/contact` }),
            providesTags: [],
        }),
        countReviewItems: build.query({
            query: () => ({ url: `/api/admin/reviews` }),
            providesTags: ['admin'],
        }),
        listReviewItems: build.query({
            query: (queryArg) => ({
                url: `/api/admin/reviews/${encodeURIComponent(String(queryArg.queue))}`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ['admin'],
        }),
        decideReviewItem: build.mutation({
            query: (queryArg) => ({
                url: `/api/admin/reviews/${encodeURIComponent(String(queryArg.queue))}/${encodeURIComponent(String(queryArg.itemId))}/decision`,
                method: 'POST',
                body: queryArg.reviewDecision,
            }),
            invalidatesTags: ['admin', 'coaches'],
        }),
        getUpcomingAgenda: build.query({
            query: () => ({ url: `/api/agenda/upcoming` }),
            providesTags: ['agenda'],
        }),
        listPastAgendaItems: build.query({
            query: (queryArg) => ({
                url: `/api/agenda/past`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ['agenda'],
        }),
        addEventCounts: build.mutation({
            query: (queryArg) => ({
                url: `/api/analytics`,
                method: 'POST',
                body: queryArg.analyticsBatch,
            }),
            invalidatesTags: [],
        }),
        listEventCounts: build.query({
            query: () => ({ url: `/api/admin/analytics` }),
            providesTags: [],
        }),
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
        signInWithProvider: build.mutation({
            query: (queryArg) => ({
                url: `/api/auth/provider`,
                method: 'POST',
                body: queryArg.providerSignIn,
            }),
            invalidatesTags: [],
        }),
        signOut: build.mutation({
            query: () => ({ url: `/api/auth/session`, method: 'DELETE' }),
            invalidatesTags: [],
        }),
        listCourtIdsFreeToday: build.query({
            query: () => ({ url: `/api/courts-free-today` }),
            providesTags: ['bookings'],
        }),
        getCourtAvailability: build.query({
            query: (queryArg) => ({
                url: `/api/courts/${encodeURIComponent(String(queryArg.courtId))}/availability`,
            }),
            providesTags: ['bookings'],
        }),
        listCourtSlots: build.query({
            query: (queryArg) => ({
                url: `/api/courts/${encodeURIComponent(String(queryArg.courtId))}/slots`,
                params: {
                    date: queryArg.date,
                },
            }),
            providesTags: ['bookings'],
        }),
        updateSlotAlert: build.mutation({
            query: (queryArg) => ({
                url: `/api/courts/${encodeURIComponent(String(queryArg.courtId))}/slot-alert`,
                method: 'PUT',
                body: queryArg.slotAlertUpdate,
            }),
            invalidatesTags: ['bookings'],
        }),
        createBooking: build.mutation({
            query: (queryArg) => ({
                url: `/api/bookings`,
                method: 'POST',
                body: queryArg.bookingCreate,
            }),
            invalidatesTags: ['bookings', 'agenda'],
        }),
        getBooking: build.query({
            query: (queryArg) => ({
                url: `/api/bookings/${encodeURIComponent(String(queryArg.bookingId))}`,
            }),
            providesTags: ['bookings'],
        }),
        cancelBooking: build.mutation({
            query: (queryArg) => ({
                url: `/api/bookings/${encodeURIComponent(String(queryArg.bookingId))}/cancel`,
                method: 'POST',
            }),
            invalidatesTags: ['bookings', 'agenda', 'payments'],
        }),
        refundBooking: build.mutation({
            query: (queryArg) => ({
                url: `/api/bookings/${encodeURIComponent(String(queryArg.bookingId))}/refund`,
                method: 'POST',
            }),
            invalidatesTags: ['bookings'],
        }),
        updateCourt: build.mutation({
            query: (queryArg) => ({
                url: `/api/courts/${encodeURIComponent(String(queryArg.courtId))}`,
                method: 'PUT',
                body: queryArg.courtUpdate,
            }),
            invalidatesTags: ['courts', 'bookings'],
        }),
        getCourt: build.query({
            query: (queryArg) => ({
                url: `/api/courts/${encodeURIComponent(String(queryArg.courtId))}`,
            }),
            providesTags: ['courts'],
        }),
        listCourtBookings: build.query({
            query: (queryArg) => ({
                url: `/api/courts/${encodeURIComponent(String(queryArg.courtId))}/bookings`,
                params: {
                    isPast: queryArg.isPast,
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ['bookings'],
        }),
        listCourtBlocks: build.query({
            query: (queryArg) => ({
                url: `/api/courts/${encodeURIComponent(String(queryArg.courtId))}/blocks`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ['bookings'],
        }),
        createCourtBlock: build.mutation({
            query: (queryArg) => ({
                url: `/api/courts/${encodeURIComponent(String(queryArg.courtId))}/blocks`,
                method: 'POST',
                body: queryArg.courtBlockCreate,
            }),
            invalidatesTags: ['bookings'],
        }),
        deleteCourtBlock: build.mutation({
            query: (queryArg) => ({
                url: `/api/courts/${encodeURIComponent(String(queryArg.courtId))}/blocks/${encodeURIComponent(String(queryArg.blockId))}`,
                method: 'DELETE',
            }),
            invalidatesTags: ['bookings'],
        }),
        listThreads: build.query({
            query: (queryArg) => ({
                url: `/api/chat/threads`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ['chat'],
        }),
        openThread: build.mutation({
            query: (queryArg) => ({
                url: `/api/chat/threads`,
                method: 'POST',
                body: queryArg.threadCreate,
            }),
            invalidatesTags: [],
        }),
        getUnreadMessageCount: build.query({
            query: () => ({ url: `/api/chat/unread-count` }),
            providesTags: ['chat'],
        }),
        getThread: build.query({
            query: (queryArg) => ({
                url: `/api/chat/threads/${encodeURIComponent(String(queryArg.threadId))}`,
            }),
            providesTags: ['blocks'],
        }),
        listMessages: build.query({
            query: (queryArg) => ({
                url: `/api/chat/threads/${encodeURIComponent(String(queryArg.threadId))}/messages`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ['messages'],
        }),
        blockPeer: build.mutation({
            query: (queryArg) => ({
                url: `/api/chat/threads/${encodeURIComponent(String(queryArg.threadId))}/block`,
                method: 'POST',
            }),
            invalidatesTags: ['blocks', 'chat'],
        }),
        reportPeer: build.mutation({
            query: (queryArg) => ({
                url: `/api/chat/threads/${encodeURIComponent(String(queryArg.threadId))}/report`,
                method: 'POST',
                body: queryArg.reportCreate,
            }),
            invalidatesTags: [],
        }),
        listBlockedUsers: build.query({
            query: (queryArg) => ({
                url: `/api/chat/blocks`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ['blocks'],
        }),
        unblockUser: build.mutation({
            query: (queryArg) => ({
                url: `/api/chat/blocks/${encodeURIComponent(String(queryArg.userId))}`,
                method: 'DELETE',
            }),
            invalidatesTags: ['blocks', 'chat'],
        }),
        getCheckout: build.query({
            query: (queryArg) => ({
                url: `/api/checkout/${encodeURIComponent(String(queryArg.kind))}/${encodeURIComponent(String(queryArg.purchaseId))}`,
            }),
            providesTags: ['payments', 'agenda'],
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
        listCoachSessions: build.query({
            query: (queryArg) => ({
                url: `/api/coach-sessions`,
                params: {
                    phase: queryArg.phase,
                    coach_id: queryArg.coachId,
                    player_id: queryArg.playerId,
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ['sessions'],
        }),
        bookCoachSession: build.mutation({
            query: (queryArg) => ({
                url: `/api/coach-sessions`,
                method: 'POST',
                body: queryArg.coachSessionCreate,
            }),
            invalidatesTags: ['sessions', 'coaches', 'agenda', 'payments', 'payouts'],
        }),
        getCoachSession: build.query({
            query: (queryArg) => ({
                url: `/api/coach-sessions/${encodeURIComponent(String(queryArg.sessionId))}`,
            }),
            providesTags: ['sessions'],
        }),
        acceptCoachSession: build.mutation({
            query: (queryArg) => ({
                url: `/api/coach-sessions/${encodeURIComponent(String(queryArg.sessionId))}/accept`,
                method: 'POST',
            }),
            invalidatesTags: ['sessions', 'coaches', 'agenda', 'payments', 'payouts'],
        }),
        cancelCoachSession: build.mutation({
            query: (queryArg) => ({
                url: `/api/coach-sessions/${encodeURIComponent(String(queryArg.sessionId))}/cancel`,
                method: 'POST',
            }),
            invalidatesTags: ['sessions', 'coaches', 'agenda', 'payments', 'payouts'],
        }),
        recordSessionPayment: build.mutation({
            query: (queryArg) => ({
                url: `/api/coach-sessions/${encodeURIComponent(String(queryArg.sessionId))}/payment`,
                method: 'PUT',
                body: queryArg.sessionPaymentUpdate,
            }),
            invalidatesTags: ['sessions', 'coaches'],
        }),
        saveProgressNote: build.mutation({
            query: (queryArg) => ({
                url: `/api/coach-sessions/${encodeURIComponent(String(queryArg.sessionId))}/note`,
                method: 'PUT',
                body: queryArg.progressNoteUpdate,
            }),
            invalidatesTags: ['sessions'],
        }),
        listCoaches: build.query({
            query: (queryArg) => ({
                url: `/api/coaches`,
                params: {
                    surface: queryArg.surface,
                    speciality: queryArg.speciality,
                    max_price_cents: queryArg.maxPriceCents,
                    offers_trial: queryArg.offersTrial,
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ['coaches'],
        }),
        getCoach: build.query({
            query: (queryArg) => ({
                url: `/api/coaches/${encodeURIComponent(String(queryArg.coachId))}`,
            }),
            providesTags: ['coaches'],
        }),
        listCoachSlots: build.query({
            query: (queryArg) => ({
                url: `/api/coaches/${encodeURIComponent(String(queryArg.coachId))}/slots`,
                params: {
                    duration_minutes: queryArg.durationMinutes,
                },
            }),
            providesTags: ['coaches'],
        }),
        getProgress: build.query({
            query: (queryArg) => ({
                url: `/api/coaches/${encodeURIComponent(String(queryArg.coachId))}/players/${encodeURIComponent(String(queryArg.playerId))}/progress`,
            }),
            providesTags: ['sessions'],
        }),
        listProgressNotes: build.query({
            query: (queryArg) => ({
                url: `/api/coaches/${encodeURIComponent(String(queryArg.coachId))}/players/${encodeURIComponent(String(queryArg.playerId))}/notes`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ['sessions'],
        }),
        getCoachHub: build.query({
            query: () => ({ url: `/api/me/coach` }),
            providesTags: ['coaches'],
        }),
        saveCoachProfile: build.mutation({
            query: (queryArg) => ({ url: `/api/me/coach`, method: 'PUT', body: queryArg.coachUpdate }),
            invalidatesTags: ['coaches', 'me', 'admin'],
        }),
        saveCoachAvailability: build.mutation({
            query: (queryArg) => ({
                url: `/api/me/coach/availability`,
                method: 'PUT',
                body: queryArg.coachAvailability,
            }),
            invalidatesTags: ['coaches'],
        }),
        listCoachPlayers: build.query({
            query: (queryArg) => ({
                url: `/api/me/coach/players`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ['sessions'],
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
        updateEvent: build.mutation({
            query: (queryArg) => ({
                url: `/api/events/${encodeURIComponent(String(queryArg.eventId))}`,
                method: 'PUT',
                body: queryArg.eventInput,
            }),
            invalidatesTags: ['events', 'registrations', 'matches', 'agenda'],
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
        createAnnouncement: build.mutation({
            query: (queryArg) => ({
                url: `/api/events/${encodeURIComponent(String(queryArg.eventId))}/announcements`,
                method: 'POST',
                body: queryArg.announcementCreate,
            }),
            invalidatesTags: ['events'],
        }),
        getDraw: build.query({
            query: (queryArg) => ({
                url: `/api/events/${encodeURIComponent(String(queryArg.eventId))}/draw`,
            }),
            providesTags: ['matches'],
        }),
        publishDraw: build.mutation({
            query: (queryArg) => ({
                url: `/api/events/${encodeURIComponent(String(queryArg.eventId))}/draw`,
                method: 'PUT',
                body: queryArg.publishDrawRequest,
            }),
            invalidatesTags: ['matches', 'events', 'registrations'],
        }),
        summarizeFormat: build.query({
            query: (queryArg) => ({
                url: `/api/format-summary`,
                method: 'POST',
                body: queryArg.formatSummaryRequest,
            }),
            providesTags: [],
        }),
        previewDraw: build.query({
            query: (queryArg) => ({
                url: `/api/events/${encodeURIComponent(String(queryArg.eventId))}/draw/preview`,
                method: 'POST',
                body: queryArg.drawPreviewRequest,
            }),
            providesTags: [],
        }),
        updatePools: build.mutation({
            query: (queryArg) => ({
                url: `/api/events/${encodeURIComponent(String(queryArg.eventId))}/draw/pools`,
                method: 'PUT',
                body: queryArg.updatePoolsRequest,
            }),
            invalidatesTags: ['matches'],
        }),
        getPlayoffSeeding: build.query({
            query: (queryArg) => ({
                url: `/api/events/${encodeURIComponent(String(queryArg.eventId))}/draw/playoff`,
            }),
            providesTags: ['matches'],
        }),
        publishPlayoff: build.mutation({
            query: (queryArg) => ({
                url: `/api/events/${encodeURIComponent(String(queryArg.eventId))}/draw/playoff`,
                method: 'PUT',
                body: queryArg.publishPlayoffRequest,
            }),
            invalidatesTags: ['matches'],
        }),
        withdrawEntry: build.mutation({
            query: (queryArg) => ({
                url: `/api/registrations/${encodeURIComponent(String(queryArg.registrationId))}/withdrawal`,
                method: 'POST',
            }),
            invalidatesTags: ['matches', 'registrations'],
        }),
        replaceEntry: build.mutation({
            query: (queryArg) => ({
                url: `/api/registrations/${encodeURIComponent(String(queryArg.registrationId))}/replacement`,
                method: 'POST',
                body: queryArg.replaceEntryRequest,
            }),
            invalidatesTags: ['matches', 'events', 'registrations'],
        }),
        getMatch: build.query({
            query: (queryArg) => ({
                url: `/api/matches/${encodeURIComponent(String(queryArg.matchId))}`,
            }),
            providesTags: ['matches'],
        }),
        addPoints: build.mutation({
            query: (queryArg) => ({
                url: `/api/matches/${encodeURIComponent(String(queryArg.matchId))}/points`,
                method: 'POST',
                body: queryArg.addPointsRequest,
            }),
            invalidatesTags: [],
        }),
        saveSet: build.mutation({
            query: (queryArg) => ({
                url: `/api/matches/${encodeURIComponent(String(queryArg.matchId))}/sets/${encodeURIComponent(String(queryArg.setIndex))}`,
                method: 'PUT',
                body: queryArg.saveSetRequest,
            }),
            invalidatesTags: [],
        }),
        deleteLastSet: build.mutation({
            query: (queryArg) => ({
                url: `/api/matches/${encodeURIComponent(String(queryArg.matchId))}/sets/last`,
                method: 'DELETE',
                params: {
                    version: queryArg.version,
                },
            }),
            invalidatesTags: [],
        }),
        submitResult: build.mutation({
            query: (queryArg) => ({
                url: `/api/matches/${encodeURIComponent(String(queryArg.matchId))}/result`,
                method: 'PUT',
                body: queryArg.submitResultRequest,
            }),
            invalidatesTags: ['matches', 'ratings'],
        }),
        updateMatchLineup: build.mutation({
            query: (queryArg) => ({
                url: `/api/matches/${encodeURIComponent(String(queryArg.matchId))}/lineup`,
                method: 'PUT',
                body: queryArg.updateLineupRequest,
            }),
            invalidatesTags: ['matches', 'ratings'],
        }),
        recordPickupMatch: build.mutation({
            query: (queryArg) => ({
                url: `/api/events/${encodeURIComponent(String(queryArg.eventId))}/pickup-matches`,
                method: 'POST',
                body: queryArg.recordPickupMatchRequest,
            }),
            invalidatesTags: ['matches', 'ratings'],
        }),
        deletePickupMatch: build.mutation({
            query: (queryArg) => ({
                url: `/api/pickup-matches/${encodeURIComponent(String(queryArg.matchId))}`,
                method: 'DELETE',
            }),
            invalidatesTags: ['matches', 'ratings'],
        }),
        getUpNext: build.query({
            query: () => ({ url: `/api/me/up-next` }),
            providesTags: ['matches', 'upNext'],
        }),
        getTeamRecord: build.query({
            query: (queryArg) => ({
                url: `/api/teams/${encodeURIComponent(String(queryArg.teamId))}/record`,
            }),
            providesTags: ['matches'],
        }),
        moveMatch: build.mutation({
            query: (queryArg) => ({
                url: `/api/matches/${encodeURIComponent(String(queryArg.matchId))}/slot`,
                method: 'PUT',
                body: queryArg.moveMatchRequest,
            }),
            invalidatesTags: ['matches'],
        }),
        delaySchedule: build.mutation({
            query: (queryArg) => ({
                url: `/api/events/${encodeURIComponent(String(queryArg.eventId))}/schedule/delay`,
                method: 'POST',
                body: queryArg.delayScheduleRequest,
            }),
            invalidatesTags: ['matches'],
        }),
        updateCourtCount: build.mutation({
            query: (queryArg) => ({
                url: `/api/events/${encodeURIComponent(String(queryArg.eventId))}/schedule/courts`,
                method: 'PUT',
                body: queryArg.updateCourtCountRequest,
            }),
            invalidatesTags: ['matches', 'events'],
        }),
        skipLeagueDate: build.mutation({
            query: (queryArg) => ({
                url: `/api/events/${encodeURIComponent(String(queryArg.eventId))}/dates/${encodeURIComponent(String(queryArg.dateIndex))}/skip`,
                method: 'POST',
            }),
            invalidatesTags: ['matches', 'agenda'],
        }),
        postponeLeagueDate: build.mutation({
            query: (queryArg) => ({
                url: `/api/events/${encodeURIComponent(String(queryArg.eventId))}/dates/${encodeURIComponent(String(queryArg.dateIndex))}/postpone`,
                method: 'POST',
                body: queryArg.postponeDateRequest,
            }),
            invalidatesTags: ['matches', 'agenda'],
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
        listOrganizedEvents: build.query({
            query: (queryArg) => ({
                url: `/api/me/organized-events`,
                params: {
                    phase: queryArg.phase,
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ['events'],
        }),
        cancelEvent: build.mutation({
            query: (queryArg) => ({
                url: `/api/events/${encodeURIComponent(String(queryArg.eventId))}/cancel`,
                method: 'POST',
            }),
            invalidatesTags: ['events', 'registrations', 'matches', 'agenda', 'payouts'],
        }),
        completeEvent: build.mutation({
            query: (queryArg) => ({
                url: `/api/events/${encodeURIComponent(String(queryArg.eventId))}/complete`,
                method: 'POST',
            }),
            invalidatesTags: ['events', 'registrations', 'matches', 'agenda', 'payouts'],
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
        getPayoutOverview: build.query({
            query: () => ({ url: `/api/payouts/overview` }),
            providesTags: ['payouts', 'payments'],
        }),
        listPayoutStatements: build.query({
            query: (queryArg) => ({
                url: `/api/payouts/statements`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ['payouts', 'payments'],
        }),
        startPayoutOnboarding: build.mutation({
            query: () => ({ url: `/api/payouts/onboarding`, method: 'POST' }),
            invalidatesTags: ['payouts'],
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
        listRegistrations: build.query({
            query: (queryArg) => ({
                url: `/api/events/${encodeURIComponent(String(queryArg.eventId))}/registrations`,
                params: {
                    status: queryArg.status,
                    search: queryArg.search,
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ['registrations'],
        }),
        createRegistration: build.mutation({
            query: (queryArg) => ({
                url: `/api/events/${encodeURIComponent(String(queryArg.eventId))}/registrations`,
                method: 'POST',
                body: queryArg.registrationCreate,
            }),
            invalidatesTags: ['registrations', 'events', 'agenda'],
        }),
        getRegistrationSummary: build.query({
            query: (queryArg) => ({
                url: `/api/events/${encodeURIComponent(String(queryArg.eventId))}/registration-summary`,
            }),
            providesTags: ['registrations'],
        }),
        addGuestRegistrations: build.mutation({
            query: (queryArg) => ({
                url: `/api/events/${encodeURIComponent(String(queryArg.eventId))}/guest-registrations`,
                method: 'POST',
                body: queryArg.guestListCreate,
            }),
            invalidatesTags: ['registrations', 'events'],
        }),
        createRegistrationExport: build.mutation({
            query: (queryArg) => ({
                url: `/api/events/${encodeURIComponent(String(queryArg.eventId))}/registration-exports`,
                method: 'POST',
            }),
            invalidatesTags: ['registrations'],
        }),
        approveRegistration: build.mutation({
            query: (queryArg) => ({
                url: `/api/registrations/${encodeURIComponent(String(queryArg.registrationId))}/approval`,
                method: 'POST',
                body: queryArg.approvalRequest,
            }),
            invalidatesTags: ['registrations', 'events'],
        }),
        refundRegistration: build.mutation({
            query: (queryArg) => ({
                url: `/api/registrations/${encodeURIComponent(String(queryArg.registrationId))}/refund`,
                method: 'POST',
            }),
            invalidatesTags: ['registrations', 'events', 'payouts', 'matches'],
        }),
        moveRegistrationToWaitlist: build.mutation({
            query: (queryArg) => ({
                url: `/api/registrations/${encodeURIComponent(String(queryArg.registrationId))}/waitlisting`,
                method: 'POST',
            }),
            invalidatesTags: ['registrations', 'events', 'payouts'],
        }),
        releaseRegistration: build.mutation({
            query: (queryArg) => ({
                url: `/api/registrations/${encodeURIComponent(String(queryArg.registrationId))}/release`,
                method: 'POST',
            }),
            invalidatesTags: ['registrations', 'events'],
        }),
        updateAttendance: build.mutation({
            query: (queryArg) => ({
                url: `/api/registrations/${encodeURIComponent(String(queryArg.registrationId))}/attendance`,
                method: 'PATCH',
                body: queryArg.attendanceUpdate,
            }),
            invalidatesTags: ['registrations'],
        }),
        listEntries: build.query({
            query: (queryArg) => ({
                url: `/api/events/${encodeURIComponent(String(queryArg.eventId))}/entries`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ['registrations'],
        }),
        listTeamEvents: build.query({
            query: (queryArg) => ({
                url: `/api/teams/${encodeURIComponent(String(queryArg.teamId))}/events`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ['registrations'],
        }),
        getViewerRegistration: build.query({
            query: (queryArg) => ({
                url: `/api/events/${encodeURIComponent(String(queryArg.eventId))}/viewer-registration`,
            }),
            providesTags: ['registrations', 'teams', 'events'],
        }),
        cancelRegistration: build.mutation({
            query: (queryArg) => ({
                url: `/api/registrations/${encodeURIComponent(String(queryArg.registrationId))}/cancellation`,
                method: 'POST',
                body: queryArg.cancellationRequest,
            }),
            invalidatesTags: ['registrations', 'events', 'agenda', 'payments', 'matches'],
        }),
        updateRegistrationLineup: build.mutation({
            query: (queryArg) => ({
                url: `/api/registrations/${encodeURIComponent(String(queryArg.registrationId))}/lineup`,
                method: 'PUT',
                body: queryArg.lineupUpdate,
            }),
            invalidatesTags: ['registrations', 'agenda', 'matches'],
        }),
        leaveLineup: build.mutation({
            query: (queryArg) => ({
                url: `/api/registrations/${encodeURIComponent(String(queryArg.registrationId))}/lineup/me`,
                method: 'DELETE',
            }),
            invalidatesTags: ['registrations', 'events', 'agenda'],
        }),
        updateAutoCharge: build.mutation({
            query: (queryArg) => ({
                url: `/api/registrations/${encodeURIComponent(String(queryArg.registrationId))}/auto-charge`,
                method: 'PUT',
                body: queryArg.autoChargeUpdate,
            }),
            invalidatesTags: ['registrations'],
        }),
        listFreeAgents: build.query({
            query: (queryArg) => ({
                url: `/api/events/${encodeURIComponent(String(queryArg.eventId))}/free-agents`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ['registrations'],
        }),
        joinFreeAgents: build.mutation({
            query: (queryArg) => ({
                url: `/api/events/${encodeURIComponent(String(queryArg.eventId))}/free-agents/me`,
                method: 'PUT',
                body: queryArg.freeAgentInput,
            }),
            invalidatesTags: ['registrations'],
        }),
        leaveFreeAgents: build.mutation({
            query: (queryArg) => ({
                url: `/api/events/${encodeURIComponent(String(queryArg.eventId))}/free-agents/me`,
                method: 'DELETE',
            }),
            invalidatesTags: ['registrations'],
        }),
        inviteFreeAgent: build.mutation({
            query: (queryArg) => ({
                url: `/api/events/${encodeURIComponent(String(queryArg.eventId))}/free-agent-invitations`,
                method: 'POST',
                body: queryArg.freeAgentInvitationCreate,
            }),
            invalidatesTags: ['registrations', 'teams'],
        }),
        listTeams: build.query({
            query: (queryArg) => ({
                url: `/api/teams`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ['teams'],
        }),
        createTeam: build.mutation({
            query: (queryArg) => ({ url: `/api/teams`, method: 'POST', body: queryArg.teamInput }),
            invalidatesTags: ['teams'],
        }),
        getTeamPreview: build.query({
            query: (queryArg) => ({
                url: `/api/teams/preview`,
                params: {
                    share_code: queryArg.shareCode,
                },
            }),
            providesTags: ['teams'],
        }),
        joinTeam: build.mutation({
            query: (queryArg) => ({ url: `/api/teams/join`, method: 'POST', body: queryArg.teamJoin }),
            invalidatesTags: ['teams'],
        }),
        getTeam: build.query({
            query: (queryArg) => ({ url: `/api/teams/${encodeURIComponent(String(queryArg.teamId))}` }),
            providesTags: ['teams'],
        }),
        renameTeam: build.mutation({
            query: (queryArg) => ({
                url: `/api/teams/${encodeURIComponent(String(queryArg.teamId))}`,
                method: 'PUT',
                body: queryArg.teamInput,
            }),
            invalidatesTags: ['teams', 'registrations', 'matches'],
        }),
        disbandTeam: build.mutation({
            query: (queryArg) => ({
                url: `/api/teams/${encodeURIComponent(String(queryArg.teamId))}`,
                method: 'DELETE',
            }),
            invalidatesTags: ['teams'],
        }),
        resetShareCode: build.mutation({
            query: (queryArg) => ({
                url: `/api/teams/${encodeURIComponent(String(queryArg.teamId))}/share-code`,
                method: 'POST',
            }),
            invalidatesTags: ['teams'],
        }),
        inviteTeamMember: build.mutation({
            query: (queryArg) => ({
                url: `/api/teams/${encodeURIComponent(String(queryArg.teamId))}/invitations`,
                method: 'POST',
                body: queryArg.invitationCreate,
            }),
            invalidatesTags: ['teams'],
        }),
        acceptTeamInvitation: build.mutation({
            query: (queryArg) => ({
                url: `/api/teams/${encodeURIComponent(String(queryArg.teamId))}/acceptance`,
                method: 'POST',
            }),
            invalidatesTags: ['teams'],
        }),
        updateTeamMember: build.mutation({
            query: (queryArg) => ({
                url: `/api/teams/${encodeURIComponent(String(queryArg.teamId))}/members/${encodeURIComponent(String(queryArg.userId))}`,
                method: 'PUT',
                body: queryArg.memberUpdate,
            }),
            invalidatesTags: ['teams'],
        }),
        removeTeamMember: build.mutation({
            query: (queryArg) => ({
                url: `/api/teams/${encodeURIComponent(String(queryArg.teamId))}/members/${encodeURIComponent(String(queryArg.userId))}`,
                method: 'DELETE',
            }),
            invalidatesTags: ['teams', 'registrations', 'agenda'],
        }),
        updateProfile: build.mutation({
            query: (queryArg) => ({
                url: `/api/me/profile`,
                method: 'PUT',
                body: queryArg.profileUpdate,
            }),
            invalidatesTags: ['me', 'ratings'],
        }),
        updateProfilePhoto: build.mutation({
            query: (queryArg) => ({
                url: `/api/me/photo`,
                method: 'PUT',
                body: queryArg.bodyUpdateProfilePhoto,
            }),
            invalidatesTags: ['me'],
        }),
        removeProfilePhoto: build.mutation({
            query: () => ({ url: `/api/me/photo`, method: 'DELETE' }),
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
export const { useCheckAccountDeletionQuery, useGetCurrentUserQuery, useDeleteAccountMutation, useGetContactQuery, useCountReviewItemsQuery, useListReviewItemsQuery, useDecideReviewItemMutation, useGetUpcomingAgendaQuery, useListPastAgendaItemsQuery, useAddEventCountsMutation, useListEventCountsQuery, useSendSignInEmailMutation, useSignInWithCodeMutation, useSignInWithLinkMutation, useSignInWithProviderMutation, useSignOutMutation, useListCourtIdsFreeTodayQuery, useGetCourtAvailabilityQuery, useListCourtSlotsQuery, useUpdateSlotAlertMutation, useCreateBookingMutation, useGetBookingQuery, useCancelBookingMutation, useRefundBookingMutation, useUpdateCourtMutation, useGetCourtQuery, useListCourtBookingsQuery, useListCourtBlocksQuery, useCreateCourtBlockMutation, useDeleteCourtBlockMutation, useListThreadsQuery, useOpenThreadMutation, useGetUnreadMessageCountQuery, useGetThreadQuery, useListMessagesQuery, useBlockPeerMutation, useReportPeerMutation, useListBlockedUsersQuery, useUnblockUserMutation, useGetCheckoutQuery, usePayForPurchaseMutation, useListCoachSessionsQuery, useBookCoachSessionMutation, useGetCoachSessionQuery, useAcceptCoachSessionMutation, useCancelCoachSessionMutation, useRecordSessionPaymentMutation, useSaveProgressNoteMutation, useListCoachesQuery, useGetCoachQuery, useListCoachSlotsQuery, useGetProgressQuery, useListProgressNotesQuery, useGetCoachHubQuery, useSaveCoachProfileMutation, useSaveCoachAvailabilityMutation, useListCoachPlayersQuery, useListCourtsQuery, useCreateCourtMutation, useListRetiredCourtsQuery, useAddCourtPhotoMutation, useRemoveCourtPhotoMutation, useSuggestCourtCorrectionMutation, useListEventsQuery, useCreateEventMutation, useListCourtEventsQuery, useGetEventQuery, useDeleteDraftEventMutation, useUpdateEventMutation, usePublishEventMutation, useFollowEventMutation, useUnfollowEventMutation, useListAnnouncementsQuery, useCreateAnnouncementMutation, useGetDrawQuery, usePublishDrawMutation, useSummarizeFormatQuery, usePreviewDrawQuery, useUpdatePoolsMutation, useGetPlayoffSeedingQuery, usePublishPlayoffMutation, useWithdrawEntryMutation, useReplaceEntryMutation, useGetMatchQuery, useAddPointsMutation, useSaveSetMutation, useDeleteLastSetMutation, useSubmitResultMutation, useUpdateMatchLineupMutation, useRecordPickupMatchMutation, useDeletePickupMatchMutation, useGetUpNextQuery, useGetTeamRecordQuery, useMoveMatchMutation, useDelayScheduleMutation, useUpdateCourtCountMutation, useSkipLeagueDateMutation, usePostponeLeagueDateMutation, useListNotificationsQuery, useCountUnreadNotificationsQuery, useMarkNotificationsReadMutation, useListNotificationTogglesQuery, useUpdateNotificationToggleMutation, useRegisterDeviceTokenMutation, useListOrganizedEventsQuery, useCancelEventMutation, useCompleteEventMutation, useGetPaymentAvailabilityQuery, useListPaymentsQuery, useListSavedCardsQuery, useSaveCardMutation, useSetDefaultCardMutation, useRemoveSavedCardMutation, useGetPayoutOverviewQuery, useListPayoutStatementsQuery, useStartPayoutOnboardingMutation, useGetLeaderboardQuery, useGetPlayerRatingsQuery, useListRatingHistoryQuery, useListRegistrationsQuery, useCreateRegistrationMutation, useGetRegistrationSummaryQuery, useAddGuestRegistrationsMutation, useCreateRegistrationExportMutation, useApproveRegistrationMutation, useRefundRegistrationMutation, useMoveRegistrationToWaitlistMutation, useReleaseRegistrationMutation, useUpdateAttendanceMutation, useListEntriesQuery, useListTeamEventsQuery, useGetViewerRegistrationQuery, useCancelRegistrationMutation, useUpdateRegistrationLineupMutation, useLeaveLineupMutation, useUpdateAutoChargeMutation, useListFreeAgentsQuery, useJoinFreeAgentsMutation, useLeaveFreeAgentsMutation, useInviteFreeAgentMutation, useListTeamsQuery, useCreateTeamMutation, useGetTeamPreviewQuery, useJoinTeamMutation, useGetTeamQuery, useRenameTeamMutation, useDisbandTeamMutation, useResetShareCodeMutation, useInviteTeamMemberMutation, useAcceptTeamInvitationMutation, useUpdateTeamMemberMutation, useRemoveTeamMemberMutation, useUpdateProfileMutation, useUpdateProfilePhotoMutation, useRemoveProfilePhotoMutation, useRequestRoleMutation, useSearchCitiesQuery, } = injectedRtkApi;
