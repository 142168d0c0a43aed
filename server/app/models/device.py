from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel

from app.models.columns import define_timestamp


class Device(SQLModel, table=True):
    id: UUID = Field(primary_key=True)
    token_hash: bytes = Field(unique=True)
    subscription_id: UUID | None = Field(default=None, foreign_key="subscription.id")
    created_at: datetime = define_timestamp()
