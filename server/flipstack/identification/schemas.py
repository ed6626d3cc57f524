from pydantic import Field

from flipstack.api import ApiModel
from flipstack.identification.models import SuggestionField


class SuggestionQuery(ApiModel):
    field: SuggestionField
    q: str = Field(default="", max_length=80, description="What the seller has typed so far.")


class SuggestionList(ApiModel):
    suggestions: list[str]
