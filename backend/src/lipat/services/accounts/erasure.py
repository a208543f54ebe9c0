"""Removes what identifies a user. Orders, payments, transactions and ratings stay, attached to an anonymous account."""

from functools import partial

from sqlalchemy import delete, select, update

from lipat.domain.photos import PhotoPurpose
from lipat.domain.queue import QueueOutcome
from lipat.domain.users import Role, UserStatus
from lipat.locales import format_message
from lipat.models.address import Address
from lipat.models.audit import AuditEntry
from lipat.models.complaint import Complaint
from lipat.models.idempotency_key import IdempotencyKey
from lipat.models.notification import Notification
from lipat.models.order import Order, OrderEvent
from lipat.models.partner import Partner, Review
from lipat.models.queue import QueueItem
from lipat.models.upload import Upload, UploadAttachment
from lipat.models.user import User
from lipat.services.accounts.codes import revoke_codes
from lipat.services.accounts.sessions import revoke_sessions
from lipat.services.accounts.users import publish_account
from lipat.services.chat.erasure import erase_user_messages
from lipat.services.money.wallets import erase_bank_details
from lipat.services.orders.access import match_party
from lipat.services.queue import close_queue_item
from lipat.services.unit_of_work import UnitOfWork


async def erase_personal_data(uow: UnitOfWork, user: User) -> None:
    await revoke_sessions(uow, user)
    await revoke_codes(uow, user)
    await close_queue_item(uow, user.id, QueueOutcome.EXPIRED)
    _anonymize_user(uow, user)
    if user.role is Role.CUSTOMER:
        await _erase_customer_orders(uow, user)
    if user.role is Role.PARTNER:
        await _erase_shop(uow, user)
    await _erase_text(uow, user)
    await _delete_photos(uow, user)
    await erase_user_messages(uow, user.id)
    await erase_bank_details(uow, user.id)
    for model in (Address, Notification, IdempotencyKey):
        await uow.session.execute(delete(model).filter_by(user_id=user.id))
    publish_account(uow, user)


def _anonymize_user(uow: UnitOfWork, user: User) -> None:
    # The audit log must still name the operator who acted.
    if user.role is not Role.OPERATOR:
        user.name = format_message(user.language, "accounts.deleted_name")
    user.phone = user.email = user.password_hash = user.photo_url = user.vehicle_plate = user.status_note = None
    user.application_status = None
    user.status = UserStatus.SUSPENDED
    user.deleted_at = uow.now


async def _erase_customer_orders(uow: UnitOfWork, customer: User) -> None:
    await uow.session.execute(
        update(Order)
        .where(match_party(customer))
        # The pin cannot be null, so it takes the shop's position, which says nothing about the customer.
        .values(address_lat=Order.partner_lat, address_lng=Order.partner_lng)
        .values(address_label="", address_text=Order.district, address_note=None, notes=None, close_note=None)
    )
    await uow.session.execute(
        update(OrderEvent)
        .where(OrderEvent.order_id.in_(select(Order.id).where(match_party(customer))))
        .values(reason=None, recipient_name=None)
    )


async def _erase_shop(uow: UnitOfWork, owner: User) -> None:
    await uow.session.execute(
        update(Partner)
        .filter_by(owner_user_id=owner.id)
        .values(name=owner.name, photo_url=None, address_text="", lat=None, lng=None, is_open=False)
    )
    await uow.session.execute(update(Order).where(match_party(owner)).values(partner_address_text=""))


async def _erase_text(uow: UnitOfWork, user: User) -> None:
    await uow.session.execute(update(Review).filter_by(customer_id=user.id).values(comment=None))
    await uow.session.execute(
        update(Complaint).filter_by(author_id=user.id).values(description="", photo_urls=[], resolution_note=None)
    )
    for model in (QueueItem, AuditEntry):
        await uow.session.execute(update(model).filter_by(user_id=user.id).values(note=None))


async def _delete_photos(uow: UnitOfWork, user: User) -> None:
    """Delete the user's uploads and the photos of their door. A courier's evidence belongs to the order and stays."""
    attached_ids = select(UploadAttachment.upload_id)
    is_evidence = attached_ids.where(
        UploadAttachment.upload_id == Upload.id,
        UploadAttachment.purpose.in_([PhotoPurpose.SCALE, PhotoPurpose.DELIVERY]),
    ).exists()
    upload_ids = (
        select(Upload.id)
        .where(Upload.owner_id == user.id, ~is_evidence)
        .union(attached_ids.filter_by(purpose=PhotoPurpose.DELIVERY, recipient_id=user.id))
    )
    uploads = list(await uow.session.scalars(delete(Upload).where(Upload.id.in_(upload_ids)).returning(Upload)))
    await uow.session.execute(
        update(OrderEvent)
        .where(OrderEvent.order_id.in_(select(Order.id).filter_by(customer_id=user.id)))
        .where(OrderEvent.photo_url.in_([upload.url for upload in uploads]))
        .values(photo_url=None)
    )
    for upload in uploads:
        uow.defer_effect(partial(uow.gateways.storage.delete_photo, upload.id))
