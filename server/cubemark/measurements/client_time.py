from datetime import datetime

from cubemark.clock import get_utc_now


def clamp_to_now(client_time: datetime | None) -> datetime:
    """Return `client_time`, or the current time if it is missing or in the future.

    The current time is cut to milliseconds, so that it survives a round trip through a JavaScript Date.
    """
    now = get_utc_now()
    now = now.replace(microsecond=now.microsecond // 1000 * 1000)
    return min(client_time or now, now)
