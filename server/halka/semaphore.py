from collections import deque

from gevent.event import Event

from halka.errors import ApiError, ErrorCode

# Below the app's 10 s request timeout, so that little work is done for a client that gave up.
QUEUE_TIMEOUT_SECONDS = 5


class FairSemaphore:
    """Admits in arrival order. gevent's semaphore and the pool let newcomers overtake waiters."""

    def __init__(self, capacity: int) -> None:
        self.available_count = capacity
        self.waiters: deque[Event] = deque()

    def __enter__(self) -> None:
        if self.available_count > 0:
            self.available_count -= 1
            return
        waiter = Event()
        self.waiters.append(waiter)
        waiter.wait(QUEUE_TIMEOUT_SECONDS)
        if not waiter.is_set():
            self.waiters.remove(waiter)
            raise ApiError(ErrorCode.UNAVAILABLE)

    def __exit__(self, *exception_info: object) -> None:
        if self.waiters:
            self.waiters.popleft().set()
        else:
            self.available_count += 1
