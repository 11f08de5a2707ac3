"""Liveness and readiness routes."""
