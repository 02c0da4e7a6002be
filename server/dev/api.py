"""The production API, plus the sample photos and access for the browser preview."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.staticfiles import StaticFiles

from dev.mailer import PrintingMailer
from dev.settings import PROJECT_DIRECTORY, load_development_settings
from lotlane.main import create_app


def create_development_app() -> FastAPI:
    app = create_app(load_development_settings(), PrintingMailer())
    app.mount("/sample-photos", StaticFiles(directory=PROJECT_DIRECTORY / "dev" / "photos"))
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"], expose_headers=["*"]
    )
    return app
