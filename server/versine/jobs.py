"""The Celery application.

Pending work is a row in a table. A request publishes a task with the row's id, and a periodic task
publishes it again until it succeeds, so neither a failure nor a lost message loses work.
"""

from collections.abc import Callable
from datetime import timedelta
from uuid import UUID

from celery import Celery

from versine.accounts import code_mail
from versine.accounts.auth_sessions import delete_expired_auth_sessions
from versine.accounts.email_codes import delete_expired_codes
from versine.database import SessionFactory
from versine.purchases import google_jobs
from versine.purchases.stores import Stores
from versine.rate_limits.limiter import delete_expired_counters
from versine.settings import Settings
from versine.task_queue import TaskName

REDIS_TIMEOUT_SECONDS = 5


def create_celery_app(
    settings: Settings, session_factory: SessionFactory, stores: Stores
) -> Celery:
    celery = Celery("versine", broker=settings.broker_url, set_as_current=False)
    celery.conf.update(task_ignore_result=True, broker_connection_retry_on_startup=True)
    if settings.broker_url.startswith(("redis://", "rediss://")):
        # By default, a call to a Redis server that has stopped answering never returns.
        celery.conf.broker_transport_options = {
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
        }

    def schedule_task(interval: timedelta) -> Callable[[Callable[[], None]], None]:
        def register_task(function: Callable[[], None]) -> None:
            task = celery.task(name=function.__name__, shared=False, lazy=False)(function)
            seconds = interval.total_seconds()
            celery.conf.beat_schedule[task.name] = {
                "task": task.name,
                "schedule": seconds,
                "options": {"expires": seconds},
            }

        return register_task

    @celery.task(name=TaskName.SEND_CODE_MAIL.value, shared=False, lazy=False)
    def send_code_mail(email_code_id: str) -> None:
        code_mail.send_code_mail(session_factory, settings, UUID(email_code_id))

    @celery.task(name=TaskName.ACKNOWLEDGE_PURCHASE.value, shared=False, lazy=False)
    def acknowledge_purchase(purchase_id: str) -> None:
        if stores.google is not None:
            google_jobs.acknowledge_purchase(session_factory, stores.google, UUID(purchase_id))

    @schedule_task(timedelta(seconds=15))
    def retry_code_mail() -> None:
        for email_code_id in code_mail.list_due_code_ids(session_factory):
            send_code_mail.delay(str(email_code_id))

    @schedule_task(timedelta(minutes=5))
    def retry_acknowledgements() -> None:
        for purchase_id in google_jobs.list_unacknowledged_purchase_ids(session_factory):
            acknowledge_purchase.delay(str(purchase_id))

    @schedule_task(timedelta(hours=1))
    def revoke_voided_purchases() -> None:
        if stores.google is not None:
            google_jobs.revoke_voided_purchases(session_factory, stores.google)

    @schedule_task(timedelta(hours=1))
    def delete_expired_rows() -> None:
        with session_factory.begin() as session:
            delete_expired_auth_sessions(session)
            delete_expired_codes(session)
            delete_expired_counters(session)

    return celery
