"""Random sequences of registration and payment operations on one paid event, through the API."""

import asyncio
from datetime import timedelta

from hypothesis import seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import select

from cutshot.payments.models import IS_COLLECTED, Payment
from cutshot.registrations.models import ACTIVE_STATUSES, RESERVED_STATUSES, Registration, RegistrationStatus
from dev.accounts import RALEIGH_CITY_ID
from tests.factories.payments import (
    DECLINED_CARD_NUMBER,
    ON_SESSION_CARD_NUMBER,
    VALID_CARD_NUMBER,
    pay_for_purchase,
    save_card,
)
from tests.registrations.support import FEE_CENTS, reload_event
from tests.support import fetch_all

PLAYER_COUNT = 6
INDEXES = st.integers(0, PLAYER_COUNT - 1)
# Just past a hold, just past an offer, and into the last 48 hours of the 4 days before the start.
DELAYS = st.sampled_from([timedelta(minutes=16), timedelta(hours=25), timedelta(hours=49)])


class RegistrationMachine(RuleBasedStateMachine):
    def __init__(self, loop, runtime, make_event, run_jobs, organizer, players):
        super().__init__()
        self.loop, self.runtime, self.run_jobs, self.organizer = loop, runtime, run_jobs, organizer
        self.players = players
        self.clock = runtime.integrations.clock
        self.processor = runtime.integrations.payment_processor
        self.clock.offset = timedelta()
        start_at = self.clock.get_time() + timedelta(days=4)
        self.event = self.run(
            make_event(capacity=2, fee_cents=FEE_CENTS, start_at=start_at, city_id=RALEIGH_CITY_ID)
        )
        self.path = f"/api/events/{self.event.id}"
        self.registrations = []
        self.is_settled = True

    def run(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self.loop).result()

    def send(self, request, allowed_errors=(409,)):
        response = self.run(request)
        assert response.is_success or response.status_code in allowed_errors, response.text

    def list_registrations(self, *statuses):
        return [registration for registration in self.registrations if registration.status in statuses]

    def pick_registration(self, index, *statuses):
        """Return a registration with one of `statuses`, and its player's client."""
        candidates = self.list_registrations(*statuses)
        registration = candidates[index % len(candidates)]
        return registration, next(player for player in self.players if player.user.id == registration.user_id)

    def has_hold(self):
        return bool(self.list_registrations(RegistrationStatus.PENDING_PAYMENT))

    def has_active_registration(self):
        return bool(self.list_registrations(*ACTIVE_STATUSES))

    def advance_time(self, delay):
        self.clock.advance_time(delay)
        self.run(self.run_jobs())
        self.is_settled = True

    @initialize(consents=st.lists(st.booleans(), min_size=4, max_size=4))
    def fill_event_and_waitlist(self, consents):
        for index, allows_auto_charge in enumerate(consents):
            self.register(index, allows_auto_charge)

    @rule(index=INDEXES, allows_auto_charge=st.booleans())
    def register(self, index, allows_auto_charge):
        body = {"allowsAutoCharge": allows_auto_charge}
        self.send(self.players[index].post(f"{self.path}/registrations", json=body))

    @precondition(has_hold)
    @rule(index=INDEXES, number=st.sampled_from([VALID_CARD_NUMBER, DECLINED_CARD_NUMBER]))
    def pay(self, index, number):
        registration, player = self.pick_registration(index, RegistrationStatus.PENDING_PAYMENT)
        self.send(pay_for_purchase(player, "event", registration.id, number), allowed_errors=(402, 409))

    @precondition(has_hold)
    @rule(index=INDEXES, is_charged=st.booleans())
    def pay_with_processor_timeout(self, index, is_charged):
        registration, player = self.pick_registration(index, RegistrationStatus.PENDING_PAYMENT)
        self.processor.inject_failure("confirm_intent", after_effect=is_charged)
        self.send(pay_for_purchase(player, "event", registration.id), allowed_errors=(503,))
        self.is_settled = False

    @precondition(has_active_registration)
    @rule(index=INDEXES)
    def cancel_entry(self, index):
        registration, player = self.pick_registration(index, *ACTIVE_STATUSES)
        self.send(player.post(f"/api/registrations/{registration.id}/cancellation", json={}))

    @precondition(has_active_registration)
    @rule(index=INDEXES, action=st.sampled_from(["refund", "approval", "waitlisting", "release"]))
    def act_as_organizer(self, index, action):
        registration, _ = self.pick_registration(index, *ACTIVE_STATUSES)
        self.send(self.organizer.post(f"/api/registrations/{registration.id}/{action}", json={}))

    @rule(capacity=st.integers(2, 4))
    def edit_capacity(self, capacity):
        event = self.run(self.organizer.get_json(self.path))
        self.send(self.organizer.put(self.path, json={**event, "capacity": capacity}))

    @precondition(lambda self: self.clock.get_time() < self.event.start_at)
    @rule(delay=DELAYS)
    def expire_holds(self, delay):
        self.advance_time(delay)

    @invariant()
    def check_state(self):
        statement = select(Registration).filter_by(event_id=self.event.id).order_by(Registration.sequence)
        self.registrations = self.run(fetch_all(self.runtime, statement))
        self.event = self.run(reload_event(self.runtime, self.event))
        self.check_capacity()
        # After a timeout, the outcome of a charge is unknown until the job has asked the processor.
        if self.is_settled:
            self.check_balance()

    def check_capacity(self):
        reserved_count = len(self.list_registrations(*RESERVED_STATUSES))
        waitlisted = self.list_registrations(RegistrationStatus.WAITLISTED)
        assert (self.event.reserved_count, self.event.waitlist_count) == (reserved_count, len(waitlisted))
        assert reserved_count <= self.event.capacity
        is_anyone_waiting = any(not registration.is_promotion_paused for registration in waitlisted)
        if is_anyone_waiting and self.clock.get_time() < self.event.start_at:
            assert reserved_count == self.event.capacity

    def check_balance(self):
        payments = self.run(fetch_all(self.runtime, select(Payment).where(IS_COLLECTED)))
        assert self.run(self.processor.get_balance_cents()) == sum(
            payment.amount_cents for payment in payments
        )
        # A cancelled registration keeps its payment if the cancellation was too late for a refund.
        payable = self.list_registrations(RegistrationStatus.CONFIRMED, RegistrationStatus.CANCELLED)
        assert {payment.purchase_id for payment in payments} <= {registration.id for registration in payable}

    def teardown(self):
        self.advance_time(timedelta(minutes=1))
        self.check_state()
        self.send(self.organizer.post(f"{self.path}/cancel"), allowed_errors=())
        self.advance_time(timedelta(minutes=1))
        assert self.run(self.processor.get_balance_cents()) == 0


async def test_capacity_and_balance_hold_for_any_operation_sequence(
    runtime, make_event, run_jobs, organizer, sign_in
):
    players = [await sign_in() for _ in range(PLAYER_COUNT)]
    await save_card(players[2])
    await save_card(players[3], ON_SESSION_CARD_NUMBER)
    loop = asyncio.get_running_loop()

    @seed(3)
    def create_machine():
        return RegistrationMachine(loop, runtime, make_event, run_jobs, organizer, players)

    # Hypothesis is synchronous, so it runs in a thread and sends each coroutine to the test's event loop.
    await asyncio.to_thread(
        run_state_machine_as_test, create_machine, settings=settings(max_examples=6, stateful_step_count=20)
    )
