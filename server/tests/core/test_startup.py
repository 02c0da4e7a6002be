import subprocess

import pytest

from dev.api_processes import API_COMMAND, build_environment, find_free_port
from dev.settings import SERVER_DIRECTORY, load_development_settings
from tests.support.polling import WAIT_TIMEOUT_SEC
from tests.support.worker_processes import WORKER_COMMAND


def read_exit_message(command, environment):
    result = subprocess.run(
        command,
        cwd=SERVER_DIRECTORY,
        env=environment | {"UVICORN_PORT": str(find_free_port())},
        capture_output=True,
        text=True,
        timeout=WAIT_TIMEOUT_SEC,
    )
    assert result.returncode != 0
    return result.stderr.splitlines()


@pytest.mark.parametrize("command", [API_COMMAND, WORKER_COMMAND], ids=["api", "worker"])
def test_missing_setting_exits_with_one_line(command):
    environment = build_environment(load_development_settings())
    del environment["JWT_SECRET"]
    assert read_exit_message(command, environment) == ["Invalid settings. JWT_SECRET: Field required"]


def test_unreadable_postcode_data_exits_with_one_line(tmp_path):
    path = tmp_path / "missing.txt"
    environment = build_environment(load_development_settings()) | {"POSTCODE_DATA_PATH": str(path)}
    [message] = read_exit_message(API_COMMAND, environment)
    assert f"POSTCODE_DATA_PATH={path} is not a readable" in message
