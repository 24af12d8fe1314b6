"""How a request hands work to the Celery worker."""

import logging
from dataclasses import dataclass
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from celery import Celery
from fastapi import BackgroundTasks, Depends, Request

from versine.thread_pools import BoundedThreadPool

logger = logging.getLogger(__name__)


class TaskName(StrEnum):
    SEND_CODE_MAIL = "send_code_mail"
    ACKNOWLEDGE_PURCHASE = "acknowledge_purchase"


@dataclass(frozen=True)
class TaskQueue:
    celery: Celery
    thread_pool: BoundedThreadPool
    background_tasks: BackgroundTasks

    def enqueue_task(self, name: TaskName, row_id: UUID) -> None:
        """Publishes the task after the response, so a slow broker delays no request."""
        self.background_tasks.add_task(self._publish_task, name, row_id)

    async def _publish_task(self, name: TaskName, row_id: UUID) -> None:
        task = self.celery.tasks[name]
        try:
            await self.thread_pool.run_call(lambda: task.apply_async((str(row_id),), retry=False))
        except Exception:
            # The row records the pending work, and a periodic task finds it.
            logger.exception("Publishing task %s for row %s failed", name, row_id)


async def get_task_queue(request: Request, background_tasks: BackgroundTasks) -> TaskQueue:
    state = request.app.state
    return TaskQueue(state.celery, state.broker_thread_pool, background_tasks)


TaskQueueDependency = Annotated[TaskQueue, Depends(get_task_queue)]
