from lipat.geo.builder.pipeline import build_region

__all__ = ["build_region"]
