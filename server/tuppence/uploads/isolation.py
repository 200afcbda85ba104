"""Runs a file decoder in a child process with limited memory and CPU time.

A small PDF can hold millions of shapes, and PDFium can be neither interrupted nor shared between
threads. In a child, such a file fails alone instead of ending the API or the worker.
"""

import os
import pickle
import resource
import subprocess
import sys
from collections.abc import Callable
from pathlib import Path
from threading import Lock
from typing import ParamSpec, TypeVar, cast

from tuppence.core.errors import InvalidInputError

MAX_MEMORY_BYTES = 1024**3
MAX_CPU_SECONDS = 15
PACKAGE_PARENT_DIRECTORY = Path(__file__).parents[2]

Parameters = ParamSpec("Parameters")
ResultT = TypeVar("ResultT")

# One child at a time bounds the memory that each API process needs.
_child_lock = Lock()


def run_isolated(
    function: Callable[Parameters, ResultT], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> ResultT:
    """Return the result of `function`, or raise its InvalidInputError.

    The child imports the module of `function`, so that module should import little.
    """
    with _child_lock:
        child = subprocess.run(
            [sys.executable, "-m", __name__],
            input=pickle.dumps((function, args, kwargs)),
            stdout=subprocess.PIPE,
            cwd=PACKAGE_PARENT_DIRECTORY,
            check=False,
        )
    if child.returncode < 0:
        detail = f"decoding exceeded {MAX_MEMORY_BYTES} bytes or {MAX_CPU_SECONDS} CPU seconds"
        raise InvalidInputError("file_too_complex", f"{detail}, or crashed")
    child.check_returncode()
    result, error_fields = pickle.loads(child.stdout)
    if error_fields:
        raise InvalidInputError(*error_fields)
    return cast(ResultT, result)


def _run_child() -> None:
    function, args, kwargs = pickle.load(sys.stdin.buffer)
    _lower_limit(resource.RLIMIT_CORE, 0)
    _lower_limit(resource.RLIMIT_CPU, MAX_CPU_SECONDS)
    if sys.platform == "linux":
        _lower_limit(resource.RLIMIT_AS, MAX_MEMORY_BYTES)
    try:
        result = function(*args, **kwargs)
    except InvalidInputError as error:
        pickle.dump((None, (error.code, error.detail)), sys.stdout.buffer)
    except MemoryError:
        os.abort()  # As PDFium does, so that the parent handles both alike.
    else:
        pickle.dump((result, None), sys.stdout.buffer)


def _lower_limit(resource_id: int, limit: int) -> None:
    inherited_limit, _ = resource.getrlimit(resource_id)
    if inherited_limit == resource.RLIM_INFINITY or inherited_limit > limit:
        resource.setrlimit(resource_id, (limit, limit))


if __name__ == "__main__":
    _run_child()
