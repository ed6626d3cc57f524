from flipstack.pricing.matching import CardIdentity, classify_title, parse_title

MORANT = CardIdentity("Ja Morant", 2019, "Panini Prizm", "249", sport="basketball")
TROUT = CardIdentity("Mike Trout", 2011, "Topps Update", "US175", sport="baseball")
GRIFFEY = CardIdentity("Ken Griffey Jr.", 1989, "Upper Deck", "1", sport="baseball")
MCDAVID = CardIdentity("Connor McDavid", 2015, "Upper Deck", "201", sport="hockey")
HERBERT = CardIdentity("Justin Herbert", 2020, "Donruss Optic", "153", sport="football")
JORDAN = CardIdentity("Michael Jordan", 1986, "Fleer", "57", sport="basketball")
WITT = CardIdentity("Bobby Witt Jr.", 2020, "Bowman Chrome Prospects", "BCP-25")
DOWNTOWN = CardIdentity("Josh Allen", 2021, "Panini Donruss Downtown", "DT-7")


def get_verdict(title, card):
    return classify_title(parse_title(title), card)
