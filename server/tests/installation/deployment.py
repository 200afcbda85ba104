"""Runs the production entries of an installed wheel, with the commands in docs/deployment.md."""

import os
import signal
import subprocess
from contextlib import suppress

import httpx2

from tests.support.polling import wait_until
from tests.support.ports import find_free_port


def is_api_ready(api_url):
    with suppress(httpx2.TransportError):
        return httpx2.get(f"{api_url}/health/ready", trust_env=False).is_success
    return False


class Deployment:
    def __init__(self, bin_directory, working_directory, environment):
        self._options = {
            "cwd": working_directory,
            "env": environment | {"PATH": f"{bin_directory}:{os.environ['PATH']}"},
        }
        self._log_path = working_directory / "processes.log"
        self.processes = []

    def run_command(self, command):
        subprocess.run(command.split(), check=True, **self._options)

    def start_api(self):
        """Return the URL, once the API is ready."""
        port = find_free_port()
        process = self._start_process(f"uvicorn tuppence.main:app --port {port} --ws-max-size 4096")
        api_url = f"http://127.0.0.1:{port}"
        wait_until(lambda: process.poll() is not None or is_api_ready(api_url))
        assert process.poll() is None, self.read_log()
        return api_url

    def start_worker(self, options=""):
        return self._start_process(f"celery --app tuppence.worker worker --concurrency 2 {options}")

    def start_beat(self):
        return self._start_process("celery --app tuppence.worker beat")

    def kill_process(self, process):
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()
        self.processes.remove(process)

    def stop(self):
        while self.processes:
            self.kill_process(self.processes[-1])

    def read_log(self):
        return self._log_path.read_text()

    def _start_process(self, command):
        with self._log_path.open("a") as log:
            process = subprocess.Popen(
                command.split(), stdout=log, stderr=log, start_new_session=True, **self._options
            )
        self.processes.append(process)
        return process
