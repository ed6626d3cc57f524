from flipstack.hobby import vocabulary


def test_set_names_join_brand_and_line():
    assert {"Topps", "Topps Chrome Update", "Donruss Optic"} <= set(vocabulary.get_set_names())


def test_every_brands_manufacturer_is_listed():
    listed = {term.name for term in vocabulary.get_manufacturers()}

    used = {name for brand in vocabulary.get_brands() for name in brand.manufacturers}

    assert used <= listed


def test_every_brands_subset_is_listed():
    listed = {term.name for term in vocabulary.get_subsets()}

    used = {name for brand in vocabulary.get_brands() for name in brand.subsets}

    assert used <= listed


def test_promotional_and_numbered_lines_are_listed():
    listed = {line.term.name for brand in vocabulary.get_brands() for line in brand.lines}

    used = vocabulary.get_promotional_lines() + vocabulary.get_numbered_lines()

    assert {term.name for term in used} <= listed


def test_team_has_location_aliases_and_sport():
    team = next(team for team in vocabulary.get_teams() if team.name == "Dallas Mavericks")

    assert (team.location, team.nickname.aliases, team.sport) == ("Dallas", ("Mavs",), "basketball")
