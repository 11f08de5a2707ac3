"""Replication of team data to and from devices."""
