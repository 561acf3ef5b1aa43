from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from cutshot.auth.dependencies import AdminUser, CurrentUser
from cutshot.bookings import alerts, availability, cancellation, court_admin, holds, service
from cutshot.bookings.schemas import (
    AdminBookingPage,
    BookingCreate,
    BookingResponse,
    CourtAvailability,
    CourtBlockCreate,
    CourtBlockResponse,
    CourtUpdate,
    SlotAlertUpdate,
    SlotResponse,
)
from cutshot.context import ContextDep
from cutshot.core.pagination import Page, PageRequestDep
from cutshot.courts.schemas import CourtResponse
from cutshot.courts.service import build_court_response, get_court_or_raise

router = APIRouter()


@router.get("/courts-free-today", tags=["bookings"])
async def list_court_ids_free_today(context: ContextDep, user: CurrentUser) -> list[UUID]:
    return await availability.list_court_ids_free_today(context)


@router.get("/courts/{court_id}/availability", tags=["bookings"])
async def get_court_availability(context: ContextDep, user: CurrentUser, court_id: UUID) -> CourtAvailability:
    return await availability.get_availability(context, await get_court_or_raise(context, court_id))


@router.get("/courts/{court_id}/slots", tags=["bookings"])
async def list_court_slots(
    context: ContextDep, user: CurrentUser, court_id: UUID, local_date: Annotated[date, Query(alias="date")]
) -> list[SlotResponse]:
    court = await get_court_or_raise(context, court_id)
    return await availability.list_day_slots(context, court, local_date, user.id)


@router.put("/courts/{court_id}/slot-alert", status_code=204, tags=["bookings"])
async def update_slot_alert(
    context: ContextDep, user: CurrentUser, court_id: UUID, body: SlotAlertUpdate
) -> None:
    court = await holds.lock_court_schedule(context, court_id)
    if body.is_enabled:
        await alerts.add_alert(context, court, user.id, body.start_at)
    else:
        await alerts.remove_alert(context, court.id, user.id, body.start_at)


@router.post("/bookings", status_code=201, tags=["bookings", "agenda"])
async def create_booking(context: ContextDep, user: CurrentUser, body: BookingCreate) -> BookingResponse:
    booking = await service.create_booking(context, user.id, body)
    return await service.build_booking_response(context, booking)


@router.get("/bookings/{booking_id}", tags=["bookings"])
async def get_booking(context: ContextDep, user: CurrentUser, booking_id: UUID) -> BookingResponse:
    booking = await service.get_own_booking_or_raise(context, booking_id, user.id)
    return await service.build_booking_response(context, booking)


@router.post("/bookings/{booking_id}/cancel", tags=["bookings", "agenda", "payments"])
async def cancel_booking(context: ContextDep, user: CurrentUser, booking_id: UUID) -> BookingResponse:
    await service.get_own_booking_or_raise(context, booking_id, user.id)
    booking = await cancellation.cancel_own_booking(context, booking_id)
    return await service.build_booking_response(context, booking)


@router.post("/bookings/{booking_id}/refund", status_code=204, tags=["bookings"])
async def refund_booking(context: ContextDep, admin: AdminUser, booking_id: UUID) -> None:
    await cancellation.refund_booking(context, booking_id)


@router.put("/courts/{court_id}", tags=["courts", "bookings"])
async def update_court(
    context: ContextDep, admin: AdminUser, court_id: UUID, body: CourtUpdate
) -> CourtResponse:
    return build_court_response(context, await court_admin.update_court(context, court_id, body))


@router.get("/courts/{court_id}/bookings", tags=["bookings"])
async def list_court_bookings(
    context: ContextDep,
    admin: AdminUser,
    court_id: UUID,
    page: PageRequestDep,
    is_past: Annotated[bool, Query(alias="isPast")] = False,
) -> AdminBookingPage:
    return await court_admin.list_bookings(context, court_id, page, is_past=is_past)


@router.get("/courts/{court_id}/blocks", tags=["bookings"])
async def list_court_blocks(
    context: ContextDep, admin: AdminUser, court_id: UUID, page: PageRequestDep
) -> Page[CourtBlockResponse]:
    return await court_admin.list_blocks(context, court_id, page)


@router.post("/courts/{court_id}/blocks", status_code=201, tags=["bookings"])
async def create_court_block(
    context: ContextDep, admin: AdminUser, court_id: UUID, body: CourtBlockCreate
) -> CourtBlockResponse:
    return CourtBlockResponse.model_validate(await court_admin.create_block(context, court_id, body))


@router.delete("/courts/{court_id}/blocks/{block_id}", status_code=204, tags=["bookings"])
async def delete_court_block(context: ContextDep, admin: AdminUser, court_id: UUID, block_id: UUID) -> None:
    await court_admin.delete_block(context, court_id, block_id)
