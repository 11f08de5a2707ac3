"""Example snapshots, and the script that issues them through the API."""
