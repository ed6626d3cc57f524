"""Identifies a card from its photos. docs/identification.md describes the method."""
