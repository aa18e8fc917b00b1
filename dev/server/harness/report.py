"""Prints benchmark figures beside their targets."""

import math
import os
from collections.abc import Sequence


def compute_p95(samples: Sequence[float]) -> float:
    """Return the 95th percentile by the nearest-rank method."""
    return sorted(samples)[math.ceil(len(samples) * 0.95) - 1]


class Report:
    def __init__(self) -> None:
        self._miss_count = 0

    def add_figure(
        self, name: str, value: float, unit: str, *, maximum: float | None = None, minimum: float | None = None
    ) -> None:
        target = ""
        if maximum is not None:
            target = f"at most {maximum:,} {unit}"
        if minimum is not None:
            target = f"at least {minimum:,} {unit}"
        is_miss = (maximum is not None and value > maximum) or (minimum is not None and value < minimum)
        self._miss_count += is_miss
        print(f"{name:<62}{value:>9,.0f} {unit:<8}{target:<24}{'MISS' if is_miss else ''}".rstrip(), flush=True)

    def finish(self) -> int:
        """Print the result and return the process's exit code."""
        print(f"\nMissed targets: {self._miss_count}. {os.cpu_count()} cores, load average {os.getloadavg()[0]:.1f}.")
        return 1 if self._miss_count else 0
