"""Builds the production API and worker from the environment, with the real stores only."""

from celery import Celery
from cryptography import x509
from fastapi import FastAPI

from versine.app import create_app
from versine.database import create_database_engine, create_session_factory
from versine.jobs import create_celery_app
from versine.purchases.apple import AppStoreClient
from versine.purchases.google import GooglePlayClient
from versine.purchases.stores import Stores
from versine.settings import Settings, load_settings
from versine.startup import StartupError


def create_apple_client(settings: Settings) -> AppStoreClient | None:
    if settings.apple_app_id is None or settings.apple_root_certificate_file is None:
        return None
    root_certificate = settings.apple_root_certificate_file.read_bytes()
    try:
        x509.load_der_x509_certificate(root_certificate)
    except ValueError:
        raise StartupError(
            "Set APPLE_ROOT_CERTIFICATE_FILE to a DER certificate, Apple's AppleRootCA-G3.cer."
        ) from None
    return AppStoreClient(root_certificate, settings.apple_bundle_id, settings.apple_app_id)


def create_google_client(settings: Settings) -> GooglePlayClient | None:
    if settings.google_service_account_file is None:
        return None
    try:
        return GooglePlayClient(settings.google_service_account_file, settings.google_package_name)
    except ValueError:
        raise StartupError(
            "Set GOOGLE_SERVICE_ACCOUNT_FILE to a service account's JSON key file."
        ) from None


def create_stores(settings: Settings) -> Stores:
    return Stores(apple=create_apple_client(settings), google=create_google_client(settings))


def create_production_app() -> FastAPI:
    settings = load_settings(Settings)
    return create_app(settings, create_stores(settings))


def create_production_celery_app() -> Celery:
    settings = load_settings(Settings)
    engine = create_database_engine(settings.database_url, settings.database_pool_size)
    return create_celery_app(settings, create_session_factory(engine), create_stores(settings))
