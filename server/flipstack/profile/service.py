"""A user's settings, and the deletion of their account."""

from sqlalchemy import delete, select

from flipstack.accounts.models import SignInCode, User
from flipstack.cards.drafts import choose_shipping_method
from flipstack.cards.image_storage import delete_user_images
from flipstack.cards.models import Card
from flipstack.cards.states import EDITABLE_STATUSES
from flipstack.connections.setup import schedule_setup_if_changed
from flipstack.database import db
from flipstack.events import publish_event
from flipstack.profile.schemas import PolicyIds, UserAttributes, UserResponse, UserUpdate
from flipstack.rate_limits import delete_subject_hits


def describe_user(user: User) -> UserResponse:
    return UserResponse(
        **dict(UserAttributes.model_validate(user)), policy_ids=PolicyIds.model_validate(user)
    )


def update_user(user: User, update: UserUpdate) -> UserResponse:
    previous_threshold_cents = user.envelope_threshold_cents
    for name in update.model_fields_set:
        setattr(user, name, getattr(update, name))
    if user.envelope_threshold_cents != previous_threshold_cents:
        _reapply_shipping_rule(user)
    schedule_setup_if_changed(user.id)
    publish_event(user.id, "me")
    db.session.commit()
    return describe_user(user)


def _reapply_shipping_rule(user: User) -> None:
    cards = db.session.scalars(
        select(Card)
        .where(
            Card.user_id == user.id, Card.status.in_(EDITABLE_STATUSES), ~Card.is_shipping_custom
        )
        .order_by(Card.id)
        .with_for_update()
    )
    for card in cards:
        shipping_method = choose_shipping_method(card, user.envelope_threshold_cents)
        if shipping_method is not card.shipping_method:
            card.shipping_method = shipping_method
            card.version += 1
    publish_event(user.id, "cards")


def delete_account(user: User) -> None:
    user_id, email = user.id, user.email
    db.session.execute(delete(SignInCode).where(SignInCode.email == email))
    delete_subject_hits(email)
    delete_subject_hits(str(user_id))
    # Every other table references users with ON DELETE CASCADE.
    db.session.execute(delete(User).where(User.id == user_id))
    publish_event(user_id, "sessions")
    db.session.commit()
    delete_user_images(user_id)
