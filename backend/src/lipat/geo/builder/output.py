"""Replaces a region directory only after its successor is complete."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from lipat.geo.errors import RegionError
from lipat.geo.storage import MANIFEST_FILE


@contextmanager
def replace_directory(output_directory: Path) -> Iterator[Path]:
    """Yield a staging directory that becomes `output_directory` when the block raises no exception."""
    target = output_directory.resolve()
    if target.exists() and any(target.iterdir()) and not (target / MANIFEST_FILE).exists():
        raise RegionError(f"{output_directory} has files but is not a region. Use an empty or new output directory.")
    target.parent.mkdir(parents=True, exist_ok=True)
    # A sibling is on the same file system, where a rename is atomic.
    with TemporaryDirectory(prefix=f".{target.name}-", dir=target.parent) as temporary_directory:
        staging, backup = Path(temporary_directory, "staging"), Path(temporary_directory, "backup")
        staging.mkdir()
        yield staging
        try:
            if target.exists():
                target.rename(backup)
            staging.rename(target)
        finally:
            if backup.exists() and not target.exists():
                backup.rename(target)
