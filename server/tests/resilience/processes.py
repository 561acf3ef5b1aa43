"""Servers that a test starts on free loopback ports, and stops."""

import os
import shutil
import socket
import subprocess
import sys
import tempfile
import time
from contextlib import contextmanager
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parents[2]
START_TIMEOUT_SECONDS = 120


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def is_port_open(port):
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0


@contextmanager
def run_listener(command, port, **options):
    with subprocess.Popen(command, stdout=subprocess.DEVNULL, **options) as process:
        try:
            deadline = time.monotonic() + START_TIMEOUT_SECONDS
            while not is_port_open(port):
                assert process.poll() is None, f"{command} exited with status {process.returncode}"
                assert time.monotonic() < deadline, f"{command} did not listen on port {port}"
                time.sleep(0.05)
            yield process
        finally:
            process.kill()


def run_redis(port):
    return run_listener(["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""], port)


@contextmanager
def run_worker(database_url, redis_port):
    port = find_free_port()
    environment = os.environ | {"DATABASE_URL": database_url, "REDIS_URL": f"redis://127.0.0.1:{redis_port}"}
    command = [sys.executable, "-m", "dev", "serve", "--port", str(port)]
    with run_listener(command, port, cwd=SERVER_DIRECTORY, env=environment):
        yield f"http://127.0.0.1:{port}"


class PostgresCluster:
    def __init__(self, data_directory):
        self.data_directory = data_directory
        self.port = find_free_port()
        self.url = f"postgresql://cutshot@127.0.0.1:{self.port}/postgres"
        # PostgreSQL refuses to run as root.
        self.system_user = "postgres" if os.geteuid() == 0 else None

    def run_pg_ctl(self, *arguments):
        # Debian keeps the server's programs off PATH.
        executable = shutil.which("pg_ctl") or max(Path("/usr/lib/postgresql").glob("*/bin/pg_ctl"))
        subprocess.run(
            [executable, "--pgdata", self.data_directory, *arguments],
            check=True,
            cwd=self.data_directory,
            stdout=subprocess.DEVNULL,
            user=self.system_user,
        )

    def start_server(self):
        self.run_pg_ctl("start", "-o", f"-h 127.0.0.1 -p {self.port} -k {self.data_directory}")

    def crash_server(self):
        self.run_pg_ctl("stop", "--mode", "immediate")


@contextmanager
def run_postgres():
    with tempfile.TemporaryDirectory() as data_directory:
        cluster = PostgresCluster(data_directory)
        if cluster.system_user:
            shutil.chown(data_directory, cluster.system_user)
        cluster.run_pg_ctl(
            "init", "-o", "--auth=trust --username=cutshot --encoding=UTF8 --no-locale --no-sync"
        )
        cluster.start_server()
        try:
            yield cluster
        finally:
            cluster.crash_server()
