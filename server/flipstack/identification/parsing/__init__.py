"""Pure functions from positioned text to card fields."""
