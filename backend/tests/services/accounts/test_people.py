import pytest

from lipat.domain.users import UserStatus


async def list_names(operator, **parameters):
    return [user["name"] for user in await operator.list_items("/operator/people", **parameters)]


@pytest.mark.parametrize(
    "query", ["rina", "WULAN", "wul rin", "rina.w_88@exa", "0812-3456", "+62 812 3456 7890", "62812", "8123"]
)
async def test_search_matches_the_start_of_a_name_email_or_phone(operator, factory, query):
    await factory.create_customer(name="Rina Wulandari", email="rina.w_88@example.com", phone="+6281234567890")
    await factory.create_customer(name="Agus Salim")

    assert await list_names(operator, query=query) == ["Rina Wulandari"]


async def test_search_finds_a_partner_by_the_name_of_their_shop(operator, partner):
    assert await list_names(operator, query="dago ber") == ["Partner"]


async def test_only_a_partner_is_listed_with_a_shop_name(operator, partner):
    people = await operator.list_items("/operator/people")
    assert {person["role"]: person["shopName"] for person in people} == {"partner": "Dago Bersih", "operator": None}


async def test_search_by_digits_also_matches_the_name_of_a_shop(operator, partner, factory):
    await factory.update_entity(partner.shop, name="Laundry 24 Jam")
    assert await list_names(operator, query="24") == ["Partner"]


async def test_deleted_accounts_do_not_displace_matches_from_a_page(operator, factory, clock):
    await factory.create_courier(name="Rina Kartika")
    for _ in range(2):
        await factory.create_courier(name="Rina Deleted", deleted_at=clock.get_time())
    assert await list_names(operator, query="rina", limit=1) == ["Rina Kartika"]


@pytest.mark.parametrize("query", ["%", "_", "x & !y:*", "'", "\\", "🧺"])
async def test_search_treats_query_syntax_as_text(operator, partner, query):
    assert await list_names(operator, query=query) == []


async def test_role_and_status_filters_combine(operator, courier, factory):
    await factory.create_courier(name="Ujang", status=UserStatus.SUSPENDED)
    await factory.create_customer(status=UserStatus.SUSPENDED)

    assert await list_names(operator, role="courier", status="suspended") == ["Ujang"]


async def test_people_are_paged_newest_first(operator, customer, courier):
    first_page = await operator.get_json("/operator/people", limit=2)

    assert [user["name"] for user in first_page["items"]] == ["Courier", "Customer"]
    assert await list_names(operator, cursor=first_page["nextCursor"]) == ["Operator"]


async def test_the_detail_has_the_balance_and_the_order_counts(operator, customer, orders):
    await orders.create_order("completed")
    await orders.create_order("accepted")

    person = await operator.get_json(f"/operator/people/{customer.user.id}")

    assert (person["balance"], person["orderCount"], person["activeOrderCount"]) == (20_000, 2, 1)


async def test_the_detail_of_an_applicant_offers_the_decision(operator, accounts):
    applicant = await accounts.sign_up(role="partner")

    person = await operator.get_json(f"/operator/people/{applicant.user_id}")

    assert person["application"]["status"] == "submitted"
    assert person["allowedActions"] == ["decide_application", "issue_reset_code"]
