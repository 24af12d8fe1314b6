"""Imports every domain's models, so that `metadata` describes the whole schema."""

import versine.accounts.models
import versine.catalog.models
import versine.purchases.models
import versine.rate_limits.models
import versine.sync.models  # noqa: F401
from versine.database import Base

metadata = Base.metadata
