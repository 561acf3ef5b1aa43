from collections import defaultdict
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass

from cutshot.integrations.payment_processor import ProcessorUnavailableError


def raise_timeout() -> None:
    raise ProcessorUnavailableError("the request to the fake processor timed out")


@dataclass(frozen=True)
class Fault:
    trigger_fault: Callable[[], None]
    after_effect: bool


class FaultInjector:
    def __init__(self) -> None:
        self.is_available = True
        # One element per upcoming call of each operation; None lets that call succeed.
        self.faults: dict[str, list[Fault | None]] = defaultdict(list)

    def inject_failure(
        self,
        operation: str,
        *,
        count: int = 1,
        skip_count: int = 0,
        after_effect: bool = False,
        trigger_fault: Callable[[], None] = raise_timeout,
    ) -> None:
        """Let `skip_count` calls of `operation` succeed, then fail `count`, before or after their effect."""
        self.faults[operation] = [None] * skip_count + [Fault(trigger_fault, after_effect)] * count

    @contextmanager
    def apply_faults(self, operation: str) -> Iterator[None]:
        if not self.is_available:
            raise_timeout()
        fault = self.faults[operation].pop(0) if self.faults[operation] else None
        if fault and not fault.after_effect:
            fault.trigger_fault()
        yield
        if fault and fault.after_effect:
            fault.trigger_fault()
