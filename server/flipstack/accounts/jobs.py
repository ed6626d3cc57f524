from sqlalchemy import delete

from flipstack.accounts.models import SignInCode, UserSession
from flipstack.database import db, get_utc_now
from flipstack.jobs import Job
from flipstack.rate_limits import delete_expired_hits


def delete_expired_credentials() -> bool:
    now = get_utc_now()
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at <= now))
    db.session.execute(delete(UserSession).where(UserSession.expires_at <= now))
    delete_expired_hits()
    db.session.commit()
    return False


JOBS = [Job(delete_expired_credentials, interval_seconds=600)]
