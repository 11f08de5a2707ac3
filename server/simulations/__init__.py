"""Simulations of outages and of a restore, against real server processes."""
