"""Sweepcade server: Google sign-in and anonymous telemetry."""
