"""Properties, contacts and room templates."""
