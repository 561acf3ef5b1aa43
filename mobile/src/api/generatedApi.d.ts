export declare const addTagTypes: readonly ["payments", "cards", "agenda", "events", "registrations", "bookings", "courts", "sessions", "coaches", "admin", "notifications", "notificationToggles", "ratings", "me"];
declare const injectedRtkApi: import("@reduxjs/toolkit/query").Api<typeof import("./baseQuery").baseQuery, import("@reduxjs/toolkit/query").UpdateDefinitions<{}, "payments" | "cards" | "agenda" | "events" | "registrations" | "bookings" | "courts" | "sessions" | "coaches" | "admin" | "notifications" | "notificationToggles" | "ratings" | "me", never> & import("@reduxjs/toolkit/query").EndpointDefinitions, "api", "payments" | "cards" | "agenda" | "events" | "registrations" | "bookings" | "courts" | "sessions" | "coaches" | "admin" | "notifications" | "notificationToggles" | "ratings" | "me", import("@reduxjs/toolkit/query/react").ReactApiModules>;
export { injectedRtkApi as api };
export type SendSignInEmailApiResponse = unknown;
export type SendSignInEmailApiArg = {
    signInEmailRequest: SignInEmailRequest;
};
export type SignInWithCodeApiResponse = SessionResponse;
export type SignInWithCodeApiArg = {
    codeSignIn: CodeSignIn;
};
export type SignInWithLinkApiResponse = SessionResponse;
export type SignInWithLinkApiArg = {
    linkSignIn: LinkSignIn;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type GetCheckoutApiResponse = CheckoutResponse;
export type GetCheckoutApiArg = {
    kind: PaymentKind;
    purchaseId: string;
};
export type PayForPurchaseApiResponse = ReceiptResponse;
export type PayForPurchaseApiArg = {
    kind: PaymentKind;
    purchaseId: string;
    paymentCreate: PaymentCreate;
};
export type ListCourtsApiResponse = PageCourtResponse;
export type ListCourtsApiArg = {
    cursor?: string | null;
    limit?: number;
};
export type CreateCourtApiResponse = CourtResponse;
export type CreateCourtApiArg = {
    courtInput: CourtInput;
};
export type ListRetiredCourtsApiResponse = PageCourtResponse;
export type ListRetiredCourtsApiArg = {
    cursor?: string | null;
    limit?: number;
};
export type GetCourtApiResponse = CourtResponse;
export type GetCourtApiArg = {
    courtId: string;
};
export type AddCourtPhotoApiResponse = CourtResponse;
export type AddCourtPhotoApiArg = {
    courtId: string;
    bodyAddCourtPhoto: BodyAddCourtPhoto;
};
export type RemoveCourtPhotoApiResponse = CourtResponse;
export type RemoveCourtPhotoApiArg = {
    courtId: string;
    url: string;
};
export type SuggestCourtCorrectionApiResponse = unknown;
export type SuggestCourtCorrectionApiArg = {
    courtId: string;
    courtCorrectionCreate: CourtCorrectionCreate;
};
export type ListEventsApiResponse = PageEventSummary;
export type ListEventsApiArg = {
    lat: number;
    lng: number;
    radiusMiles?: number;
    type?: EventType | null;
    division?: Division[];
    skillLevel?: SkillLevel[];
    startFrom?: string | null;
    startBefore?: string | null;
    cursor?: string | null;
    limit?: number;
};
export type CreateEventApiResponse = EventDetail;
export type CreateEventApiArg = {
    eventCreate: EventCreate;
};
export type ListCourtEventsApiResponse = PageEventSummary;
export type ListCourtEventsApiArg = {
    courtId: string;
    cursor?: string | null;
    limit?: number;
};
export type GetEventApiResponse = EventDetail;
export type GetEventApiArg = {
    eventId: string;
};
export type DeleteDraftEventApiResponse = unknown;
export type DeleteDraftEventApiArg = {
    eventId: string;
};
export type PublishEventApiResponse = EventDetail;
export type PublishEventApiArg = {
    eventId: string;
};
export type FollowEventApiResponse = unknown;
export type FollowEventApiArg = {
    eventId: string;
};
export type UnfollowEventApiResponse = unknown;
export type UnfollowEventApiArg = {
    eventId: string;
};
export type ListAnnouncementsApiResponse = 
/** status 200 Successful Response */ PageAnnouncementResponse;
export type ListAnnouncementsApiArg = {
    eventId: string;
    cursor?: string | null;
    limit?: number;
};
export type ListNotificationsApiResponse = 
/** status 200 Successful Response */ PageNotificationResponse;
export type ListNotificationsApiArg = {
    cursor?: string | null;
    limit?: number;
};
export type CountUnreadNotificationsApiResponse = 
/** status 200 Successful Response */ UnreadCountResponse;
export type CountUnreadNotificationsApiArg = void;
export type MarkNotificationsReadApiResponse = unknown;
export type MarkNotificationsReadApiArg = {
    notificationReadRequest: NotificationReadRequest;
};
export type ListNotificationTogglesApiResponse = 
/** status 200 Successful Response */ NotificationToggle[];
export type ListNotificationTogglesApiArg = void;
export type UpdateNotificationToggleApiResponse = unknown;
export type UpdateNotificationToggleApiArg = {
    notificationToggle: NotificationToggle;
};
export type RegisterDeviceTokenApiResponse = unknown;
export type RegisterDeviceTokenApiArg = {
    deviceTokenCreate: DeviceTokenCreate;
};
export type GetPaymentAvailabilityApiResponse = 
/** status 200 Successful Response */ PaymentAvailabilityResponse;
export type GetPaymentAvailabilityApiArg = void;
export type ListPaymentsApiResponse = PageReceiptResponse;
export type ListPaymentsApiArg = {
    cursor?: string | null;
    limit?: number;
};
export type ListSavedCardsApiResponse = SavedCardResponse[];
export type ListSavedCardsApiArg = void;
export type SaveCardApiResponse = SavedCardResponse;
export type SaveCardApiArg = {
    savedCardCreate: SavedCardCreate;
};
export type SetDefaultCardApiResponse = unknown;
export type SetDefaultCardApiArg = {
    cardId: string;
};
export type RemoveSavedCardApiResponse = unknown;
export type RemoveSavedCardApiArg = {
    cardId: string;
};
export type GetLeaderboardApiResponse = LeaderboardPage;
export type GetLeaderboardApiArg = {
    division: Division;
    cursor?: string | null;
    limit?: number;
};
export type GetPlayerRatingsApiResponse = 
/** status 200 Successful Response */ PlayerRatingsResponse;
export type GetPlayerRatingsApiArg = {
    userId: string;
};
export type ListRatingHistoryApiResponse = 
/** status 200 Successful Response */ PageRatingHistoryItem;
export type ListRatingHistoryApiArg = {
    userId: string;
    division: Division;
    cursor?: string | null;
    limit?: number;
};
export type GetCurrentUserApiResponse = CurrentUserResponse;
export type GetCurrentUserApiArg = void;
export type UpdateProfileApiResponse = CurrentUserResponse;
export type UpdateProfileApiArg = {
    profileUpdate: ProfileUpdate;
};
export type RequestRoleApiResponse = unknown;
export type RequestRoleApiArg = {
    roleRequestCreate: RoleRequestCreate;
};
export type SearchCitiesApiResponse = CityResponse[];
export type SearchCitiesApiArg = {
    query?: string;
};
export type ErrorBody = {
    code: string;
    message: string;
    details: {
        [key: string]: any;
    };
};
export type SignInEmailRequest = {
    email: string;
};
export type CityResponse = {
    id: number;
    name: string;
    state: string;
    lat: number;
    lng: number;
    timeZone: string;
};
export type Role = 'player' | 'organizer' | 'coach' | 'admin';
export type RoleRequestStatus = 'pending' | 'approved' | 'rejected';
export type RoleRequestResponse = {
    role: Role;
    status: RoleRequestStatus;
    decisionReason: string | null;
};
export type CurrentUserResponse = {
    id: string;
    displayName: string;
    username: string | null;
    photoUrl: string | null;
    email: string | null;
    homeCity: CityResponse | null;
    roles: Role[];
    isProfileComplete: boolean;
    roleRequests?: RoleRequestResponse[];
};
export type SessionResponse = {
    token: string;
    user: CurrentUserResponse;
};
export type CodeSignIn = {
    email: string;
    code: string;
};
export type LinkSignIn = {
    token: string;
};
export type PurchaseStatus = 'owed' | 'confirmed' | 'closed';
export type Surface = 'sand' | 'indoor' | 'grass';
export type PaymentKind = 'event' | 'court' | 'coaching';
export type ReceiptStatus = 'paid' | 'refund_pending' | 'refunded';
export type ReceiptResponse = {
    id: string;
    number: string;
    kind: PaymentKind;
    status: ReceiptStatus;
    title: string;
    itemLabel: string;
    link: string;
    amountCents: number;
    cardBrand: string | null;
    cardLastDigits: string | null;
    paidAt: string;
    refundedAt: string | null;
};
export type CheckoutResponse = {
    status: PurchaseStatus;
    title: string;
    lines: string[];
    surface: Surface | null;
    sourceId: string;
    itemLabel: string;
    amountCents: number;
    timeZone: string;
    paymentDueAt: string | null;
    refundDeadline: string | null;
    link: string;
    receipt: ReceiptResponse | null;
};
export type PaymentCreate = {
    paymentMethodId?: string | null;
    savedCardId?: string | null;
    savesCard?: boolean;
};
export type WeeklyHours = {
    mon?: string[] | null;
    tue?: string[] | null;
    wed?: string[] | null;
    thu?: string[] | null;
    fri?: string[] | null;
    sat?: string[] | null;
    sun?: string[] | null;
};
export type PeriodResponse = {
    start: string;
    end: string;
};
export type Amenity = 'lights' | 'nets' | 'parking' | 'restrooms' | 'water';
export type CourtResponse = {
    id: string;
    name: string;
    surface: Surface;
    lat: number;
    lng: number;
    address: string | null;
    city: string;
    state: string;
    timeZone: string;
    photoUrls: string[];
    description: string | null;
    courtCount: number | null;
    phone: string | null;
    website: string | null;
    hours: WeeklyHours | null;
    hoursNote: string | null;
    openPeriods?: PeriodResponse[];
    amenities: Amenity[];
    isReservable: boolean;
    isBookable: boolean;
    slotMinutes: number | null;
    pricePerSlotCents: number | null;
    isRetired: boolean;
};
export type PageCourtResponse = {
    items: CourtResponse[];
    nextCursor: string | null;
};
export type CourtInput = {
    name: string;
    surface: Surface;
    lat: number;
    lng: number;
    address?: string | null;
    city: string;
    state: string;
    timeZone: string;
    description?: string | null;
    courtCount?: number | null;
    phone?: string | null;
    website?: string | null;
    hours?: WeeklyHours | null;
    hoursNote?: string | null;
    amenities?: Amenity[];
    isReservable?: boolean;
    slotMinutes?: number | null;
    pricePerSlotCents?: number | null;
    isRetired?: boolean;
};
export type BodyAddCourtPhoto = {
    file: Blob;
};
export type CourtCorrectionCreate = {
    message: string;
};
export type EventType = 'pickup' | 'tournament' | 'league';
export type EventStatus = 'draft' | 'open' | 'full' | 'in_progress' | 'completed' | 'cancelled';
export type Division = 'Open' | 'AA' | 'A' | 'BB' | 'B' | 'C' | 'Novice';
export type SkillLevel = 'beginner' | 'intermediate' | 'advanced';
export type EventCategory = 'men' | 'women' | 'coed' | 'any';
export type RecurrenceFrequency = 'weekly' | 'biweekly';
export type Recurrence = {
    frequency?: RecurrenceFrequency;
    weekCount?: number;
};
export type EventFormat = 'single_elimination' | 'double_elimination' | 'pool_play' | 'round_robin';
export type PaymentMode = 'in_app' | 'in_person';
export type EventSummary = {
    id: string;
    type: EventType;
    status: EventStatus;
    name: string;
    division: Division;
    skillLevel: SkillLevel;
    category: EventCategory;
    surface: Surface;
    courtId: string | null;
    venueText: string;
    city: string;
    lat: number;
    lng: number;
    timeZone: string;
    startAt: string;
    recurrence: Recurrence | null;
    format: EventFormat | null;
    teamSize: number;
    registersTeams: boolean;
    capacity: number;
    reservedCount: number;
    remainingCapacity: number;
    waitlistCount: number;
    feeCents: number;
    paymentMode: PaymentMode;
    drawPublishedAt: string | null;
};
export type PageEventSummary = {
    items: EventSummary[];
    nextCursor: string | null;
};
export type SeedingMethod = 'rating' | 'manual';
export type FinalFormat = 'grand_final' | 'crossover';
export type TiebreakPreset = 'usav' | 'fivb_beach';
export type ScoringFormat = {
    setCount?: number;
    playsAllSets?: boolean;
    targetPoints?: number;
    pointCap?: number | null;
};
export type DrawOptions = {
    seedingMethod?: SeedingMethod;
    hasThirdPlaceMatch?: boolean;
    finalFormat?: FinalFormat;
    poolSize?: number;
    goldCountPerPool?: number;
    hasSilverBracket?: boolean;
    tiebreak?: TiebreakPreset;
    hasReferees?: boolean;
    allowsPlayerScoring?: boolean;
    poolScoring?: ScoringFormat | null;
    bracketScoring?: ScoringFormat | null;
    poolMatchMinutes?: number;
    bracketMatchMinutes?: number;
    matchesPerDate?: number;
    playoffSize?: number | null;
};
export type UserSummary = {
    id: string;
    displayName: string;
    username: string | null;
    photoUrl: string | null;
};
export type EventDetail = {
    id: string;
    type: EventType;
    status: EventStatus;
    name: string;
    division: Division;
    skillLevel: SkillLevel;
    category: EventCategory;
    surface: Surface;
    courtId: string | null;
    venueText: string;
    city: string;
    lat: number;
    lng: number;
    timeZone: string;
    startAt: string;
    recurrence: Recurrence | null;
    format: EventFormat | null;
    teamSize: number;
    registersTeams: boolean;
    capacity: number;
    reservedCount: number;
    remainingCapacity: number;
    waitlistCount: number;
    feeCents: number;
    paymentMode: PaymentMode;
    drawPublishedAt: string | null;
    version: number;
    description: string;
    cityId: number | null;
    courtCount: number;
    drawOptions: DrawOptions;
    rescheduledAt: string | null;
    completedAt: string | null;
    organizer: UserSummary;
    isOrganizer: boolean;
    isFollowing: boolean;
    averageRating: number | null;
};
export type EventCreate = {
    type: EventType;
    name: string;
    description?: string;
    division: Division;
    skillLevel?: SkillLevel;
    category?: EventCategory;
    surface?: Surface;
    courtId?: string | null;
    venueText?: string | null;
    cityId?: number | null;
    courtCount?: number;
    startAt: string;
    recurrence?: Recurrence | null;
    format?: EventFormat | null;
    drawOptions?: DrawOptions;
    teamSize?: number;
    capacity: number;
    feeCents?: number;
    paymentMode?: PaymentMode;
    isDraft?: boolean;
};
export type AnnouncementResponse = {
    id: number;
    body: string;
    createdAt: string;
};
export type PageAnnouncementResponse = {
    items: AnnouncementResponse[];
    nextCursor: string | null;
};
export type NotificationCategory = 'match_schedule' | 'booking_confirmation' | 'tournament_update' | 'court_availability' | 'message' | 'team' | 'account';
export type NotificationResponse = {
    id: number;
    category: NotificationCategory;
    title: string;
    body: string;
    link: string;
    createdAt: string;
    readAt: string | null;
};
export type PageNotificationResponse = {
    items: NotificationResponse[];
    nextCursor: string | null;
};
export type UnreadCountResponse = {
    unreadCount: number;
};
export type NotificationReadRequest = {
    /** Null marks every notification as read. */
    notificationId?: number | null;
};
export type NotificationToggle = {
    category: NotificationCategory;
    isEnabled: boolean;
};
export type DevicePlatform = 'ios' | 'android';
export type DeviceTokenCreate = {
    token: string;
    platform: DevicePlatform;
};
export type PaymentAvailabilityResponse = {
    isAvailable: boolean;
};
export type PageReceiptResponse = {
    items: ReceiptResponse[];
    nextCursor: string | null;
};
export type SavedCardResponse = {
    id: string;
    brand: string;
    lastDigits: string;
    expiryMonth: number;
    expiryYear: number;
    isDefault: boolean;
};
export type SavedCardCreate = {
    paymentMethodId: string;
};
export type LeaderboardRow = {
    rank: number;
    user: UserSummary;
    rating: number;
    matchCount: number;
};
export type DivisionRating = {
    division: Division;
    rank: number | null;
    rating: number;
    matchCount: number;
    remainingMatchCount: number;
};
export type LeaderboardPage = {
    items: LeaderboardRow[];
    nextCursor: string | null;
    viewer: DivisionRating;
};
export type PlayerRatingsResponse = {
    user: UserSummary;
    ratings: DivisionRating[];
};
export type RatingHistoryItem = {
    matchId: string;
    eventId: string;
    eventName: string;
    hasWon: boolean;
    opponentNames: string[];
    ratingBefore: number;
    ratingAfter: number;
    playedAt: string;
};
export type PageRatingHistoryItem = {
    items: RatingHistoryItem[];
    nextCursor: string | null;
};
export type ProfileUpdate = {
    displayName: string;
    username: string;
    homeCityId: number;
};
export type RoleRequestCreate = {
    role: 'organizer' | 'coach';
    note?: string;
};
export declare const useSendSignInEmailMutation: any, useSignInWithCodeMutation: any, useSignInWithLinkMutation: any, useSignOutMutation: any, useGetCheckoutQuery: any, usePayForPurchaseMutation: any, useListCourtsQuery: any, useCreateCourtMutation: any, useListRetiredCourtsQuery: any, useGetCourtQuery: any, useAddCourtPhotoMutation: any, useRemoveCourtPhotoMutation: any, useSuggestCourtCorrectionMutation: any, useListEventsQuery: any, useCreateEventMutation: any, useListCourtEventsQuery: any, useGetEventQuery: any, useDeleteDraftEventMutation: any, usePublishEventMutation: any, useFollowEventMutation: any, useUnfollowEventMutation: any, useListAnnouncementsQuery: any, useListNotificationsQuery: any, useCountUnreadNotificationsQuery: any, useMarkNotificationsReadMutation: any, useListNotificationTogglesQuery: any, useUpdateNotificationToggleMutation: any, useRegisterDeviceTokenMutation: any, useGetPaymentAvailabilityQuery: any, useListPaymentsQuery: any, useListSavedCardsQuery: any, useSaveCardMutation: any, useSetDefaultCardMutation: any, useRemoveSavedCardMutation: any, useGetLeaderboardQuery: any, useGetPlayerRatingsQuery: any, useListRatingHistoryQuery: any, useGetCurrentUserQuery: any, useUpdateProfileMutation: any, useRequestRoleMutation: any, useSearchCitiesQuery: any;
