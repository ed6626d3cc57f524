from flipstack.jobs import Job
from flipstack.listings.execution import execute_task
from flipstack.listings.monitor import check_next_listing
from flipstack.listings.progress import delete_expired_results
from flipstack.listings.task_queue import claim_next_task


def run_next_task() -> bool:
    """Attempt one due task, and return False if there is none."""
    claim = claim_next_task()
    if claim is None:
        return False
    execute_task(claim)
    return True


# At 200 ms a call, 12 threads keep one seller at eBay's limit of 10 photo uploads a second.
TASK_JOB = Job(run_next_task, interval_seconds=1, concurrency=12)

JOBS = [
    TASK_JOB,
    Job(check_next_listing, interval_seconds=2, concurrency=3),
    Job(delete_expired_results, interval_seconds=60 * 60),
]
