from flask import Response

from flipstack.accounts.sessions import get_current_user
from flipstack.api import create_blueprint, create_empty_response, to_response
from flipstack.cards.schemas import CardPath, CardResponse
from flipstack.listings import (
    deletion,
    details,
    ending,
    markdown,
    preview,
    progress,
    promoting,
    publishing,
    revising,
    schemas,
)
from flipstack.listings.schemas import BulkResult, PublishProgress

blueprint = create_blueprint("listings")


@blueprint.post("/listings/preview", responses={200: schemas.PublishPreview})
def preview_publish(body: schemas.PublishSelection) -> Response:
    """Show what publishing these cards would list, and what blocks it. Changes no card."""
    return to_response(preview.preview_publish(get_current_user(), body.card_ids))


@blueprint.post("/listings/publish", responses={202: PublishProgress})
def publish_cards(body: schemas.PublishRequest) -> Response:
    """Queue all of the cards, or none. Also retries failed cards and relists ended ones.

    Refusals: 401 `reauth`; 409 `marketplace_not_configured`, `marketplace_not_connected`,
    `marketplace_not_ready`, `version_conflict`, `terms_changed` or `publish_blocked`.
    """
    return to_response(publishing.publish_cards(get_current_user(), body), 202)


@blueprint.get("/listings/progress", responses={200: PublishProgress})
def get_publish_progress() -> Response:
    """Read the progress and results of publishing and of bulk changes."""
    return to_response(progress.describe_progress(get_current_user().id))


@blueprint.delete("/listings/progress", responses={204: None})
def dismiss_publish_results() -> Response:
    """Remove the finished items from the progress."""
    progress.dismiss_results(get_current_user().id)
    return create_empty_response()


@blueprint.post("/listings/stop", responses={200: PublishProgress})
def stop_publishing() -> Response:
    """Fail the queued cards that have not been sent to eBay yet."""
    return to_response(publishing.stop_publishing(get_current_user()))


@blueprint.post("/listings/reopen", responses={200: BulkResult})
def reopen_cards(body: schemas.PublishSelection) -> Response:
    """Return failed or ended cards to `ready`, so that they can be edited before a relist."""
    return to_response(publishing.reopen_cards(get_current_user(), body.card_ids))


@blueprint.post("/listings/markdown/preview", responses={200: schemas.MarkdownPreview})
def preview_markdown(body: schemas.MarkdownRule) -> Response:
    """Calculate lower prices for live fixed-price listings. Changes nothing."""
    return to_response(markdown.preview_markdown(get_current_user(), body))


@blueprint.post("/listings/revise", responses={202: BulkResult})
def revise_listings(body: schemas.BulkRevision) -> Response:
    """Queue changes of title or price. The results appear in the progress."""
    return to_response(revising.revise_listings(get_current_user(), body.changes), 202)


@blueprint.post("/listings/end", responses={202: BulkResult})
def end_listings(body: schemas.BulkSelection) -> Response:
    """Queue the ending of the cards' listings. The results appear in the progress."""
    return to_response(ending.end_listings(get_current_user(), body.card_ids), 202)


@blueprint.post("/listings/end-all", responses={202: BulkResult})
def end_all_listings() -> Response:
    """Stop publishing and queue the ending of every live listing, ahead of DELETE /me."""
    return to_response(ending.end_all_listings(get_current_user()), 202)


@blueprint.get("/cards/<uuid:cardId>/listing", responses={200: schemas.ListingDetail})
def get_listing(path: CardPath) -> Response:
    """Read the card's current listing. One that was not checked recently is checked soon."""
    return to_response(details.describe_listing(get_current_user(), path.card_id))


@blueprint.patch("/cards/<uuid:cardId>/listing", responses={200: CardResponse})
def revise_listing(path: CardPath, body: schemas.ListingEdit) -> Response:
    """Change a live listing now. After 503 `change_pending`, the worker completes the change."""
    card = revising.revise_listing(get_current_user(), path.card_id, body)
    return to_response(CardResponse.model_validate(card))


@blueprint.post("/cards/<uuid:cardId>/listing/promote", responses={200: CardResponse})
def promote_listing(path: CardPath, body: schemas.ListingPromotion) -> Response:
    """Promote a live fixed-price listing now. After 503 `change_pending`, the worker does it."""
    card = promoting.promote_listing(get_current_user(), path.card_id, body.promote_rate)
    return to_response(CardResponse.model_validate(card))


@blueprint.post("/cards/<uuid:cardId>/listing/end", responses={200: CardResponse})
def end_listing(path: CardPath) -> Response:
    """End a live listing now. After 503 `change_pending`, the worker ends it."""
    card = ending.end_listing(get_current_user(), path.card_id)
    return to_response(CardResponse.model_validate(card))


@blueprint.post("/cards/<uuid:cardId>/listing/forget", responses={200: CardResponse})
def forget_listing(path: CardPath) -> Response:
    """Take the seller's word that a listing on a disconnected eBay account is not live."""
    card = ending.forget_listing(get_current_user(), path.card_id)
    return to_response(CardResponse.model_validate(card))


@blueprint.delete("/cards/<uuid:cardId>", responses={204: None})
def delete_card(path: CardPath, query: schemas.CardDeletionQuery) -> Response:
    """End any live listing, then delete the card. If ending fails, the card stays. Idempotent."""
    deletion.delete_card(get_current_user(), path.card_id, is_draft_only=query.draft_only)
    return create_empty_response()
