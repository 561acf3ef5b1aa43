"""A coach's own profile, its certification and its availability."""

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from cutshot.coaching.availability import CoachAvailability
from cutshot.coaching.deadlines import lock_coach
from cutshot.coaching.models import Coach
from cutshot.coaching.schemas import CoachUpdate
from cutshot.context import Context
from cutshot.core.enums import PaymentMode
from cutshot.payments import service as payments
from cutshot.users.cities import get_city_or_raise
from cutshot.users.models import Role, RoleRequest, RoleRequestStatus, User
from cutshot.users.roles import request_role


async def submit_certification(context: Context, user: User, certification: str) -> None:
    # A different certification gets a new request id, so that an admin cannot approve text they never saw.
    await context.session.execute(
        delete(RoleRequest).where(
            RoleRequest.user_id == user.id, RoleRequest.role == Role.COACH, RoleRequest.note != certification
        )
    )
    await request_role(context, user, Role.COACH, certification)


async def save_profile(context: Context, user: User, body: CoachUpdate) -> None:
    """Create or replace the profile. A new or changed certification unlists it until an admin verifies it."""
    if body.payment_mode == PaymentMode.IN_APP:
        payments.require_in_app_payment(context, body.price_per_hour_cents)
    values = body.model_dump(by_alias=False) | {"time_zone": get_city_or_raise(body.city_id).time_zone}
    coach = await context.session.get(Coach, user.id)
    if coach is None or not coach.is_certified or coach.certification != body.certification:
        await submit_certification(context, user, body.certification)
        values["is_certified"] = False
    await context.session.execute(
        insert(Coach)
        .values(user_id=user.id, **values)
        .on_conflict_do_update(index_elements=["user_id"], set_=values)
    )


async def save_availability(context: Context, user: User, availability: CoachAvailability) -> None:
    """Replace the windows and blocked dates. Sessions that are already booked stay."""
    coach = await lock_coach(context, user.id)
    coach.availability = availability


async def apply_certification_decision(context: Context, request: RoleRequest) -> None:
    """Call this after an admin has decided `request`, a request for the coach role."""
    coach = await context.session.get(Coach, request.user_id, with_for_update=True)
    if coach is not None:
        is_approved = request.status == RoleRequestStatus.APPROVED
        coach.is_certified = is_approved and coach.certification == request.note
