"""Drives orders through `lipat serve` while its workers, Redis and database connections fail."""
