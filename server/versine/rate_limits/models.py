from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from versine.database import Base


class RateLimitCounter(Base):
    """The requests of one subject under one rule, in a fixed window."""

    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
