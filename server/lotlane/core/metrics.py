"""Prometheus metrics of one API process."""

from prometheus_client import Histogram

REQUEST_DURATION = Histogram(
    "lotlane_request_duration_seconds", "Duration of HTTP requests", ["operation", "status"]
)
