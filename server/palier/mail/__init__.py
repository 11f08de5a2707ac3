"""Outgoing e-mail. `outbox.queue_mail` is the entry point."""
