import asyncio

import pytest

from dev import processes
from dev.stand_ins import find_free_port
from palier.analysis import job_store
from palier.analysis.jobs import run_analysis_job
from palier.errors import ApiError
from palier.redis_client import build_redis_key, get_redis
from palier.worker import ANALYSIS_QUEUE, celery_app
from tests.analysis.job_handlers import EchoResult


def run_job(handler_name, content=b"private", timeout_seconds=60, **arguments):
    handler = f"tests.analysis.job_handlers:{handler_name}"
    return asyncio.run(run_analysis_job(handler, content, arguments, EchoResult, timeout_seconds))


def get_error_code(handler_name, **options):
    with pytest.raises(ApiError) as raised:
        run_job(handler_name, **options)
    return raised.value.code


def list_job_keys():
    return list(get_redis().scan_iter(build_redis_key("analysis:*")))


@pytest.fixture
def disable_eager_tasks(monkeypatch):
    monkeypatch.setitem(celery_app.conf, "task_always_eager", False)


def test_returns_the_handler_result():
    assert run_job("echo_content", b"a\nb", suffix="!") == EchoResult(text="a\nb!")


def test_leaves_nothing_in_redis():
    run_job("echo_content")

    assert list_job_keys() == []


def test_stored_input_does_not_contain_the_content():
    header = job_store.JobHeader(handler="module:function", arguments={})

    assert b"private" not in job_store.encrypt_input("job", header, b"private")


def test_raises_the_handler_refusal():
    assert get_error_code("refuse_content") == "damaged_file"


def test_unexpected_exception_does_not_log_the_content(caplog):
    code = get_error_code("raise_with_content")

    assert code == "analysis_unavailable"
    assert "ValueError" in caplog.text
    assert "private" not in caplog.text


def test_reports_unreachable_redis(override_settings):
    override_settings(redis_url=f"redis://127.0.0.1:{find_free_port()}")

    assert get_error_code("echo_content") == "analysis_unavailable"


@pytest.mark.usefixtures("disable_eager_tasks")
def test_times_out_and_deletes_the_input_without_a_worker():
    code = get_error_code("echo_content", timeout_seconds=1)

    assert code == "analysis_timeout"
    assert list_job_keys() == []


@pytest.mark.usefixtures("disable_eager_tasks")
class TestWithWorkerProcess:
    @pytest.fixture(scope="class", autouse=True)
    @classmethod
    def worker_process(cls):
        with processes.run_module(processes.build_worker_command(ANALYSIS_QUEUE)):
            yield

    def test_refuses_a_job_over_the_memory_limit(self):
        assert get_error_code("allocate_four_gib") == "analysis_too_complex"

    def test_runs_the_next_job_after_a_timeout(self):
        code = get_error_code("sleep_one_minute", timeout_seconds=1)

        assert code == "analysis_timeout"
        assert run_job("echo_content", timeout_seconds=20).text == "private"

    def test_reports_a_crashed_process_before_the_timeout(self):
        assert get_error_code("exit_process") == "analysis_unavailable"
