"""Running jobs in the scheduler's threads."""

import logging
from collections.abc import Callable
from typing import Annotated

from fastapi import BackgroundTasks, Depends
from sqlalchemy.exc import OperationalError

from cubemark.context import AppContext, Context

logger = logging.getLogger(__name__)

Job = Callable[[AppContext], None]


def run_job(job: Job, context: AppContext) -> None:
    try:
        job(context)
    except OperationalError as error:
        logger.warning("Job %s stopped on a database error and will run again: %s", job.__name__, error.orig)


class JobLauncher:
    """Lets a handler start a periodic job early, without waiting for it."""

    def __init__(self, context: Context, background_tasks: BackgroundTasks) -> None:
        self._context = context
        self._background_tasks = background_tasks

    def launch_after_commit(self, job: Job) -> None:
        self._background_tasks.add_task(self._context.scheduler.add_job, run_job, args=[job, self._context])


Jobs = Annotated[JobLauncher, Depends()]
