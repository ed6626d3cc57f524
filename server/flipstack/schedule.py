"""Every background job of the application."""

from flipstack.accounts import jobs as account_jobs
from flipstack.cards import jobs as card_jobs
from flipstack.connections import jobs as connection_jobs
from flipstack.identification import jobs as identification_jobs
from flipstack.listings import jobs as listing_jobs
from flipstack.pricing import jobs as pricing_jobs
from flipstack.sales import jobs as sale_jobs

JOBS = [
    *account_jobs.JOBS,
    *card_jobs.JOBS,
    *identification_jobs.JOBS,
    *pricing_jobs.JOBS,
    *connection_jobs.JOBS,
    *listing_jobs.JOBS,
    *sale_jobs.JOBS,
]
