from datetime import datetime

from sqlmodel import Field, SQLModel

from app.models.columns import define_timestamp


class WindowCounter(SQLModel, table=True):
    """A count over a fixed time window, which all replicas share."""

    __tablename__ = "window_counter"

    key: str = Field(primary_key=True)
    count: int
    window_ends_at: datetime = define_timestamp()
