"""Pack files: their sample sets, their storage and their download."""
