from flask import Response

from flipstack.accounts.sessions import get_current_user
from flipstack.api import create_blueprint, to_response
from flipstack.identification.catalog import suggestions
from flipstack.identification.schemas import SuggestionList, SuggestionQuery

blueprint = create_blueprint("catalog")


@blueprint.get("/catalog/suggestions", responses={200: SuggestionList})
def list_suggestions(query: SuggestionQuery) -> Response:
    """Complete a field's text. An empty `q` returns the seller's most used values."""
    values = suggestions.list_suggestions(get_current_user(), query.field, query.q)
    return to_response(SuggestionList(suggestions=values))
