from queue import Queue

from flipstack.jobs import Job, JobRunner

TIMEOUT_SECONDS = 10


def collect_results(app, results, interval_seconds):
    """Run a job that returns or raises each of `results` in turn, and return the call numbers."""
    pending_results = list(results)
    calls = Queue()

    def run():
        calls.put(len(results) - len(pending_results))
        result = pending_results.pop(0) if pending_results else False
        if isinstance(result, Exception):
            raise result
        return result

    runner = JobRunner(app, [Job(run, interval_seconds)])
    runner.start()
    try:
        return [calls.get(timeout=TIMEOUT_SECONDS) for _ in results]
    finally:
        runner.stop()


def test_job_repeats_without_waiting_while_it_has_work(app):
    assert collect_results(app, [True, True, False], interval_seconds=3600) == [0, 1, 2]


def test_job_runs_again_after_an_exception(app):
    assert collect_results(app, [RuntimeError("failure"), False], interval_seconds=0.05) == [0, 1]
