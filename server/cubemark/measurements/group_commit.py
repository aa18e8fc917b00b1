"""Group commit: concurrent requests of one process share a transaction.

Writes to a workspace hold its lock until they commit, so its throughput is one transaction per commit latency. While
one thread writes, the others queue their items, and the next thread to get its turn writes all of them.
"""

from collections import deque
from collections.abc import Callable, Hashable
from concurrent.futures import Future
from dataclasses import dataclass, field
from threading import Lock
from typing import Generic, TypeVar
from weakref import WeakValueDictionary

from sqlalchemy.exc import IntegrityError

from cubemark.errors import DomainError

ItemT = TypeVar("ItemT")
ResultT = TypeVar("ResultT")


@dataclass
class Group(Generic[ItemT, ResultT]):
    write_lock: Lock = field(default_factory=Lock)
    queue: deque[tuple[ItemT, Future[ResultT]]] = field(default_factory=deque)


class GroupCommitter(Generic[ItemT, ResultT]):
    def __init__(self) -> None:
        self._groups: WeakValueDictionary[Hashable, Group[ItemT, ResultT]] = WeakValueDictionary()
        self._groups_lock = Lock()

    def submit(self, key: Hashable, item: ItemT, commit_items: Callable[[list[ItemT]], list[ResultT]]) -> ResultT:
        """Return the result for `item` when this thread or another has committed it, or raise its error.

        `commit_items` may receive other threads' items with the same `key`. It must commit all of them or none.
        """
        with self._groups_lock:
            group = self._groups.setdefault(key, Group())
        outcome: Future[ResultT] = Future()
        group.queue.append((item, outcome))
        with group.write_lock:
            if not outcome.done():
                commit_batch([group.queue.popleft() for _ in range(len(group.queue))], commit_items)
        return outcome.result()


def commit_batch(
    batch: list[tuple[ItemT, Future[ResultT]]], commit_items: Callable[[list[ItemT]], list[ResultT]]
) -> None:
    try:
        results = commit_items([item for item, _ in batch])
    except Exception as error:
        if isinstance(error, IntegrityError | DomainError) and len(batch) > 1:
            # One item caused it, and must not fail the others.
            for entry in batch:
                commit_batch([entry], commit_items)
        else:
            for _, outcome in batch:
                outcome.set_exception(error)
    else:
        for (_, outcome), result in zip(batch, results, strict=True):
            outcome.set_result(result)
