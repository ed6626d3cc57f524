from flipstack.pricing.matching import classify_title, parse_title


def get_verdict(title, card):
    return classify_title(parse_title(title), card)
