import os
import resource
import sys
from subprocess import CalledProcessError

import pytest

from tuppence.core.errors import InvalidInputError
from tuppence.uploads.isolation import MAX_CPU_SECONDS, MAX_MEMORY_BYTES, run_isolated


def test_run_isolated_limits_cpu_time():
    assert run_isolated(resource.getrlimit, resource.RLIMIT_CPU)[1] == MAX_CPU_SECONDS


@pytest.mark.skipif(sys.platform != "linux", reason="only Linux enforces RLIMIT_AS")
def test_run_isolated_reports_exhausted_memory_as_a_complex_file():
    with pytest.raises(InvalidInputError) as raised:
        run_isolated(bytearray, MAX_MEMORY_BYTES)

    assert raised.value.code == "file_too_complex"


def test_run_isolated_reports_a_crashed_decoder_as_a_complex_file():
    with pytest.raises(InvalidInputError) as raised:
        run_isolated(os.abort)

    assert raised.value.code == "file_too_complex"


def test_run_isolated_does_not_blame_the_file_for_a_programming_error():
    with pytest.raises(CalledProcessError):
        run_isolated(int, "text")
