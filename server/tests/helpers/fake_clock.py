from datetime import datetime, timedelta

DEFAULT_TIME = datetime.fromisoformat("2027-02-01T08:00Z")


class FakeClock:
    def __init__(self):
        self.now = DEFAULT_TIME

    def __call__(self):
        return self.now

    def set_time(self, instant):
        self.now = parse_instant(instant)

    def advance_time(self, **duration):
        self.now += timedelta(**duration)


def parse_instant(instant):
    return datetime.fromisoformat(instant) if isinstance(instant, str) else instant
