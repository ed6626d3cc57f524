"""Optional checklists, which correct what was read and supply autocomplete."""
