import signal
import subprocess

from redis import Redis

from tests.support.ports import find_free_port


class RedisServer:
    """A private redis-server on loopback, which a test can flush, suspend or stop."""

    def __init__(self):
        self._port = find_free_port()
        self.url = f"redis://127.0.0.1:{self._port}/0"
        self.client = Redis.from_url(self.url)

    def start(self):
        command = ["redis-server", "--bind", "127.0.0.1", "--port", str(self._port), "--save", ""]
        self._process = subprocess.Popen(command, stdout=subprocess.PIPE, text=True)
        assert any("Ready to accept connections" in line for line in self._process.stdout)

    def suspend(self):
        """Connections are still accepted, but get no response."""
        self._process.send_signal(signal.SIGSTOP)

    def resume(self):
        self._process.send_signal(signal.SIGCONT)

    def stop(self):
        self._process.kill()
        self._process.wait()
        self._process.stdout.close()
