"""FastAPI dependencies that give a route the runtime and its transaction."""

from collections.abc import AsyncIterator, Iterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.orm import Session

from tuppence.runtime import Runtime


async def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


AppRuntime = Annotated[Runtime, Depends(get_runtime)]


async def reserve_database_connection(connection: HTTPConnection) -> AsyncIterator[None]:
    """Wait for a free connection on the event loop.

    Requests that wait in threads can take every thread from the requests that hold the
    connections, which deadlocks the server.
    """
    async with connection.app.state.database_semaphore:
        yield


def open_session(
    runtime: AppRuntime,
    _reservation: Annotated[None, Depends(reserve_database_connection, scope="function")],
) -> Iterator[Session]:
    with runtime.open_transaction() as session:
        yield session


# The "function" scope commits before the response is sent, so a failed commit is reported.
DatabaseSession = Annotated[Session, Depends(open_session, scope="function")]


async def limit_file_concurrency(connection: HTTPConnection) -> AsyncIterator[None]:
    """Queue requests that decode or build a file, so that they cannot exhaust the memory."""
    async with connection.app.state.file_semaphore:
        yield


FILE_CONCURRENCY_LIMIT = Depends(limit_file_concurrency, scope="function")


async def get_client_address(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]
