"""The periodic jobs. Every process runs all of them; row locks give each unit of work to one process."""

from datetime import timedelta

from apscheduler.schedulers.background import BackgroundScheduler

from cubemark.auth.cleanup import delete_expired_credentials
from cubemark.context import AppContext
from cubemark.exports.downloads import delete_expired_downloads
from cubemark.mail.outbox import deliver_due_mail
from cubemark.measurements.purge import purge_deleted_measurements
from cubemark.media.cleanup import delete_expired_files
from cubemark.scheduling import Job, run_job

JOB_INTERVALS: dict[Job, timedelta] = {
    deliver_due_mail: timedelta(seconds=5),
    delete_expired_files: timedelta(minutes=10),
    delete_expired_credentials: timedelta(minutes=10),
    delete_expired_downloads: timedelta(minutes=10),
    purge_deleted_measurements: timedelta(minutes=10),
}


def create_scheduler() -> BackgroundScheduler:
    return BackgroundScheduler(timezone="UTC", job_defaults={"coalesce": True, "misfire_grace_time": None})


def schedule_jobs(context: AppContext) -> None:
    for job, interval in JOB_INTERVALS.items():
        context.scheduler.add_job(
            run_job, "interval", seconds=interval.total_seconds(), args=[job, context], name=job.__name__
        )
