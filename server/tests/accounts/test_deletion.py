import re

from sqlalchemy import select

from tests.support.api import EMAIL, create_preset, sign_in, sign_up
from tests.support.builders import add_documents, add_pack, add_purchase, build_setup
from versine.models import metadata
from versine.sync.models import LiveSetup


def dump_database(session_factory):
    with session_factory() as session:
        return str([session.execute(select(table)).all() for table in metadata.sorted_tables])


def confirm_deletion(client, code):
    return client.post("/account/deletion/confirm", data={"email": EMAIL, "code": code})


def test_deletion_leaves_no_row_that_names_the_user(client, user, session_factory):
    create_preset(client, user)
    add_documents(session_factory, LiveSetup, user.id, build_setup(), 1)
    add_pack(session_factory, "chamber")
    add_purchase(session_factory, user.id, "chamber")
    client.post("/auth/password-reset", json={"email": user.email})

    client.delete("/account", headers=user.headers)

    rows = dump_database(session_factory)
    assert str(user.id) not in rows
    assert user.email not in rows


def test_deletion_revokes_the_token(client, user):
    client.delete("/account", headers=user.headers)

    assert client.get("/presets", headers=user.headers).status_code == 401


def test_deletion_keeps_the_presets_of_other_users(client, user, create_user):
    other_user = create_user()
    record = create_preset(client, other_user).json()

    client.delete("/account", headers=user.headers)

    assert client.get("/presets", headers=other_user.headers).json()["records"] == [record]


def test_the_page_deletes_the_account_with_the_emailed_code(client, inbox):
    sign_up(client, inbox)
    client.post("/account/deletion", data={"email": " ADA@example.com"})

    response = confirm_deletion(client, inbox[-1].code)

    assert "Account deleted" in response.text
    assert sign_in(client).status_code == 400


def test_the_page_keeps_the_account_after_a_wrong_code(client, inbox):
    sign_up(client, inbox)
    client.post("/account/deletion", data={"email": EMAIL})

    response = confirm_deletion(client, "wrong")

    assert "That code is wrong or has expired." in response.text
    assert sign_in(client).status_code == 200


def test_the_page_is_the_same_for_an_address_without_an_account(client, create_user):
    without_account = client.post("/account/deletion", data={"email": EMAIL})
    create_user(EMAIL)
    with_account = client.post("/account/deletion", data={"email": EMAIL})

    assert without_account.text == with_account.text


def test_the_page_shows_a_malformed_address_as_text(client):
    response = client.post("/account/deletion", data={"email": '"><b>ada'})

    assert response.status_code == 400
    assert 'value="&#34;&gt;&lt;b&gt;ada"' in response.text


def test_the_page_explains_a_rate_limit(client):
    responses = [client.post("/account/deletion", data={"email": EMAIL}) for _ in range(6)]

    assert responses[-1].status_code == 429
    assert "Too many tries." in responses[-1].text


def test_every_file_that_the_page_links_to_is_served(client):
    paths = set(re.findall(r'"(/static/[^"]+)"', client.get("/account/deletion").text))

    assert {client.get(path).status_code for path in paths} == {200}
