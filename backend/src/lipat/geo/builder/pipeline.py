"""Builds a region directory from an OpenStreetMap extract or a source directory."""

from collections.abc import Callable
from dataclasses import replace
from pathlib import Path
from zoneinfo import ZoneInfo, available_timezones

import numpy as np

from lipat.domain.place_kind import PlaceKind
from lipat.geo import storage
from lipat.geo.builder.contraction import contract_network
from lipat.geo.builder.districts import build_district_grid
from lipat.geo.builder.features import NamedFeature, RegionFeatures, convert_point
from lipat.geo.builder.network import build_network
from lipat.geo.builder.osm_reader import read_extract
from lipat.geo.builder.output import replace_directory
from lipat.geo.builder.places import build_places
from lipat.geo.builder.prominence import PLACE_PROMINENCE
from lipat.geo.builder.source_reader import read_source_directory
from lipat.geo.builder.tiles import write_tiles
from lipat.geo.errors import RegionError
from lipat.geo.reverse_lookup import DistrictGrid

REPORTED_STREET_COUNT = 10


def build_region(
    source: Path,
    output_directory: Path,
    *,
    name: str | None = None,
    time_zone: str | None = None,
    report_progress: Callable[[str], None] = print,
) -> None:
    """`name` and `time_zone` override those of `source`. A RegionError leaves `output_directory` unchanged."""
    if not source.exists():
        raise RegionError(f"{source} does not exist. Pass an OpenStreetMap extract or a region source directory.")
    if time_zone and time_zone not in available_timezones():
        raise RegionError(f"The time zone {time_zone!r} is unknown. Use an IANA name such as Asia/Jakarta.")
    try:
        with replace_directory(output_directory) as directory:
            report_progress(f"Reading {source}")
            features = _read_features(source, name)
            zone = ZoneInfo(time_zone) if time_zone else features.time_zone
            if zone is None:
                raise RegionError(f"{source} is outside Indonesia, so its time zone is unknown. Pass --time-zone.")
            report_progress(f"Region name: {features.name}; time zone: {zone} (override with --name and --time-zone)")
            grid = build_district_grid(features.districts, features.bounds)
            _write_roads(features, directory, report_progress)
            _write_places(features, grid, directory, report_progress)
            write_tiles(features, directory / storage.TILES_FILE, report_progress)
            _write_manifest(features, zone, grid, directory)
    except OSError as error:
        raise RegionError(f"The build failed: {error}. Check the path, its permissions and the disk space.") from error
    report_progress(f"Built {features.name} in {output_directory}")


def _read_features(source: Path, name: str | None) -> RegionFeatures:
    features = read_source_directory(source) if source.is_dir() else read_extract(source)
    name = name or features.name
    city = NamedFeature((name,), PlaceKind.CITY, convert_point(features.center), PLACE_PROMINENCE[PlaceKind.CITY])
    has_city = any(features.name in locality.names for locality in features.localities)
    localities = features.localities if has_city else [city, *features.localities]
    return replace(features, name=name, localities=localities, districts=features.districts or [city])


def _write_roads(features: RegionFeatures, directory: Path, report_progress: Callable[[str], None]) -> None:
    report_progress(f"Building the road graph from {len(features.roads):,} roads")
    network, disconnected_roads = build_network(features.roads)
    if disconnected_roads:
        names = list(dict.fromkeys(road.names[0] if road.names else "unnamed" for road in disconnected_roads))
        examples = ", ".join(names[:REPORTED_STREET_COUNT])
        report_progress(f"Not routing {len(disconnected_roads):,} disconnected roads, such as: {examples}")
    np.savez(directory / storage.NETWORK_FILE, **network._asdict())
    np.savez(directory / storage.HIERARCHY_FILE, **contract_network(network)._asdict())


def _write_places(
    features: RegionFeatures, grid: DistrictGrid, directory: Path, report_progress: Callable[[str], None]
) -> None:
    report_progress("Building the place table")
    records, tables = build_places(features, grid)
    with (directory / storage.PLACES_FILE).open("wb") as file:
        file.writelines(storage.PLACE_RECORD_ADAPTER.dump_json(record) + b"\n" for record in records)
    np.savez(directory / storage.LOOKUP_FILE, **tables._asdict())
    report_progress(f"Found {len(records):,} places in {len(grid.districts):,} districts")


def _write_manifest(features: RegionFeatures, time_zone: ZoneInfo, grid: DistrictGrid, directory: Path) -> None:
    manifest = storage.Manifest(
        format_version=storage.FORMAT_VERSION,
        name=features.name,
        time_zone=time_zone,
        center=features.center,
        bounds=features.bounds,
        districts=list(grid.districts),
    )
    (directory / storage.MANIFEST_FILE).write_text(manifest.model_dump_json(indent=2), encoding="utf-8")
