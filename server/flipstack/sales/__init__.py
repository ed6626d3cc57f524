"""Orders and their money: sync, the dashboard and the CSV export."""
