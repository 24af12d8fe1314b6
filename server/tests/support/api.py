"""Calls that many tests make, as the app makes them."""

from uuid import uuid4

from tests.support.builders import PASSWORD, SignedInUser, build_preset, build_write

EMAIL = "ada@example.com"


def get_error(response):
    return response.status_code, response.json()["error"]["code"]


def parse_session(response):
    assert response.status_code == 200, response.text
    body = response.json()
    return SignedInUser(body["user"]["id"], body["user"]["email"], body["token"])


def verify_email(client, code, email=EMAIL, password=PASSWORD):
    body = {"email": email, "code": code, "password": password}
    return client.post("/auth/verify-email", json=body)


def sign_up(client, inbox, email=EMAIL, password=PASSWORD):
    client.post("/auth/sign-up", json={"email": email})
    return parse_session(verify_email(client, inbox[-1].code, email, password))


def sign_in(client, email=EMAIL, password=PASSWORD):
    return client.post("/auth/sign-in", json={"email": email, "password": password})


def reset_password(client, inbox, password):
    client.post("/auth/password-reset", json={"email": EMAIL})
    body = {"email": EMAIL, "code": inbox[-1].code, "password": password}
    return client.post("/auth/password-reset/confirm", json=body)


def create_preset(client, user, **overrides):
    body = build_write(build_preset(**overrides))
    return client.put(f"/presets/{uuid4()}", json=body, headers=user.headers)


def submit_receipt(client, user, store, product_id, receipt, *, is_restore=False):
    body = {"store": store, "productId": product_id, "receipt": receipt, "isRestore": is_restore}
    return client.post("/purchases/verify", json=body, headers=user.headers)


def list_entitled_pack_ids(client, user):
    entitlements = client.get("/entitlements", headers=user.headers).json()["entitlements"]
    return [entitlement["packId"] for entitlement in entitlements]
