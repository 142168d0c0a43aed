"""The benchmark's baseline: a FastAPI route that runs one query on the server's kind of pool."""

from fastapi import FastAPI
from sqlmodel import select

from app.database import create_database_engine, create_session_factory
from app.models import Device
from app.settings import DatabaseSettings

app = FastAPI()
create_session = create_session_factory(create_database_engine(DatabaseSettings()))


@app.api_route("/query", methods=["GET", "POST"])
async def run_query() -> dict[str, bool]:
    async with create_session() as session:
        device_id = (await session.exec(select(Device.id).limit(1))).first()
    return {"hasDevice": device_id is not None}
