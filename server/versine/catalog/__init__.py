"""The sound catalogue: its source files, publishing and GET /catalog."""
