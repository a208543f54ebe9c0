from uuid import UUID

import pytest

from lipat.models.order import Order
from lipat.models.partner import Partner
from lipat.models.user import User
from lipat.services.projections import Join, select_projection


@pytest.fixture
async def uow(runtime):
    async with runtime.begin_work() as uow:
        yield uow


async def test_joins_of_one_table_keep_their_own_rows(orders, uow):
    await orders.create_order("courier_assigned")
    query = select_projection(
        Order, Join(Order.customer), Join(Order.courier), Join(Order.partner, Join(Partner.owner, User.name))
    )
    order = await uow.session.scalar(query)
    assert (order.customer.name, order.courier.name, order.partner.owner.name) == ("Customer", "Courier", "Partner")


async def test_a_join_without_a_row_is_none(orders, uow):
    expected_order = await orders.create_order()
    order = await uow.session.scalar(select_projection(Order, Join(Order.courier, User.name)))
    assert (order.id, order.courier) == (UUID(expected_order["id"]), None)


async def test_a_property_of_the_model_reads_the_selected_columns(partner, factory, uow):
    await factory.update_entity(partner.shop, rating_sum=9, rating_count=2)
    shop = await uow.session.scalar(select_projection(Partner, Partner.rating_sum, Partner.rating_count))
    assert shop.rating_avg == 4.5


async def test_a_column_that_was_not_selected_is_absent(customer, uow):
    assert not hasattr(await uow.session.scalar(select_projection(User, User.name)), "phone")


@pytest.mark.parametrize("attribute_name", ["name", "email"])
async def test_assigning_an_attribute_raises(customer, uow, attribute_name):
    user = await uow.session.scalar(select_projection(User, User.name))
    with pytest.raises(AttributeError):
        setattr(user, attribute_name, "changed")


async def test_a_pending_change_of_the_entity_is_included(customer, uow):
    user = await uow.session.get_one(User, customer.user.id)
    user.name = "Rina"
    assert (await uow.session.scalar(select_projection(User, User.name))).name == "Rina"
