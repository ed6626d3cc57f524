import os
import signal

import pytest

from flipstack.identification.process_pool import ProcessCallError, ProcessPool


@pytest.fixture
def pool():
    pool = ProcessPool(process_count=2, timeout_seconds=60)
    yield pool
    pool.close()


def test_consecutive_calls_reuse_one_child_process(pool):
    first_pid, second_pid = pool.call(os.getpid), pool.call(os.getpid)

    assert first_pid == second_pid != os.getpid()


def test_child_process_has_a_lower_priority(pool):
    assert pool.call(os.getpriority, os.PRIO_PROCESS, 0) > os.getpriority(os.PRIO_PROCESS, 0)


def test_exception_is_reported_with_its_traceback(pool):
    with pytest.raises(ProcessCallError, match="ValueError"):
        pool.call(int, "not a number")


def test_crashed_process_is_replaced(pool):
    with pytest.raises(ProcessCallError, match="exited"):
        pool.call(os._exit, 1)

    assert pool.call(abs, -3) == 3


def test_hung_process_is_killed_at_the_timeout():
    pool = ProcessPool(process_count=1, timeout_seconds=0.2)

    with pytest.raises(TimeoutError):
        pool.call(signal.pause)
