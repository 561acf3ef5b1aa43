"""Who may call each operation of openapi.json. A new route needs an entry here."""

from enum import Enum, auto

from tests.factories.bookings import build_period_body
from tests.factories.coaching import SKILLS
from tests.factories.events import build_event_body


class Access(Enum):
    PUBLIC = auto()
    SIGNED_IN = auto()
    # Needs that role, and concerns no other user's resource.
    ORGANIZER = auto()
    ADMIN = auto()
    # Only for those whom the resource in the path belongs to.
    OWNER = auto()


OPERATION_IDS_BY_ACCESS = {
    Access.PUBLIC: """
        addEventCounts getContact sendSignInEmail signInWithCode signInWithLink signInWithProvider
    """,
    Access.SIGNED_IN: """
        checkAccountDeletion deleteAccount getCurrentUser removeProfilePhoto requestRole searchCities signOut
        updateProfile updateProfilePhoto

        countUnreadNotifications getUpcomingAgenda listNotificationToggles listNotifications
        listPastAgendaItems markNotificationsRead registerDeviceToken updateNotificationToggle

        createBooking getCourt getCourtAvailability listCourtEvents listCourtIdsFreeToday listCourtSlots
        listCourts suggestCourtCorrection updateSlotAlert

        followEvent getEvent listAnnouncements listEvents unfollowEvent

        getDraw getLeaderboard getMatch getPlayerRatings getTeamRecord getUpNext listRatingHistory
        summarizeFormat

        createRegistration getViewerRegistration inviteFreeAgent joinFreeAgents leaveFreeAgents listEntries
        leaveLineup listFreeAgents

        createTeam getTeam getTeamPreview joinTeam listTeamEvents listTeams

        getPaymentAvailability getPayoutOverview listPayments listPayoutStatements listSavedCards saveCard

        bookCoachSession getCoach getCoachHub listCoachPlayers listCoachSessions listCoachSlots listCoaches
        saveCoachProfile

        getUnreadMessageCount listBlockedUsers listThreads unblockUser
    """,
    Access.ORGANIZER: """
        createEvent listOrganizedEvents startPayoutOnboarding
    """,
    Access.ADMIN: """
        countReviewItems decideReviewItem listEventCounts listReviewItems

        addCourtPhoto createCourt createCourtBlock deleteCourtBlock listCourtBlocks listCourtBookings
        listRetiredCourts refundBooking removeCourtPhoto updateCourt
    """,
    Access.OWNER: """
        cancelEvent completeEvent createAnnouncement deleteDraftEvent publishEvent updateEvent

        addPoints delaySchedule deleteLastSet deletePickupMatch getPlayoffSeeding moveMatch postponeLeagueDate
        previewDraw publishDraw publishPlayoff recordPickupMatch replaceEntry saveSet skipLeagueDate
        submitResult updateCourtCount updateMatchLineup updatePools withdrawEntry

        addGuestRegistrations approveRegistration cancelRegistration createRegistrationExport
        getRegistrationSummary listRegistrations moveRegistrationToWaitlist refundRegistration
        releaseRegistration updateAttendance updateAutoCharge updateRegistrationLineup

        acceptTeamInvitation disbandTeam inviteTeamMember removeTeamMember renameTeam resetShareCode
        updateTeamMember

        cancelBooking getBooking getCheckout payForPurchase removeSavedCard setDefaultCard

        acceptCoachSession cancelCoachSession getCoachSession getProgress listProgressNotes
        recordSessionPayment saveCoachAvailability saveProgressNote

        blockPeer getThread listMessages openThread reportPeer
    """,
}

ACCESS_BY_OPERATION_ID = {
    operation_id: access
    for access, operation_ids in OPERATION_IDS_BY_ACCESS.items()
    for operation_id in operation_ids.split()
}


def build_owner_bodies(ids):
    """Valid bodies for the OWNER operations, so that validation cannot hide a missing access check."""
    user_id, registration_id = ids["user_id"], ids["registration_id"]
    other_registration_id = ids["other_registration_id"]
    return {
        "addGuestRegistrations": {"names": "Walk-up"},
        "addPoints": {"version": 1, "writeId": "write-1", "taps": ["a"]},
        "createAnnouncement": {"body": "Bring water."},
        "delaySchedule": {"minutes": 15},
        "inviteTeamMember": {"username": "somebody"},
        "moveMatch": {"courtNumber": 1},
        "openThread": {"coachId": ids["coach_id"], "playerId": user_id},
        "payForPurchase": {"paymentMethodId": "pm_1"},
        "postponeLeagueDate": {"startAt": build_period_body()["startAt"]},
        "recordPickupMatch": {
            "writeId": "write-1",
            "sideA": [registration_id],
            "sideB": [other_registration_id],
            "sets": [{"a": 21, "b": 15}],
        },
        "recordSessionPayment": {"isPaid": True},
        "renameTeam": {"name": "Renamed"},
        "replaceEntry": {"guestName": "Walk-up"},
        "reportPeer": {"reason": "Rude."},
        "saveCoachAvailability": {"windows": [], "blockedDates": []},
        "saveProgressNote": {"text": "Good session.", "skills": SKILLS},
        "saveSet": {"version": 1, "a": 21, "b": 15},
        "submitResult": {"version": 1},
        "updateAutoCharge": {"allowsAutoCharge": False},
        "updateCourtCount": {"courtCount": 3},
        "updateEvent": build_event_body(),
        "updateMatchLineup": {"side": "a", "userIds": [user_id]},
        "updatePools": {"pools": [[registration_id, other_registration_id]]},
        "updateRegistrationLineup": {"lineupIds": [user_id]},
        "updateTeamMember": {"isCaptain": False},
    }
