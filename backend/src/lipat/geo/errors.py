class RegionError(Exception):
    """A region cannot be built or loaded. The message states the cause and the remedy."""
