"""Synthetic crops of receipt lines, with their transcriptions."""
