"""Plays files of real results through the HTTP API."""
