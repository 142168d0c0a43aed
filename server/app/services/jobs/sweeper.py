import asyncio

from app.logs import log_exception
from app.services.context import ServerContext
from app.services.counters import delete_ended_counters
from app.services.jobs.settlement import settle_overdue_jobs


async def sweep_periodically(context: ServerContext) -> None:
    """Settle the jobs of devices that do not call. Every replica runs this until cancelled."""
    while True:
        try:
            async with context.create_session() as session:
                await settle_overdue_jobs(session, context.clock())
                await delete_ended_counters(session, context.clock())
        except Exception as error:
            log_exception("sweep_failed", error)
        await asyncio.sleep(context.settings.sweep_interval_seconds)
