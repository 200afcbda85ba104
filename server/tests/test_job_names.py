from tuppence.jobs import HANDLERS


def test_each_job_is_named_after_its_handler():
    assert list(HANDLERS) == [handler.__name__ for handler in HANDLERS.values()]
