export declare const addTagTypes: readonly ["events", "payouts", "me", "admin", "coaches", "agenda", "bookings", "payments", "courts", "chat", "blocks", "messages", "cards", "registrations", "sessions", "matches", "ratings", "upNext", "notifications", "notificationToggles", "teams"];
declare const injectedRtkApi: import("@reduxjs/toolkit/query").Api<typeof import("./baseQuery").baseQuery, import("@reduxjs/toolkit/query").UpdateDefinitions<{}, "events" | "payouts" | "me" | "admin" | "coaches" | "agenda" | "bookings" | "payments" | "courts" | "chat" | "blocks" | "messages" | "cards" | "registrations" | "sessions" | "matches" | "ratings" | "upNext" | "notifications" | "notificationToggles" | "teams", never> & import("@reduxjs/toolkit/query").EndpointDefinitions, "api", "events" | "payouts" | "me" | "admin" | "coaches" | "agenda" | "bookings" | "payments" | "courts" | "chat" | "blocks" | "messages" | "cards" | "registrations" | "sessions" | "matches" | "ratings" | "upNext" | "notifications" | "notificationToggles" | "teams", import("@reduxjs/toolkit/query/react").ReactApiModules>;
export { injectedRtkApi as api };
export type CheckAccountDeletionApiResponse = DeletionCheck;
export type CheckAccountDeletionApiArg = void;
export type GetCurrentUserApiResponse = CurrentUserResponse;
export type GetCurrentUserApiArg = void;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type GetContactApiResponse = ContactResponse;
export type GetContactApiArg = void;
export type CountReviewItemsApiResponse = {
    [key: string]: number;
};
export type CountReviewItemsApiArg = void;
export type ListReviewItemsApiResponse = PageReviewItem;
export type ListReviewItemsApiArg = {
    queue: ReviewQueue;
    cursor?: string | null;
    limit?: number;
};
export type DecideReviewItemApiResponse = unknown;
export type DecideReviewItemApiArg = {
    queue: ReviewQueue;
    itemId: string;
    reviewDecision: ReviewDecision;
};
export type GetUpcomingAgendaApiResponse = 
/** status 200 Successful Response */ UpcomingAgendaResponse;
export type GetUpcomingAgendaApiArg = void;
export type ListPastAgendaItemsApiResponse = PageAgendaItem;
export type ListPastAgendaItemsApiArg = {
    cursor?: string | null;
    limit?: number;
};
export type AddEventCountsApiResponse = unknown;
export type AddEventCountsApiArg = {
    analyticsBatch: AnalyticsBatch;
};
export type ListEventCountsApiResponse = 
/** status 200 Successful Response */ DailyEventCountResponse[];
export type ListEventCountsApiArg = void;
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
export type SignInWithProviderApiResponse = SessionResponse;
export type SignInWithProviderApiArg = {
    providerSignIn: ProviderSignIn;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type ListCourtIdsFreeTodayApiResponse = string[];
export type ListCourtIdsFreeTodayApiArg = void;
export type GetCourtAvailabilityApiResponse = 
/** status 200 Successful Response */ CourtAvailability;
export type GetCourtAvailabilityApiArg = {
    courtId: string;
};
export type ListCourtSlotsApiResponse = SlotResponse[];
export type ListCourtSlotsApiArg = {
    courtId: string;
    date: string;
};
export type UpdateSlotAlertApiResponse = unknown;
export type UpdateSlotAlertApiArg = {
    courtId: string;
    slotAlertUpdate: SlotAlertUpdate;
};
export type CreateBookingApiResponse = BookingResponse;
export type CreateBookingApiArg = {
    bookingCreate: BookingCreate;
};
export type GetBookingApiResponse = BookingResponse;
export type GetBookingApiArg = {
    bookingId: string;
};
export type CancelBookingApiResponse = BookingResponse;
export type CancelBookingApiArg = {
    bookingId: string;
};
export type RefundBookingApiResponse = unknown;
export type RefundBookingApiArg = {
    bookingId: string;
};
export type UpdateCourtApiResponse = CourtResponse;
export type UpdateCourtApiArg = {
    courtId: string;
    courtUpdate: CourtUpdate;
};
export type GetCourtApiResponse = CourtResponse;
export type GetCourtApiArg = {
    courtId: string;
};
export type ListCourtBookingsApiResponse = AdminBookingPage;
export type ListCourtBookingsApiArg = {
    courtId: string;
    isPast?: boolean;
    cursor?: string | null;
    limit?: number;
};
export type ListCourtBlocksApiResponse = 
/** status 200 Successful Response */ PageCourtBlockResponse;
export type ListCourtBlocksApiArg = {
    courtId: string;
    cursor?: string | null;
    limit?: number;
};
export type CreateCourtBlockApiResponse = CourtBlockResponse;
export type CreateCourtBlockApiArg = {
    courtId: string;
    courtBlockCreate: CourtBlockCreate;
};
export type DeleteCourtBlockApiResponse = unknown;
export type DeleteCourtBlockApiArg = {
    courtId: string;
    blockId: string;
};
export type ListThreadsApiResponse = PageThreadResponse;
export type ListThreadsApiArg = {
    cursor?: string | null;
    limit?: number;
};
export type OpenThreadApiResponse = ThreadResponse;
export type OpenThreadApiArg = {
    threadCreate: ThreadCreate;
};
export type GetUnreadMessageCountApiResponse = 
/** status 200 Successful Response */ UnreadMessageCount;
export type GetUnreadMessageCountApiArg = void;
export type GetThreadApiResponse = ThreadResponse;
export type GetThreadApiArg = {
    threadId: string;
};
export type ListMessagesApiResponse = PageMessageResponse;
export type ListMessagesApiArg = {
    threadId: string;
    cursor?: string | null;
    limit?: number;
};
export type BlockPeerApiResponse = unknown;
export type BlockPeerApiArg = {
    threadId: string;
};
export type ReportPeerApiResponse = unknown;
export type ReportPeerApiArg = {
    threadId: string;
    reportCreate: ReportCreate;
};
export type ListBlockedUsersApiResponse = PageUserSummary;
export type ListBlockedUsersApiArg = {
    cursor?: string | null;
    limit?: number;
};
export type UnblockUserApiResponse = unknown;
export type UnblockUserApiArg = {
    userId: string;
};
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
export type ListCoachSessionsApiResponse = 
/** status 200 Successful Response */ PageCoachSessionSummary;
export type ListCoachSessionsApiArg = {
    phase: SessionPhase;
    coachId: string;
    playerId?: string | null;
    cursor?: string | null;
    limit?: number;
};
export type BookCoachSessionApiResponse = CoachSessionDetail;
export type BookCoachSessionApiArg = {
    coachSessionCreate: CoachSessionCreate;
};
export type GetCoachSessionApiResponse = CoachSessionDetail;
export type GetCoachSessionApiArg = {
    sessionId: string;
};
export type AcceptCoachSessionApiResponse = 
/** status 200 Successful Response */ CoachSessionDetail;
export type AcceptCoachSessionApiArg = {
    sessionId: string;
};
export type CancelCoachSessionApiResponse = 
/** status 200 Successful Response */ CoachSessionDetail;
export type CancelCoachSessionApiArg = {
    sessionId: string;
};
export type RecordSessionPaymentApiResponse = 
/** status 200 Successful Response */ CoachSessionDetail;
export type RecordSessionPaymentApiArg = {
    sessionId: string;
    sessionPaymentUpdate: SessionPaymentUpdate;
};
export type SaveProgressNoteApiResponse = CoachSessionDetail;
export type SaveProgressNoteApiArg = {
    sessionId: string;
    progressNoteUpdate: ProgressNoteUpdate;
};
export type ListCoachesApiResponse = PageCoachSummary;
export type ListCoachesApiArg = {
    surface?: Surface | null;
    speciality?: Speciality | null;
    maxPriceCents?: number | null;
    offersTrial?: boolean;
    cursor?: string | null;
    limit?: number;
};
export type GetCoachApiResponse = CoachProfile;
export type GetCoachApiArg = {
    coachId: string;
};
export type ListCoachSlotsApiResponse = CoachSlots;
export type ListCoachSlotsApiArg = {
    coachId: string;
    durationMinutes: SessionDuration;
};
export type GetProgressApiResponse = CoachProgress;
export type GetProgressApiArg = {
    coachId: string;
    playerId: string;
};
export type ListProgressNotesApiResponse = 
/** status 200 Successful Response */ PageProgressNoteResponse;
export type ListProgressNotesApiArg = {
    coachId: string;
    playerId: string;
    cursor?: string | null;
    limit?: number;
};
export type GetCoachHubApiResponse = CoachHub;
export type GetCoachHubApiArg = void;
export type SaveCoachProfileApiResponse = unknown;
export type SaveCoachProfileApiArg = {
    coachUpdate: CoachUpdate;
};
export type SaveCoachAvailabilityApiResponse = unknown;
export type SaveCoachAvailabilityApiArg = {
    coachAvailability: CoachAvailability;
};
export type ListCoachPlayersApiResponse = PageCoachPlayer;
export type ListCoachPlayersApiArg = {
    cursor?: string | null;
    limit?: number;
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
export type ListEventsApiResponse = PageEventSummaryRead;
export type ListEventsApiArg = {
    lat: number;
    lng: number;
    radiusMiles?: number;
    type?: EventType | null;
    division?: Division[] | null;
    skillLevel?: SkillLevel[] | null;
    startFrom?: string | null;
    startBefore?: string | null;
    cursor?: string | null;
    limit?: number;
};
export type CreateEventApiResponse = EventDetailRead;
export type CreateEventApiArg = {
    eventCreate: EventCreate;
};
export type ListCourtEventsApiResponse = PageEventSummaryRead;
export type ListCourtEventsApiArg = {
    courtId: string;
    cursor?: string | null;
    limit?: number;
};
export type GetEventApiResponse = EventDetailRead;
export type GetEventApiArg = {
    eventId: string;
};
export type DeleteDraftEventApiResponse = unknown;
export type DeleteDraftEventApiArg = {
    eventId: string;
};
export type UpdateEventApiResponse = EventDetailRead;
export type UpdateEventApiArg = {
    eventId: string;
    eventInput: EventInput;
};
export type PublishEventApiResponse = EventDetailRead;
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
export type CreateAnnouncementApiResponse = 
/** status 201 Successful Response */ AnnouncementResponse;
export type CreateAnnouncementApiArg = {
    eventId: string;
    announcementCreate: AnnouncementCreate;
};
export type GetDrawApiResponse = DrawResponse;
export type GetDrawApiArg = {
    eventId: string;
};
export type PublishDrawApiResponse = DrawResponse;
export type PublishDrawApiArg = {
    eventId: string;
    publishDrawRequest: PublishDrawRequest;
};
export type SummarizeFormatApiResponse = 
/** status 200 Successful Response */ FormatSummaryResponse;
export type SummarizeFormatApiArg = {
    formatSummaryRequest: FormatSummaryRequest;
};
export type PreviewDrawApiResponse = DrawPreviewResponse;
export type PreviewDrawApiArg = {
    eventId: string;
    drawPreviewRequest: DrawPreviewRequest;
};
export type UpdatePoolsApiResponse = DrawResponse;
export type UpdatePoolsApiArg = {
    eventId: string;
    updatePoolsRequest: UpdatePoolsRequest;
};
export type GetPlayoffSeedingApiResponse = 
/** status 200 Successful Response */ PlayoffSeedingResponse;
export type GetPlayoffSeedingApiArg = {
    eventId: string;
};
export type PublishPlayoffApiResponse = DrawResponse;
export type PublishPlayoffApiArg = {
    eventId: string;
    publishPlayoffRequest: PublishPlayoffRequest;
};
export type WithdrawEntryApiResponse = unknown;
export type WithdrawEntryApiArg = {
    registrationId: string;
};
export type ReplaceEntryApiResponse = unknown;
export type ReplaceEntryApiArg = {
    registrationId: string;
    replaceEntryRequest: ReplaceEntryRequest;
};
export type GetMatchApiResponse = MatchDetailResponse;
export type GetMatchApiArg = {
    matchId: string;
};
export type AddPointsApiResponse = MatchResponse;
export type AddPointsApiArg = {
    matchId: string;
    addPointsRequest: AddPointsRequest;
};
export type SaveSetApiResponse = MatchResponse;
export type SaveSetApiArg = {
    matchId: string;
    setIndex: number;
    saveSetRequest: SaveSetRequest;
};
export type DeleteLastSetApiResponse = MatchResponse;
export type DeleteLastSetApiArg = {
    matchId: string;
    version: number;
};
export type SubmitResultApiResponse = MatchResponse;
export type SubmitResultApiArg = {
    matchId: string;
    submitResultRequest: SubmitResultRequest;
};
export type UpdateMatchLineupApiResponse = unknown;
export type UpdateMatchLineupApiArg = {
    matchId: string;
    updateLineupRequest: UpdateLineupRequest;
};
export type RecordPickupMatchApiResponse = MatchResponse;
export type RecordPickupMatchApiArg = {
    eventId: string;
    recordPickupMatchRequest: RecordPickupMatchRequest;
};
export type DeletePickupMatchApiResponse = unknown;
export type DeletePickupMatchApiArg = {
    matchId: string;
};
export type GetUpNextApiResponse = UpNextResponse;
export type GetUpNextApiArg = void;
export type GetTeamRecordApiResponse = TeamRecordResponse;
export type GetTeamRecordApiArg = {
    teamId: string;
};
export type MoveMatchApiResponse = MatchResponse;
export type MoveMatchApiArg = {
    matchId: string;
    moveMatchRequest: MoveMatchRequest;
};
export type DelayScheduleApiResponse = unknown;
export type DelayScheduleApiArg = {
    eventId: string;
    delayScheduleRequest: DelayScheduleRequest;
};
export type UpdateCourtCountApiResponse = unknown;
export type UpdateCourtCountApiArg = {
    eventId: string;
    updateCourtCountRequest: UpdateCourtCountRequest;
};
export type SkipLeagueDateApiResponse = unknown;
export type SkipLeagueDateApiArg = {
    eventId: string;
    dateIndex: number;
};
export type PostponeLeagueDateApiResponse = unknown;
export type PostponeLeagueDateApiArg = {
    eventId: string;
    dateIndex: number;
    postponeDateRequest: PostponeDateRequest;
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
export type ListOrganizedEventsApiResponse = 
/** status 200 Successful Response */ PageEventSummaryRead;
export type ListOrganizedEventsApiArg = {
    phase: EventPhase;
    cursor?: string | null;
    limit?: number;
};
export type CancelEventApiResponse = unknown;
export type CancelEventApiArg = {
    eventId: string;
};
export type CompleteEventApiResponse = unknown;
export type CompleteEventApiArg = {
    eventId: string;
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
export type GetPayoutOverviewApiResponse = 
/** status 200 Successful Response */ PayoutOverviewResponse;
export type GetPayoutOverviewApiArg = void;
export type ListPayoutStatementsApiResponse = 
/** status 200 Successful Response */ PageStatementResponse;
export type ListPayoutStatementsApiArg = {
    cursor?: string | null;
    limit?: number;
};
export type StartPayoutOnboardingApiResponse = 
/** status 200 Successful Response */ OnboardingResponse;
export type StartPayoutOnboardingApiArg = void;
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
export type ListRegistrationsApiResponse = 
/** status 200 Successful Response */ PageRegistrationResponse;
export type ListRegistrationsApiArg = {
    eventId: string;
    status?: RegistrationFilter;
    search?: string;
    cursor?: string | null;
    limit?: number;
};
export type CreateRegistrationApiResponse = 
/** status 201 Successful Response */ RegistrationResponse;
export type CreateRegistrationApiArg = {
    eventId: string;
    registrationCreate: RegistrationCreate;
};
export type GetRegistrationSummaryApiResponse = 
/** status 200 Successful Response */ RegistrationSummary;
export type GetRegistrationSummaryApiArg = {
    eventId: string;
};
export type AddGuestRegistrationsApiResponse = 
/** status 201 Successful Response */ GuestListResponse;
export type AddGuestRegistrationsApiArg = {
    eventId: string;
    guestListCreate: GuestListCreate;
};
export type CreateRegistrationExportApiResponse = 
/** status 201 Successful Response */ ExportResponse;
export type CreateRegistrationExportApiArg = {
    eventId: string;
};
export type ApproveRegistrationApiResponse = unknown;
export type ApproveRegistrationApiArg = {
    registrationId: string;
    approvalRequest: ApprovalRequest;
};
export type RefundRegistrationApiResponse = unknown;
export type RefundRegistrationApiArg = {
    registrationId: string;
};
export type MoveRegistrationToWaitlistApiResponse = unknown;
export type MoveRegistrationToWaitlistApiArg = {
    registrationId: string;
};
export type ReleaseRegistrationApiResponse = unknown;
export type ReleaseRegistrationApiArg = {
    registrationId: string;
};
export type UpdateAttendanceApiResponse = unknown;
export type UpdateAttendanceApiArg = {
    registrationId: string;
    attendanceUpdate: AttendanceUpdate;
};
export type ListEntriesApiResponse = PageEntryResponse;
export type ListEntriesApiArg = {
    eventId: string;
    cursor?: string | null;
    limit?: number;
};
export type ListTeamEventsApiResponse = PageTeamEventResponse;
export type ListTeamEventsApiArg = {
    teamId: string;
    cursor?: string | null;
    limit?: number;
};
export type GetViewerRegistrationApiResponse = 
/** status 200 Successful Response */ ViewerRegistrationResponse;
export type GetViewerRegistrationApiArg = {
    eventId: string;
};
export type CancelRegistrationApiResponse = 
/** status 200 Successful Response */ RegistrationResponse;
export type CancelRegistrationApiArg = {
    registrationId: string;
    cancellationRequest: CancellationRequest;
};
export type UpdateRegistrationLineupApiResponse = unknown;
export type UpdateRegistrationLineupApiArg = {
    registrationId: string;
    lineupUpdate: LineupUpdate;
};
export type LeaveLineupApiResponse = unknown;
export type LeaveLineupApiArg = {
    registrationId: string;
};
export type UpdateAutoChargeApiResponse = unknown;
export type UpdateAutoChargeApiArg = {
    registrationId: string;
    autoChargeUpdate: AutoChargeUpdate;
};
export type ListFreeAgentsApiResponse = PageFreeAgentResponse;
export type ListFreeAgentsApiArg = {
    eventId: string;
    cursor?: string | null;
    limit?: number;
};
export type JoinFreeAgentsApiResponse = unknown;
export type JoinFreeAgentsApiArg = {
    eventId: string;
    freeAgentInput: FreeAgentInput;
};
export type LeaveFreeAgentsApiResponse = unknown;
export type LeaveFreeAgentsApiArg = {
    eventId: string;
};
export type InviteFreeAgentApiResponse = 
/** status 201 Successful Response */ FreeAgentInvitationResponse;
export type InviteFreeAgentApiArg = {
    eventId: string;
    freeAgentInvitationCreate: FreeAgentInvitationCreate;
};
export type ListTeamsApiResponse = PageTeamSummary;
export type ListTeamsApiArg = {
    cursor?: string | null;
    limit?: number;
};
export type CreateTeamApiResponse = TeamResponse;
export type CreateTeamApiArg = {
    teamInput: TeamInput;
};
export type GetTeamPreviewApiResponse = TeamSummary;
export type GetTeamPreviewApiArg = {
    shareCode: string;
};
export type JoinTeamApiResponse = TeamResponse;
export type JoinTeamApiArg = {
    teamJoin: TeamJoin;
};
export type GetTeamApiResponse = TeamResponse;
export type GetTeamApiArg = {
    teamId: string;
};
export type RenameTeamApiResponse = unknown;
export type RenameTeamApiArg = {
    teamId: string;
    teamInput: TeamInput;
};
export type DisbandTeamApiResponse = unknown;
export type DisbandTeamApiArg = {
    teamId: string;
};
export type ResetShareCodeApiResponse = unknown;
export type ResetShareCodeApiArg = {
    teamId: string;
};
export type InviteTeamMemberApiResponse = unknown;
export type InviteTeamMemberApiArg = {
    teamId: string;
    invitationCreate: InvitationCreate;
};
export type AcceptTeamInvitationApiResponse = unknown;
export type AcceptTeamInvitationApiArg = {
    teamId: string;
};
export type UpdateTeamMemberApiResponse = unknown;
export type UpdateTeamMemberApiArg = {
    teamId: string;
    userId: string;
    memberUpdate: MemberUpdate;
};
export type RemoveTeamMemberApiResponse = unknown;
export type RemoveTeamMemberApiArg = {
    teamId: string;
    userId: string;
};
export type UpdateProfileApiResponse = CurrentUserResponse;
export type UpdateProfileApiArg = {
    profileUpdate: ProfileUpdate;
};
export type UpdateProfilePhotoApiResponse = unknown;
export type UpdateProfilePhotoApiArg = {
    bodyUpdateProfilePhoto: BodyUpdateProfilePhoto;
};
export type RemoveProfilePhotoApiResponse = unknown;
export type RemoveProfilePhotoApiArg = void;
export type RequestRoleApiResponse = unknown;
export type RequestRoleApiArg = {
    roleRequestCreate: RoleRequestCreate;
};
export type SearchCitiesApiResponse = CityResponse[];
export type SearchCitiesApiArg = {
    query?: string;
};
export type DeletionCheck = {
    openEventCount: number;
    unsentPayoutCents: number;
};
export type ErrorBody = {
    code: string;
    message: string;
    details: {
        [key: string]: any;
    };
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
export type ContactResponse = {
    email: string;
};
export type UserSummary = {
    id: string;
    displayName: string;
    username: string | null;
    photoUrl: string | null;
};
export type ReviewItem = {
    id: string;
    user: UserSummary;
    text: string;
    createdAt: string;
    courtId?: string | null;
    courtName?: string | null;
    reportedUser?: UserSummary | null;
    reportedMessages?: string[];
};
export type PageReviewItem = {
    items: ReviewItem[];
    nextCursor: string | null;
};
export type ReviewQueue = 'organizers' | 'coaches' | 'reports' | 'corrections';
export type ReviewDecision = {
    isApproved: boolean;
    reason?: string;
};
export type PaymentKind = 'event' | 'court' | 'coaching';
export type AgendaStatus = 'payment_due' | 'offered' | 'answer_due' | 'awaiting_teammate_payment' | 'awaiting_coach' | 'waitlisted' | 'confirmed' | 'live' | 'withdrawn' | 'finished';
export type Surface = 'sand' | 'indoor' | 'grass';
export type AgendaItem = {
    kind: PaymentKind;
    purchaseId: string;
    status: AgendaStatus;
    title: string;
    venue: string;
    detail?: string | null;
    surface?: Surface | null;
    sourceId: string;
    startAt: string;
    endAt?: string | null;
    timeZone: string;
    link: string;
    paymentDueAt?: string | null;
    inPersonDueCents?: number;
    waitlistPosition?: number | null;
    finalRank?: number | null;
};
export type UpcomingAgendaResponse = {
    actionItems: AgendaItem[];
    items: AgendaItem[];
};
export type PageAgendaItem = {
    items: AgendaItem[];
    nextCursor: string | null;
};
export type AnalyticsBatch = {
    counts: {
        [key: string]: number;
    };
};
export type DailyEventCountResponse = {
    day: string;
    eventName: string;
    eventCount: number;
};
export type SignInEmailRequest = {
    email: string;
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
export type ProviderName = 'apple' | 'google';
export type ProviderSignIn = {
    provider: ProviderName;
    idToken: string;
    nonce?: string | null;
    authorizationCode?: string | null;
    displayName?: string | null;
};
export type DayAvailability = {
    date: string;
    slotCount: number;
    freeSlotCount: number;
};
export type CourtAvailability = {
    days: DayAvailability[];
    nextFreeAt: string | null;
};
export type SlotStatus = 'free' | 'taken' | 'blocked' | 'own';
export type SlotResponse = {
    startAt: string;
    endAt: string;
    status: SlotStatus;
    ownBookingId: string | null;
    hasAlert: boolean;
};
export type SlotAlertUpdate = {
    startAt: string;
    isEnabled: boolean;
};
export type BookingStatus = 'pending' | 'confirmed' | 'cancelled' | 'refunded';
export type CourtSummary = {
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
};
export type CancellationCause = 'user' | 'admin' | 'payment_overdue';
export type BookingResponse = {
    id: string;
    startAt: string;
    endAt: string;
    amountCents: number;
    status: BookingStatus;
    court: CourtSummary;
    courtPhone: string | null;
    paymentDueAt: string | null;
    cancellationCause: CancellationCause | null;
    isCancellable: boolean;
    refundDeadline: string;
    refundableCents: number;
};
export type BookingCreate = {
    startAt: string;
    endAt: string;
    courtId: string;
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
export type CourtUpdate = {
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
    cancelBookingIds?: string[];
};
export type AdminBookingResponse = {
    id: string;
    startAt: string;
    endAt: string;
    amountCents: number;
    status: BookingStatus;
    user: UserSummary;
};
export type AdminBookingPage = {
    items: AdminBookingResponse[];
    nextCursor: string | null;
    collectedCents: number;
};
export type CourtBlockResponse = {
    id: string;
    startAt: string;
    endAt: string;
    reason: string;
};
export type PageCourtBlockResponse = {
    items: CourtBlockResponse[];
    nextCursor: string | null;
};
export type CourtBlockCreate = {
    startAt: string;
    endAt: string;
    reason?: string;
    cancelBookingIds?: string[];
};
export type MessageResponse = {
    id: number;
    threadId: string;
    senderId: string;
    clientId: string;
    body: string;
    sentAt: string;
    readAt: string | null;
};
export type ThreadResponse = {
    id: string;
    coachId: string;
    playerId: string;
    peer: UserSummary;
    peerRole: 'coach' | 'player';
    isPeerBlocked: boolean;
    lastMessage: MessageResponse | null;
    unreadCount: number;
};
export type PageThreadResponse = {
    items: ThreadResponse[];
    nextCursor: string | null;
};
export type ThreadCreate = {
    coachId: string;
    playerId: string;
};
export type UnreadMessageCount = {
    unreadCount: number;
};
export type PageMessageResponse = {
    items: MessageResponse[];
    nextCursor: string | null;
};
export type ReportCreate = {
    reason: string;
};
export type PageUserSummary = {
    items: UserSummary[];
    nextCursor: string | null;
};
export type PurchaseStatus = 'owed' | 'confirmed' | 'closed';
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
export type CoachSessionStatus = 'pending_payment' | 'requested' | 'confirmed' | 'completed' | 'cancelled';
export type PaymentMode = 'in_app' | 'in_person';
export type SessionPaymentStatus = 'not_charged' | 'unpaid' | 'paid' | 'refunded';
export type SessionCancellationCause = 'player' | 'coach' | 'declined' | 'unanswered' | 'payment_overdue';
export type CoachSessionSummary = {
    id: string;
    startAt: string;
    endAt: string;
    timeZone: string;
    locationName: string;
    isTrial: boolean;
    status: CoachSessionStatus;
    amountCents: number;
    paymentMode: PaymentMode;
    paymentStatus: SessionPaymentStatus;
    paymentDueAt: string | null;
    responseDueAt: string | null;
    cancellationCause: SessionCancellationCause | null;
    coach: UserSummary;
    player: UserSummary;
    hasNote: boolean;
};
export type PageCoachSessionSummary = {
    items: CoachSessionSummary[];
    nextCursor: string | null;
};
export type SessionPhase = 'requested' | 'confirmed' | 'active' | 'past';
export type SkillScores = {
    serve: number;
    passing: number;
    setting: number;
    attack: number;
    block: number;
    defense: number;
};
export type ProgressNoteResponse = {
    sessionId: string;
    sessionStartAt: string;
    text: string;
    skills: SkillScores;
};
export type CoachSessionDetail = {
    id: string;
    startAt: string;
    endAt: string;
    timeZone: string;
    locationName: string;
    isTrial: boolean;
    status: CoachSessionStatus;
    amountCents: number;
    paymentMode: PaymentMode;
    paymentStatus: SessionPaymentStatus;
    paymentDueAt: string | null;
    responseDueAt: string | null;
    cancellationCause: SessionCancellationCause | null;
    coach: UserSummary;
    player: UserSummary;
    hasNote: boolean;
    note: ProgressNoteResponse | null;
    isCancellable: boolean;
    refundDeadline: string;
    refundableCents: number;
};
export type SessionDuration = 30 | 60 | 90;
export type CoachSessionCreate = {
    coachId: string;
    startAt: string;
    durationMinutes: SessionDuration;
};
export type SessionPaymentUpdate = {
    isPaid: boolean;
};
export type ProgressNoteUpdate = {
    text: string;
    skills: SkillScores;
};
export type Speciality = 'serving' | 'passing' | 'setting' | 'attacking' | 'blocking' | 'defense' | 'shot_selection' | 'strategy' | 'beginners' | 'juniors';
export type CoachSummary = {
    certification: string;
    bio: string;
    specialities: Speciality[];
    surfaces: Surface[];
    locationName: string;
    pricePerHourCents: number;
    paymentMode: PaymentMode;
    offersTrial: boolean;
    city: CityResponse;
    timeZone: string;
    isCertified: boolean;
    user: UserSummary;
    nextFreeAt: string | null;
};
export type PageCoachSummary = {
    items: CoachSummary[];
    nextCursor: string | null;
};
export type CoachProfile = {
    certification: string;
    bio: string;
    specialities: Speciality[];
    surfaces: Surface[];
    locationName: string;
    pricePerHourCents: number;
    paymentMode: PaymentMode;
    offersTrial: boolean;
    city: CityResponse;
    timeZone: string;
    isCertified: boolean;
    user: UserSummary;
    nextFreeAt: string | null;
    isBookable: boolean;
    isTrialAvailable: boolean;
};
export type CoachSlotDay = {
    date: string;
    isOpen: boolean;
    startTimes: string[];
};
export type CoachSlots = {
    timeZone: string;
    amountCents: number;
    days: CoachSlotDay[];
};
export type CoachProgress = {
    coach: UserSummary;
    player: UserSummary;
    noteCount: number;
    firstNote: ProgressNoteResponse | null;
    recentNotes: ProgressNoteResponse[];
};
export type PageProgressNoteResponse = {
    items: ProgressNoteResponse[];
    nextCursor: string | null;
};
export type WeeklyWindow = {
    weekday: number;
    startMinute: number;
    endMinute: number;
};
export type CoachAvailability = {
    windows: WeeklyWindow[];
    blockedDates: string[];
};
export type OwnCoachProfile = {
    certification: string;
    bio: string;
    specialities: Speciality[];
    surfaces: Surface[];
    locationName: string;
    pricePerHourCents: number;
    paymentMode: PaymentMode;
    offersTrial: boolean;
    city: CityResponse;
    timeZone: string;
    isCertified: boolean;
    availability: CoachAvailability;
};
export type CoachHub = {
    profile: OwnCoachProfile | null;
    requestCount: number;
    upcomingCount: number;
    playerCount: number;
    earnedCents: number;
};
export type CoachUpdate = {
    certification: string;
    bio: string;
    specialities: Speciality[];
    surfaces: Surface[];
    locationName: string;
    pricePerHourCents: number;
    paymentMode: PaymentMode;
    offersTrial: boolean;
    cityId: number;
};
export type CoachPlayer = {
    user: UserSummary;
    completedCount: number;
    nextSessionAt: string | null;
};
export type PageCoachPlayer = {
    items: CoachPlayer[];
    nextCursor: string | null;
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
    capacity: number;
    reservedCount: number;
    waitlistCount: number;
    feeCents: number;
    paymentMode: PaymentMode;
    drawPublishedAt: string | null;
};
export type EventSummaryRead = {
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
    capacity: number;
    reservedCount: number;
    waitlistCount: number;
    feeCents: number;
    paymentMode: PaymentMode;
    drawPublishedAt: string | null;
    registersTeams: boolean;
    remainingCapacity: number;
};
export type PageEventSummary = {
    items: EventSummary[];
    nextCursor: string | null;
};
export type PageEventSummaryRead = {
    items: EventSummaryRead[];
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
    capacity: number;
    reservedCount: number;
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
export type EventDetailRead = {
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
    capacity: number;
    reservedCount: number;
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
    registersTeams: boolean;
    remainingCapacity: number;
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
export type EventInput = {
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
export type AnnouncementCreate = {
    body: string;
};
export type DrawSummary = {
    guaranteedMatchCount: number;
    totalMatchCount: number;
    finishedMatchCount: number;
    estimatedFinishAt: string;
    minutesBehind: number;
};
export type PlayoffStatus = 'none' | 'waiting' | 'ready' | 'published';
export type DrawEntry = {
    registrationId: string;
    name: string;
    teamId: string | null;
    seed: number | null;
    finalRank: number | null;
    isWithdrawn: boolean;
    playerIds: string[];
};
export type StandingResponse = {
    registrationId: string;
    name: string;
    rank: number;
    wins: number;
    losses: number;
    splits: number;
    matchPoints: number;
    setsWon: number;
    setsLost: number;
    pointsWon: number;
    pointsLost: number;
    isWithdrawn: boolean;
};
export type PoolResponse = {
    index: number;
    name: string;
    caption: string | null;
    advancingCount: number;
    hasScore: boolean;
    usesMatchPoints: boolean;
    tiebreakNotes: string[];
    standings: StandingResponse[];
};
export type LeagueDateResponse = {
    index: number;
    startAt: string;
    canReschedule: boolean;
};
export type Stage = 'pool' | 'gold' | 'silver' | 'pickup';
export type Section = 'winners' | 'losers' | 'finals' | 'third_place';
export type MatchStatus = 'scheduled' | 'live' | 'final' | 'bye' | 'void';
export type Outcome = 'played' | 'retired' | 'forfeit' | 'double_forfeit';
export type Side = 'a' | 'b';
export type MatchSideResponse = {
    registrationId: string | null;
    name: string;
    seed: number | null;
    isBye: boolean;
    sourceMatchId: string | null;
};
export type SetScoreResponse = {
    a: number;
    b: number;
};
export type MatchResponse = {
    id: string;
    eventId: string;
    version: number;
    stage: Stage;
    section: Section | null;
    poolIndex: number | null;
    dateIndex: number;
    number: number;
    roundNumber: number;
    slotIndex: number;
    roundName: string;
    name: string;
    status: MatchStatus;
    isIfNecessary: boolean;
    outcome: Outcome | null;
    winnerSide: Side | null;
    sideA: MatchSideResponse;
    sideB: MatchSideResponse;
    sets: SetScoreResponse[];
    rallies: string;
    scoring: ScoringFormat;
    courtNumber: number | null;
    scheduledAt: string | null;
    refereeRegistrationId: string | null;
    refereeName: string | null;
};
export type DrawResponse = {
    eventId: string;
    version: number;
    format: EventFormat | null;
    isPublished: boolean;
    canRedraw: boolean;
    timeZone: string;
    courtCount: number;
    summary: DrawSummary | null;
    playoffStatus: PlayoffStatus;
    entries: DrawEntry[];
    pools: PoolResponse[];
    dates: LeagueDateResponse[];
    matches: MatchResponse[];
};
export type PublishDrawRequest = {
    registrationIds?: string[] | null;
    pools?: string[][] | null;
    releasesHolds?: boolean;
};
export type FormatSummaryResponse = {
    summary: DrawSummary;
    poolSizes: number[];
    dates: string[];
};
export type FormatSummaryRequest = {
    format: EventFormat;
    drawOptions?: DrawOptions;
    entryCount: number;
    courtCount: number;
    startAt: string;
    timeZone: string;
    recurrence?: Recurrence | null;
};
export type OpenHold = {
    registrationId: string;
    name: string;
};
export type DrawPreviewResponse = {
    draw: DrawResponse;
    ratings: {
        [key: string]: number;
    };
    openHolds: OpenHold[];
};
export type DrawPreviewRequest = {
    registrationIds?: string[] | null;
    pools?: string[][] | null;
};
export type UpdatePoolsRequest = {
    pools: string[][];
};
export type PlayoffSeed = {
    registrationId: string;
    name: string;
    seed: number;
    poolName: string;
    poolRank: number;
    wins: number;
    losses: number;
};
export type PlayoffSeedingResponse = {
    gold: PlayoffSeed[];
    silver: PlayoffSeed[];
};
export type PublishPlayoffRequest = {
    gold?: string[] | null;
    silver?: string[] | null;
};
export type ReplaceEntryRequest = {
    registrationId?: string | null;
    guestName?: string | null;
};
export type MatchPlayer = {
    userId: string;
    displayName: string;
    ratingChange: number | null;
};
export type LineupCandidate = {
    userId: string;
    displayName: string;
};
export type MatchLineup = {
    players: MatchPlayer[];
    candidates: LineupCandidate[];
    canEdit: boolean;
    size: number;
    allowsSubstitutes: boolean;
};
export type Stake = {
    winProbability: number;
    winChange: number;
    lossChange: number;
};
export type MatchStakes = {
    a: Stake;
    b: Stake;
};
export type MatchChangeResponse = {
    id: number;
    description: string;
    actorName: string;
    createdAt: string;
};
export type MatchDetailResponse = {
    match: MatchResponse;
    eventName: string;
    eventType: EventType;
    timeZone: string;
    division: Division;
    surface: Surface;
    viewerSide: Side | null;
    isOrganizer: boolean;
    canScore: boolean;
    canCorrect: boolean;
    lineupA: MatchLineup;
    lineupB: MatchLineup;
    stakes: MatchStakes | null;
    changes: MatchChangeResponse[];
};
export type AddPointsRequest = {
    version: number;
    writeId: string;
    taps: ('a' | 'b' | 'undo')[];
};
export type SaveSetRequest = {
    a: number;
    b: number;
    version: number;
};
export type SetScoreRequest = {
    a: number;
    b: number;
};
export type SubmitResultRequest = {
    version: number;
    outcome?: Outcome;
    winnerSide?: Side | null;
    sets?: SetScoreRequest[] | null;
    confirmsReset?: boolean;
    playoffAction?: ('keep' | 'reseed') | null;
};
export type UpdateLineupRequest = {
    side: Side;
    userIds: string[];
    substituteUsername?: string | null;
};
export type RecordPickupMatchRequest = {
    writeId: string;
    sideA: string[];
    sideB: string[];
    sets: SetScoreRequest[];
    scoring?: ScoringFormat | null;
};
export type UpNextItem = {
    match: MatchResponse;
    eventName: string;
    timeZone: string;
    role: 'player' | 'referee';
    viewerSide: Side | null;
    opponentName: string | null;
    matchesAheadCount: number;
};
export type UpNextResponse = {
    item: UpNextItem | null;
};
export type TeamEventRecord = {
    eventId: string;
    name: string;
    type: EventType;
    startAt: string;
    timeZone: string;
    wins: number;
    losses: number;
    finalRank: number | null;
};
export type TeamResult = {
    matchId: string;
    eventName: string;
    opponentName: string;
    hasWon: boolean;
    outcome: Outcome;
    sets: SetScoreResponse[];
    playedAt: string | null;
};
export type TeamRecordResponse = {
    wins: number;
    losses: number;
    setsWon: number;
    setsLost: number;
    titleCount: number;
    events: TeamEventRecord[];
    recentResults: TeamResult[];
};
export type MoveMatchRequest = {
    courtNumber: number;
    startAt?: string | null;
};
export type DelayScheduleRequest = {
    minutes: number;
};
export type UpdateCourtCountRequest = {
    courtCount: number;
};
export type PostponeDateRequest = {
    startAt: string;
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
export type EventPhase = 'draft' | 'upcoming' | 'running' | 'past';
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
export type OnboardingStatus = 'unavailable' | 'not_started' | 'incomplete' | 'complete';
export type StatementStatus = 'collecting' | 'awaiting_onboarding' | 'sending' | 'sent' | 'refunded';
export type StatementResponse = {
    id: string;
    kind: PaymentKind;
    status: StatementStatus;
    title: string;
    startAt: string;
    timeZone: string;
    paymentCount: number;
    collectedCents: number;
    refundedCents: number;
    feeCents: number;
    deductionCents: number;
    netCents: number;
    lateRefundCents: number;
    sentAt: string | null;
};
export type PayoutOverviewResponse = {
    onboardingStatus: OnboardingStatus;
    sentCents: number;
    unsentCents: number;
    outstandingDeductionCents: number;
    nextStatement: StatementResponse | null;
};
export type PageStatementResponse = {
    items: StatementResponse[];
    nextCursor: string | null;
};
export type OnboardingResponse = {
    onboardingUrl: string;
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
export type RegistrationStatus = 'pending_payment' | 'confirmed' | 'waitlisted' | 'refunded' | 'cancelled';
export type PaymentState = 'not_due' | 'unpaid' | 'paid_in_app' | 'paid_in_person' | 'waived';
export type RegistrationResponse = {
    id: string;
    name: string;
    teamId: string | null;
    isGuest: boolean;
    players: UserSummary[];
    isShort: boolean;
    isWithdrawn: boolean;
    seed: number | null;
    finalRank: number | null;
    eventId: string;
    userId: string | null;
    status: RegistrationStatus;
    waitlistPosition: number | null;
    paymentDueAt: string | null;
    isOffer: boolean;
    isPromotionPaused: boolean;
    allowsAutoCharge: boolean;
    isDrawn: boolean;
    isMissingFromDraw: boolean;
    isCheckedIn: boolean;
    feeCents: number;
    paymentMode: PaymentMode;
    paymentState: PaymentState;
    paidCents: number;
    createdAt: string;
};
export type PageRegistrationResponse = {
    items: RegistrationResponse[];
    nextCursor: string | null;
};
export type RegistrationFilter = 'active' | 'confirmed' | 'pending_payment' | 'waitlisted' | 'unpaid' | 'not_checked_in' | 'closed' | 'replacement';
export type RegistrationCreate = {
    teamId?: string | null;
    lineupIds?: string[] | null;
    allowsAutoCharge?: boolean;
};
export type RegistrationCounts = {
    active: number;
    confirmed: number;
    pendingPayment: number;
    waitlisted: number;
    unpaid: number;
    notCheckedIn: number;
    closed: number;
};
export type RegistrationSummary = {
    eventName: string;
    capacity: number;
    registersTeams: boolean;
    isFinished: boolean;
    counts: RegistrationCounts;
};
export type GuestListResponse = {
    registrationIds: string[];
};
export type GuestListCreate = {
    exceedsCapacity?: boolean;
    names: string;
};
export type ExportResponse = {
    downloadPath: string;
};
export type ApprovalRequest = {
    exceedsCapacity?: boolean;
};
export type AttendanceUpdate = {
    isCheckedIn?: boolean | null;
    isPaidInPerson?: boolean | null;
};
export type EntryResponse = {
    id: string;
    name: string;
    teamId: string | null;
    isGuest: boolean;
    players: UserSummary[];
    isShort: boolean;
    isWithdrawn: boolean;
    seed: number | null;
    finalRank: number | null;
};
export type PageEntryResponse = {
    items: EntryResponse[];
    nextCursor: string | null;
};
export type TeamEventResponse = {
    eventId: string;
    eventName: string;
    eventStatus: EventStatus;
    surface: Surface;
    startAt: string;
    timeZone: string;
    status: RegistrationStatus;
    isWithdrawn: boolean;
    finalRank: number | null;
};
export type PageTeamEventResponse = {
    items: TeamEventResponse[];
    nextCursor: string | null;
};
export type LineupSize = {
    minimum: number;
    maximum: number;
};
export type RosterOption = {
    user: UserSummary;
    isRegistered: boolean;
};
export type TeamOption = {
    id: string;
    name: string;
    members: RosterOption[];
};
export type ViewerRegistrationResponse = {
    isOpen: boolean;
    hasStarted: boolean;
    registersTeams: boolean;
    lineupSize: LineupSize;
    remainingCapacity: number;
    waitlistCount: number;
    feeCents: number;
    paymentMode: PaymentMode;
    refundDeadline: string;
    registration: RegistrationResponse | null;
    canManage: boolean;
    refundCents: number;
    isFreeAgent: boolean;
    captainedTeams: TeamOption[];
};
export type CancellationRequest = {
    expectedRefundCents?: number;
};
export type LineupUpdate = {
    lineupIds: string[];
};
export type AutoChargeUpdate = {
    allowsAutoCharge: boolean;
};
export type FreeAgentResponse = {
    user: UserSummary;
    note: string;
    rating: number | null;
};
export type PageFreeAgentResponse = {
    items: FreeAgentResponse[];
    nextCursor: string | null;
};
export type FreeAgentInput = {
    note?: string;
};
export type FreeAgentInvitationResponse = {
    teamId: string;
};
export type FreeAgentInvitationCreate = {
    userId: string;
    teamId?: string | null;
    teamName?: string | null;
};
export type MemberStatus = 'invited' | 'confirmed';
export type TeamSummary = {
    id: string;
    name: string;
    memberCount: number;
    viewerStatus: MemberStatus | null;
    isViewerCaptain: boolean;
};
export type PageTeamSummary = {
    items: TeamSummary[];
    nextCursor: string | null;
};
export type MemberRating = {
    division: Division;
    value: number;
};
export type MemberResponse = {
    user: UserSummary;
    rating: MemberRating | null;
    status: MemberStatus;
    isCaptain: boolean;
};
export type TeamResponse = {
    id: string;
    name: string;
    memberCount: number;
    viewerStatus: MemberStatus | null;
    isViewerCaptain: boolean;
    shareCode: string | null;
    createdAt: string;
    isDisbanded: boolean;
    members: MemberResponse[];
};
export type TeamInput = {
    name: string;
};
export type TeamJoin = {
    shareCode: string;
};
export type InvitationCreate = {
    username: string;
};
export type MemberUpdate = {
    isCaptain: boolean;
};
export type ProfileUpdate = {
    displayName: string;
    username: string;
    homeCityId: number;
};
export type BodyUpdateProfilePhoto = {
    file: Blob;
};
export type RoleRequestCreate = {
    role: 'organizer' | 'coach';
    note?: string;
};
export declare const useCheckAccountDeletionQuery: any, useGetCurrentUserQuery: any, useDeleteAccountMutation: any, useGetContactQuery: any, useCountReviewItemsQuery: any, useListReviewItemsQuery: any, useDecideReviewItemMutation: any, useGetUpcomingAgendaQuery: any, useListPastAgendaItemsQuery: any, useAddEventCountsMutation: any, useListEventCountsQuery: any, useSendSignInEmailMutation: any, useSignInWithCodeMutation: any, useSignInWithLinkMutation: any, useSignInWithProviderMutation: any, useSignOutMutation: any, useListCourtIdsFreeTodayQuery: any, useGetCourtAvailabilityQuery: any, useListCourtSlotsQuery: any, useUpdateSlotAlertMutation: any, useCreateBookingMutation: any, useGetBookingQuery: any, useCancelBookingMutation: any, useRefundBookingMutation: any, useUpdateCourtMutation: any, useGetCourtQuery: any, useListCourtBookingsQuery: any, useListCourtBlocksQuery: any, useCreateCourtBlockMutation: any, useDeleteCourtBlockMutation: any, useListThreadsQuery: any, useOpenThreadMutation: any, useGetUnreadMessageCountQuery: any, useGetThreadQuery: any, useListMessagesQuery: any, useBlockPeerMutation: any, useReportPeerMutation: any, useListBlockedUsersQuery: any, useUnblockUserMutation: any, useGetCheckoutQuery: any, usePayForPurchaseMutation: any, useListCoachSessionsQuery: any, useBookCoachSessionMutation: any, useGetCoachSessionQuery: any, useAcceptCoachSessionMutation: any, useCancelCoachSessionMutation: any, useRecordSessionPaymentMutation: any, useSaveProgressNoteMutation: any, useListCoachesQuery: any, useGetCoachQuery: any, useListCoachSlotsQuery: any, useGetProgressQuery: any, useListProgressNotesQuery: any, useGetCoachHubQuery: any, useSaveCoachProfileMutation: any, useSaveCoachAvailabilityMutation: any, useListCoachPlayersQuery: any, useListCourtsQuery: any, useCreateCourtMutation: any, useListRetiredCourtsQuery: any, useAddCourtPhotoMutation: any, useRemoveCourtPhotoMutation: any, useSuggestCourtCorrectionMutation: any, useListEventsQuery: any, useCreateEventMutation: any, useListCourtEventsQuery: any, useGetEventQuery: any, useDeleteDraftEventMutation: any, useUpdateEventMutation: any, usePublishEventMutation: any, useFollowEventMutation: any, useUnfollowEventMutation: any, useListAnnouncementsQuery: any, useCreateAnnouncementMutation: any, useGetDrawQuery: any, usePublishDrawMutation: any, useSummarizeFormatQuery: any, usePreviewDrawQuery: any, useUpdatePoolsMutation: any, useGetPlayoffSeedingQuery: any, usePublishPlayoffMutation: any, useWithdrawEntryMutation: any, useReplaceEntryMutation: any, useGetMatchQuery: any, useAddPointsMutation: any, useSaveSetMutation: any, useDeleteLastSetMutation: any, useSubmitResultMutation: any, useUpdateMatchLineupMutation: any, useRecordPickupMatchMutation: any, useDeletePickupMatchMutation: any, useGetUpNextQuery: any, useGetTeamRecordQuery: any, useMoveMatchMutation: any, useDelayScheduleMutation: any, useUpdateCourtCountMutation: any, useSkipLeagueDateMutation: any, usePostponeLeagueDateMutation: any, useListNotificationsQuery: any, useCountUnreadNotificationsQuery: any, useMarkNotificationsReadMutation: any, useListNotificationTogglesQuery: any, useUpdateNotificationToggleMutation: any, useRegisterDeviceTokenMutation: any, useListOrganizedEventsQuery: any, useCancelEventMutation: any, useCompleteEventMutation: any, useGetPaymentAvailabilityQuery: any, useListPaymentsQuery: any, useListSavedCardsQuery: any, useSaveCardMutation: any, useSetDefaultCardMutation: any, useRemoveSavedCardMutation: any, useGetPayoutOverviewQuery: any, useListPayoutStatementsQuery: any, useStartPayoutOnboardingMutation: any, useGetLeaderboardQuery: any, useGetPlayerRatingsQuery: any, useListRatingHistoryQuery: any, useListRegistrationsQuery: any, useCreateRegistrationMutation: any, useGetRegistrationSummaryQuery: any, useAddGuestRegistrationsMutation: any, useCreateRegistrationExportMutation: any, useApproveRegistrationMutation: any, useRefundRegistrationMutation: any, useMoveRegistrationToWaitlistMutation: any, useReleaseRegistrationMutation: any, useUpdateAttendanceMutation: any, useListEntriesQuery: any, useListTeamEventsQuery: any, useGetViewerRegistrationQuery: any, useCancelRegistrationMutation: any, useUpdateRegistrationLineupMutation: any, useLeaveLineupMutation: any, useUpdateAutoChargeMutation: any, useListFreeAgentsQuery: any, useJoinFreeAgentsMutation: any, useLeaveFreeAgentsMutation: any, useInviteFreeAgentMutation: any, useListTeamsQuery: any, useCreateTeamMutation: any, useGetTeamPreviewQuery: any, useJoinTeamMutation: any, useGetTeamQuery: any, useRenameTeamMutation: any, useDisbandTeamMutation: any, useResetShareCodeMutation: any, useInviteTeamMemberMutation: any, useAcceptTeamInvitationMutation: any, useUpdateTeamMemberMutation: any, useRemoveTeamMemberMutation: any, useUpdateProfileMutation: any, useUpdateProfilePhotoMutation: any, useRemoveProfilePhotoMutation: any, useRequestRoleMutation: any, useSearchCitiesQuery: any;
