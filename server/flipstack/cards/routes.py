from flask import Response, send_from_directory
from werkzeug.datastructures import FileStorage

from flipstack.accounts.sessions import get_current_user
from flipstack.api import create_blueprint, create_public_blueprint, to_response
from flipstack.body_limits import accept_upload
from flipstack.cards import batches, editing, inventory, schemas, service, uploads
from flipstack.cards.image_urls import ROTATION_SECONDS, is_signature_valid
from flipstack.cards.schemas import BatchResponse, CardPath, CardResponse, WriteHeaders
from flipstack.config import get_settings
from flipstack.errors import InvalidFieldsError, NotFoundError

blueprint = create_blueprint("cards")
public_blueprint = create_public_blueprint("images")

JPEG_RESPONSE = {"content": {"image/jpeg": {"schema": {"type": "string", "format": "binary"}}}}


@blueprint.get("/batches", responses={200: schemas.BatchPage})
def list_batches(query: schemas.BatchListQuery) -> Response:
    """List the batches that hold a card, newest first."""
    return to_response(batches.list_batches(get_current_user(), query))


@blueprint.get("/batches/<uuid:batchId>", responses={200: BatchResponse})
def get_batch(path: schemas.BatchPath) -> Response:
    return to_response(batches.get_batch(get_current_user(), path.batch_id))


@blueprint.put("/batches/<uuid:batchId>", responses={200: BatchResponse})
def save_batch(
    path: schemas.BatchPath, header: WriteHeaders, body: schemas.BatchUpdate
) -> Response:
    """Create or update a batch."""
    batch = batches.save_batch(get_current_user(), path.batch_id, body, header.idempotency_key)
    return to_response(batch)


@blueprint.get("/cards", responses={200: schemas.CardPage})
def list_cards(query: schemas.CardListQuery) -> Response:
    return to_response(inventory.list_cards(get_current_user(), query))


@blueprint.post("/cards/lookup", responses={200: schemas.CardList})
def look_up_cards(body: schemas.CardLookup) -> Response:
    """Read several cards. An id that is missing from the result has no card."""
    return to_response(inventory.look_up_cards(get_current_user(), body.ids))


@blueprint.get("/cards/summary", responses={200: schemas.InventorySummary})
def get_inventory_summary(query: schemas.CardSearchQuery) -> Response:
    """Count and total the cards of each tab that match the search."""
    return to_response(inventory.summarize_inventory(get_current_user(), query.q))


@blueprint.get("/cards/<uuid:cardId>", responses={200: CardResponse})
def get_card(path: CardPath) -> Response:
    card = service.get_card(get_current_user(), path.card_id)
    return to_response(CardResponse.model_validate(card))


@blueprint.put("/cards/<uuid:cardId>", responses={200: CardResponse})
def create_card(path: CardPath, body: schemas.CardCreation) -> Response:
    """Create a card, and its batch if necessary. A deleted card's id gives 410."""
    card = service.create_card(get_current_user(), path.card_id, body)
    return to_response(CardResponse.model_validate(card))


@blueprint.patch("/cards/<uuid:cardId>", responses={200: CardResponse})
def edit_card(path: CardPath, header: WriteHeaders, body: schemas.CardEdit) -> Response:
    """Edit a card that is not published. A published card gives 409 `card_locked`."""
    card = editing.edit_card(get_current_user(), path.card_id, body, header.idempotency_key)
    return to_response(CardResponse.model_validate(card))


@blueprint.put("/cards/<uuid:cardId>/images/<side>", responses={200: CardResponse})
@accept_upload
def upload_card_image(
    path: schemas.CardImagePath, header: WriteHeaders, form: schemas.ImageUpload
) -> Response:
    """Store one side's photo. A scanning card with both sides is queued for identification."""
    if not isinstance(form.image, FileStorage):
        raise InvalidFieldsError({"image": "Attach a photo."})
    card = uploads.save_card_image(
        get_current_user(), path.card_id, path.side, form.image.stream, header.idempotency_key
    )
    return to_response(CardResponse.model_validate(card))


@blueprint.post("/cards/<uuid:cardId>/identify", responses={202: CardResponse})
def identify_card(path: CardPath, header: WriteHeaders) -> Response:
    """Queue an unreviewed card for identification. The result arrives as a change event."""
    card = service.identify_card(get_current_user(), path.card_id, header.idempotency_key)
    return to_response(CardResponse.model_validate(card), 202)


@public_blueprint.get(
    "/images/<uuid:userId>/<uuid:cardId>/<fileName>", responses={200: JPEG_RESPONSE}
)
def get_image(path: schemas.SignedImagePath, query: schemas.ImageSignature) -> Response:
    """Serve a photo to the holder of its signed URL."""
    image_key = f"{path.user_id}/{path.card_id}/{path.file_name}"
    if not is_signature_valid(image_key, query.expires, query.signature):
        raise NotFoundError("photo")
    response = send_from_directory(get_settings().image_directory, image_key)
    response.headers["Cache-Control"] = f"private, max-age={ROTATION_SECONDS}, immutable"
    return response
