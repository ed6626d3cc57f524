"""The hobby's vocabulary: brands, parallels, inserts, teams, graders and names.

`vocabulary` loads the files in `data/`; `text` normalises text for comparison with them.
"""
