"""Sixty days of the company's work, up to now."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import UTC, datetime, time, timedelta
from decimal import Decimal
from random import Random
from zoneinfo import ZoneInfo

from cubemark.clock import get_utc_now
from cubemark.invites.schemas import InviteCreate
from cubemark.invites.service import create_invite
from cubemark.measurements.editing import delete_measurement
from cubemark.measurements.schemas import ChangeMetadata
from cubemark.members.service import change_role
from cubemark.models.workspaces import Role
from dev.server.seed.actions import Actions
from dev.server.seed.company import TIME_ZONE, Company
from dev.server.seed.loads import LARGE_CARTON, choose_load

DAY_COUNT = 60
# From Monday to Sunday.
MEASUREMENTS_PER_WEEKDAY = (44, 47, 45, 50, 41, 11, 7)
OPERATOR_SHARES = (24, 19, 19, 12, 16, 10)
INVITED_EMAIL = "operator-g@example.com"
RECENT_EVENTS_DURATION = timedelta(minutes=60)


@dataclass
class SimulatedClock:
    now: datetime

    def advance_by(self, minutes: float) -> datetime:
        self.now += timedelta(minutes=minutes)
        return self.now


def simulate_history(actions: Actions, company: Company) -> None:
    recent_start = get_utc_now().replace(microsecond=0) - RECENT_EVENTS_DURATION
    capture_times = [at for at in generate_capture_times(actions.random, recent_start) if at < recent_start]
    clock = SimulatedClock(capture_times[0])
    for captured_at in capture_times:
        clock.now = max(captured_at, clock.now)
        simulate_routine_work(actions, company, clock)
    clock.now = max(recent_start, clock.now)
    simulate_recent_events(actions, company, clock)
    actions.timeline.store_queued_measurements()


def generate_capture_times(random: Random, end_time: datetime) -> Iterator[datetime]:
    zone = ZoneInfo(TIME_ZONE)
    last_day = end_time.astimezone(zone).date()
    for day_index in range(DAY_COUNT):
        day = last_day - timedelta(days=DAY_COUNT - 1 - day_index)
        growth = 0.82 + 0.3 * day_index / DAY_COUNT
        count = round(MEASUREMENTS_PER_WEEKDAY[day.weekday()] * growth * random.uniform(0.88, 1.12))
        midnight = datetime.combine(day, time.min, zone).astimezone(UTC)
        seconds = sorted(round(random.triangular(5, 20, 9.5) * 3600) for _ in range(count))
        yield from (midnight + timedelta(seconds=second) for second in seconds)


def simulate_routine_work(actions: Actions, company: Company, clock: SimulatedClock) -> None:
    random = actions.random
    [operator] = random.choices(company.operators, OPERATOR_SHARES)
    is_damaged = random.random() < 0.025
    measurement = actions.measure_load(operator, LARGE_CARTON if is_damaged else choose_load(random), clock.now)
    if is_damaged:
        actions.report_damage(operator, measurement, clock.advance_by(minutes=4))
    elif random.random() < 0.02:
        editor = random.choice([operator, company.admin])
        length_cm = measurement.length_cm - random.randint(1, 4)
        actions.edit_measurement(editor, measurement, clock.advance_by(minutes=2), length_cm=length_cm)
    elif measurement.actual_weight_kg is None and random.random() < 0.15:
        weight_kg = round(measurement.dim_weight_kg * Decimal("0.8"), 1)
        actions.edit_measurement(operator, measurement, clock.advance_by(minutes=2), actual_weight_kg=weight_kg)


def simulate_recent_events(actions: Actions, company: Company, clock: SimulatedClock) -> None:
    """Add one of each rare kind of event, so that the first page of the feed shows them all."""
    timeline, admin = actions.timeline, company.admin
    operator_a, operator_b, operator_c, operator_d, operator_e, _ = company.operators

    duplicate = actions.measure_load(operator_d, LARGE_CARTON, clock.advance_by(minutes=1))
    with timeline.simulate_time(clock.advance_by(minutes=2)) as session:
        delete_measurement(session, operator_d.user, duplicate.id, ChangeMetadata(updated_at=clock.now))
    with timeline.simulate_time(clock.advance_by(minutes=3)) as session:
        change_role(session, admin, operator_e, Role.ADMIN)
    with timeline.simulate_time(clock.advance_by(minutes=2)) as session:
        create_invite(
            session, admin, InviteCreate(workspace_id=admin.workspace_id, email=INVITED_EMAIL, role=Role.MEMBER)
        )

    disputed = actions.measure_load(operator_c, LARGE_CARTON, clock.advance_by(minutes=4))
    offline_edit_time = clock.advance_by(minutes=2)
    actions.edit_measurement(admin, disputed, clock.advance_by(minutes=5), height_cm=38)
    actions.edit_measurement(operator_c, disputed, offline_edit_time, height_cm=42)

    damaged = actions.measure_load(operator_b, LARGE_CARTON, clock.advance_by(minutes=3))
    report = actions.report_damage(operator_b, damaged, clock.advance_by(minutes=4))
    for operator in (operator_a, operator_d, operator_e, operator_a):
        actions.measure_load(operator, choose_load(actions.random), clock.advance_by(minutes=5))
    actions.correct_report(operator_b, report, clock.advance_by(minutes=3))
    actions.measure_load(operator_a, choose_load(actions.random), clock.advance_by(minutes=4))
