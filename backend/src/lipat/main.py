from fastapi import FastAPI

from lipat.app import create_app
from lipat.config import Settings
from lipat.gateways.registry import create_gateways


def create_production_app() -> FastAPI:
    settings = Settings()
    return create_app(settings, create_gateways(settings))
